import { pressControl } from './ui';

/** Picks a file with `text` on the open Import screen of `phone`. */
export function chooseImportFile(phone, text, name = 'planilha.csv') {
  phone.adapters.documentPicker.setNextFiles([{ name, blob: new globalThis.nodeHost.Blob([text]) }]);
  return pressControl('Choose file');
}
