import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deleteIfExists } from './fileSystem';

// expo-file-system cannot flush, so src/modules/file-flush does.
const fileFlush = requireNativeModule('FileFlush');

const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

/** Returns a new File in the cache directory. Bitmaps are released at once, since each can take tens of megabytes. */
async function encodeJpeg(sourceUri, { width, height, quality }) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = null;
  try {
    image = await context.resize({ width, height }).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return new File(uri);
  } finally {
    image?.release();
    context.release();
  }
}

/** Resolves once the file is on storage, so that a power cut cannot empty a photo whose answer has committed. */
async function moveToPath(file, path) {
  await fileFlush.flushAsync(file.uri);
  const destinationFile = getFile(path);
  destinationFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.move(destinationFile, { overwrite: true });
  await fileFlush.flushAsync(destinationFile.parentDirectory.uri);
}

export default {
  async saveJpeg(sourceUri, path, options) {
    await moveToPath(await encodeJpeg(sourceUri, options), path);
  },
  /** Writes to the cache directory first, so that `path` never holds part of a file. */
  async saveBytes(path, bytes) {
    const temporaryFile = new File(Paths.cache, path.replaceAll('/', '-'));
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(bytes);
    await moveToPath(temporaryFile, path);
  },
  getAvailableBytes: () => Paths.availableDiskSpace,
  hasFile: (path) => getFile(path).exists,
  getUri: (path) => getFile(path).uri,
  async getUploadPart(path) {
    const file = getFile(path);
    return file.exists ? file : null;
  },
  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? directory.list().map((file) => `${directoryPath}/${file.name}`) : [];
  },
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (directoryPath) => deleteIfExists(getDirectory(directoryPath)),
  deleteCapture: async (uri) => deleteIfExists(new File(uri)),
};
