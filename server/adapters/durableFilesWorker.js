// The thread of durableFiles.js.
import { hash } from 'node:crypto';
import { closeSync, fsyncSync, openSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const { port1: closedPort } = new MessageChannel();
closedPort.close();

/** Frees `bytes` at once. This thread allocates so little else that it would hold 64 MB of files between collections. */
function freeBytes(bytes) {
  closedPort.postMessage(null, [bytes.buffer]);
}

function writeFile(filePath, bytes) {
  try {
    writeFileSync(filePath, bytes, { flush: true });
    return hash('sha256', bytes);
  } finally {
    freeBytes(bytes);
  }
}

function syncDirectory(directoryPath) {
  const descriptor = openSync(directoryPath);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

function moveFile(sourcePath, targetPath) {
  renameSync(sourcePath, targetPath);
  syncDirectory(dirname(targetPath));
}

const TASKS = { writeFile, syncDirectory, moveFile };

/** Returns `{result}` or `{failure}`, because an error loses its fields between threads. */
export default function tryRunTask({ taskName, parameters }) {
  try {
    return { result: TASKS[taskName](...parameters) };
  } catch ({ message, code, syscall }) {
    return { failure: { message, code, syscall } };
  }
}
