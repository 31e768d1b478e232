import { choosePrinter } from '@prumo/domain/labels';
import useList from '../../hooks/useList';
import { getPreferredPrinterSource, getPrintersSource } from '../../state/labels/sources';

/** Returns the store's `printerList`, and the `printer` that this phone prints on or null. */
export default function usePrinter(storeId) {
  const printerList = useList(getPrintersSource(storeId));
  const preferredId = useList(getPreferredPrinterSource(storeId)).document;
  return { printerList, printer: choosePrinter(printerList.records, preferredId) };
}
