import { pressControl } from './ui';

/** Picks a file with `text` on the open Import screen of `device`. */
export function chooseImportFile(device, text, name = 'planilha.csv') {
  device.adapters.documentPicker.setNextFiles([{ name, blob: new globalThis.nodeHost.Blob([text]) }]);
  return pressControl('Choose file');
}
