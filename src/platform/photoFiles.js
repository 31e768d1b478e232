import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deleteIfExists } from './fileSystem';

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

export default {
  async saveJpeg(sourceUri, path, options) {
    const encodedFile = await encodeJpeg(sourceUri, options);
    const destinationFile = getFile(path);
    destinationFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await encodedFile.move(destinationFile, { overwrite: true });
  },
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
