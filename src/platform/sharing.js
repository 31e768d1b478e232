import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deleteIfExists } from './fileSystem';

// In points. Only iOS reads `margins`; Android takes them from the HTML's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };
// Android otherwise scales the PDF's text by the device's font size setting.
const TEXT_ZOOM_PERCENT = 100;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Deletes the previous export, which the receiving app could still read after the share sheet closed. */
function prepareExportFile(fileName) {
  const directory = getExportDirectory();
  deleteIfExists(directory);
  directory.create();
  // fileName can hold a store's name, with path separators or characters that a file URI rejects.
  return new File(directory, fileName.replace(/[^\wÀ-ÿ.]+/g, '-'));
}

async function copyToExportFile({ uri, fileName }) {
  const file = prepareExportFile(fileName);
  await new File(uri).copy(file);
  return file;
}

async function shareStoredFile({ mimeType, ...source }) {
  await shareAsync((await copyToExportFile(source)).uri, { mimeType });
}

/** Android's share sheet lists no viewers, so the file goes to the viewer app, and to the sheet only if there is none. */
async function viewOnAndroid({ mimeType, ...source }) {
  const file = await copyToExportFile(source);
  const intent = { data: file.contentUri, type: mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareAsync(file.uri, { mimeType }));
}

export default {
  shareStoredFile,

  // The iOS share sheet previews, prints and opens the file.
  viewStoredFile: Platform.OS === 'android' ? viewOnAndroid : shareStoredFile,

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, text, bytes }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(bytes ?? text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, textZoom: TEXT_ZOOM_PERCENT, ...A4_PAGE });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  deleteExports: async () => deleteIfExists(getExportDirectory()),
};
