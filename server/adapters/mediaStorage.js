import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function syncDirectory(directoryPath) {
  const directory = await open(directoryPath);
  try {
    await directory.sync();
  } finally {
    await directory.close();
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

  /** Writes `bytes` durably. Returns false, and keeps the stored file, when `key` exists. */
  async function saveFile(key, bytes) {
    const filePath = getFilePath(key);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      await writeFile(temporaryPath, bytes, { flush: true });
      // Unlike rename, link fails on an existing file.
      await link(temporaryPath, filePath);
      return true;
    } catch (error) {
      if (error.code === 'EEXIST') return false;
      throw error;
    } finally {
      await rm(temporaryPath, { force: true });
      await syncDirectory(path.dirname(filePath));
    }
  }

  return {
    getFilePath,
    saveFile,
    readFile: (key) => readFile(getFilePath(key)),
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
    deleteDirectory: (key) => rm(getFilePath(key), { force: true, recursive: true }),
  };
}
