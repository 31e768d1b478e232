// File operations that are on disk when they resolve. Each is one task of a worker thread, whereas node:fs would return
// to the main thread after each of its system calls.
import { createThreadPool } from '../workers/createThreadPool.js';

const runOnThread = createThreadPool(new URL('./durableFilesWorker.js', import.meta.url), {
  maxThreads: 3,
  // A thread starts its next task without waiting for the main thread.
  concurrentTasksPerWorker: 8,
  idleTimeout: 30_000,
  recordTiming: false,
});

async function runTask(taskName, parameters, transferList) {
  const { result, failure } = await runOnThread({ taskName, parameters }, { transferList });
  if (failure) throw Object.assign(new Error(failure.message), failure);
  return result;
}

/** Returns the SHA-256 of `bytes` in hex. The caller must not use `bytes` again: its memory moves to the thread. */
export function writeFileDurably(filePath, bytes) {
  // A small Buffer shares its memory with others, so it is copied.
  const ownsMemory = bytes.length === bytes.buffer.byteLength;
  return runTask('writeFile', [filePath, bytes], ownsMemory ? [bytes.buffer] : []);
}

export const moveFileDurably = (sourcePath, targetPath) => runTask('moveFile', [sourcePath, targetPath]);

export const syncDirectory = (directoryPath) => runTask('syncDirectory', [directoryPath]);
