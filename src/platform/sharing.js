import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { deleteIfExists } from './fileSystem';

// In points. Only iOS reads `margins`; Android takes them from the HTML's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };
// Android otherwise scales the PDF's text by the phone's font size setting.
const TEXT_ZOOM_PERCENT = 100;

/** Deletes the previous export, which the receiving app could still read after the share sheet closed. */
function prepareExportFile(fileName) {
  const directory = new Directory(Paths.cache, 'exports');
  deleteIfExists(directory);
  directory.create();
  // fileName can hold a store's name, with path separators or characters that a file URI rejects.
  return new File(directory, fileName.replace(/[^\wÀ-ÿ.]+/g, '-'));
}

export default {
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
};
