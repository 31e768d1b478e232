import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

function convertAsset({ name, uri }) {
  const file = new File(uri);
  return { name, sizeBytes: file.size, uploadPart: file };
}

export default {
  async pickFiles({ mimeTypes, isMultiple }) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
    return canceled ? [] : assets.map(convertAsset);
  },
};
