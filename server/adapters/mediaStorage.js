import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, opendir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { moveFileDurably, syncDirectory, writeFileDurably } from './durableFiles.js';

// Every file is written here and then renamed. Only `initialize` creates this directory, so a write to the mount point
// of an unmounted volume fails, with no check that could be outdated by the time of the write.
const STAGING_DIRECTORY_NAME = 'staging';
const TEMPORARY_EXTENSION = '.tmp';
const MAX_STAGING_AGE_MS = 60_000;

function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function* listFilePaths(directoryPath) {
  for await (const entry of (await opendir(directoryPath).catch(ignoreMissingFile)) ?? []) {
    const entryPath = path.join(directoryPath, entry.name);
    if (entry.isDirectory()) yield* listFilePaths(entryPath);
    else yield entryPath;
  }
}

/** Stores photos and invoice XML under `mediaDirectory`. A key is a relative path. */
export function createMediaStorage(mediaDirectory) {
  const rootDirectory = path.resolve(mediaDirectory);
  const stagingDirectory = path.join(rootDirectory, STAGING_DIRECTORY_NAME);

  function getFilePath(key) {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) throw new Error(`key ${key} is outside the media directory`);
    return filePath;
  }

  /** Throws while the volume is unmounted, when the absence of a file proves nothing. */
  const requireVolume = () => access(stagingDirectory);

  async function confirmMissingFile(error) {
    ignoreMissingFile(error);
    await requireVolume();
    return null;
  }

  async function createDirectory(directoryPath) {
    await mkdir(directoryPath, { recursive: true });
    for (let childPath = directoryPath; childPath !== rootDirectory; childPath = path.dirname(childPath)) {
      await syncDirectory(path.dirname(childPath));
    }
  }

  /** The target's directory nearly always exists, so it is created only on demand. */
  async function moveFile(sourcePath, targetPath) {
    await moveFileDurably(sourcePath, targetPath).catch(async (error) => {
      await confirmMissingFile(error);
      await createDirectory(path.dirname(targetPath));
      await moveFileDurably(sourcePath, targetPath);
    });
  }

  /**
   * Writes `bytes` durably, then awaits `commit({sha256, publishFile})`, which either calls `publishFile(key)` or throws.
   * It consumes `bytes`, which the caller must not use again.
   */
  async function stageFile(bytes, commit) {
    const temporaryPath = path.join(stagingDirectory, randomUUID() + TEMPORARY_EXTENSION);
    try {
      const sha256 = await writeFileDurably(temporaryPath, bytes);
      await commit({ sha256, publishFile: (key) => moveFile(temporaryPath, getFilePath(key)) });
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  async function deletePath(key, options) {
    await rm(getFilePath(key), options).catch(confirmMissingFile);
  }

  return {
    initialize: () => createDirectory(stagingDirectory),
    isAvailable: () =>
      access(stagingDirectory, constants.W_OK).then(
        () => true,
        () => false,
      ),

    stageFile,
    /** Writes `bytes` durably and atomically, replacing the file at `key` if there is one. */
    saveFile: (key, bytes) => stageFile(Buffer.from(bytes), ({ publishFile }) => publishFile(key)),

    hasFile: async (key) => Boolean(await stat(getFilePath(key)).catch(ignoreMissingFile)),
    /** Returns the file's bytes, or null when the volume has no such file. */
    findFile: (key) => readFile(getFilePath(key)).catch(confirmMissingFile),
    /** Returns a stream of the file, or null when the volume has no such file. */
    openFile: (key) => open(getFilePath(key)).then((file) => file.createReadStream(), confirmMissingFile),

    /** Returns the total size, in bytes, of the files under `key`. */
    async measureDirectory(key) {
      let byteCount = 0;
      for await (const filePath of listFilePaths(getFilePath(key))) {
        byteCount += (await stat(filePath).catch(ignoreMissingFile))?.size ?? 0;
      }
      await requireVolume();
      return byteCount;
    },

    deleteFile: (key) => deletePath(key),
    deleteDirectory: (key) => deletePath(key, { recursive: true }),

    /** Deletes the files that a killed process left staged. Recent ones can belong to a running process. */
    async deleteAbandonedFiles() {
      for await (const filePath of listFilePaths(stagingDirectory)) {
        const stats = await stat(filePath).catch(ignoreMissingFile);
        // The file system writes mtime from the system's time, not the injected clock.
        if (stats && Date.now() - stats.mtimeMs > MAX_STAGING_AGE_MS) await rm(filePath, { force: true });
      }
    },

    async deleteTemporaryFiles(key) {
      for await (const filePath of listFilePaths(getFilePath(key))) {
        if (filePath.endsWith(TEMPORARY_EXTENSION)) await rm(filePath, { force: true });
      }
      await requireVolume();
    },
  };
}
