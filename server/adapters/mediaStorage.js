import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function syncDirectory(directoryPath) {
  const directory = await open(directoryPath);
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

/** Writes and syncs a file. Its directory nearly always exists, so it is created only on demand. */
async function createFile(filePath, bytes) {
  try {
    await writeFile(filePath, bytes, { flush: true });
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, bytes, { flush: true });
  }
}

/** Stores photos and invoice XML under `mediaDirectory`. A key is a relative path. */
export function createMediaStorage(mediaDirectory) {
  const rootDirectory = path.resolve(mediaDirectory);

  function getFilePath(key) {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) throw new Error(`key ${key} is outside the media directory`);
    return filePath;
  }

  /** Writes `bytes` durably and atomically, replacing the file at `key` if there is one. */
  async function saveFile(key, bytes) {
    const filePath = getFilePath(key);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    try {
      await createFile(temporaryPath, bytes);
      await rename(temporaryPath, filePath);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
    await syncDirectory(path.dirname(filePath));
  }

  return {
    saveFile,
    readFile: (key) => readFile(getFilePath(key)),
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
    deleteDirectory: (key) => rm(getFilePath(key), { force: true, recursive: true }),
  };
}
