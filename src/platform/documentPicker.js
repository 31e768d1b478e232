import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists } from './fileSystem';

// expo-document-picker copies each picked file into this subdirectory of the cache, on Android and on iOS.
const COPY_DIRECTORY_NAME = 'DocumentPicker';

function convertAsset({ name, uri }) {
  const file = new File(uri);
  return { name, sizeBytes: file.size, uploadPart: file };
}

export default {
  async pickFiles({ mimeTypes, isMultiple }) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
    return canceled ? [] : assets.map(convertAsset);
  },
  deleteCopies: async () => deleteIfExists(new Directory(Paths.cache, COPY_DIRECTORY_NAME)),
};
