import { choosePrinter } from '@prumo/domain/labels';
import { useSelector } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import { useDeviceDispatch, useDeviceSelector } from '../../../hooks/useDevice';
import { preferencesChanged } from '../../../state/device/slice';
import { selectPrinters } from '../../../state/labels/selectors';
import { selectRecord } from '../../../state/records/selectors';

/** Returns the active store's `printers`, the `printer` that this device prints on or null, and `preferPrinter`. */
export default function usePrinter() {
  const storeId = useActiveStore().id;
  const deviceDispatch = useDeviceDispatch();
  const printers = useSelector((state) => selectPrinters(state, storeId));
  const printerIds = useDeviceSelector((state) => state.preferences.printerIdsByStoreId);
  // Release 1.1.0 saved the choice per account. It applies until one is made for the device.
  const accountPrinterId = useSelector((state) => selectRecord(state, 'setting', `printer:${storeId}`)?.value);
  const { [storeId]: preferredId = accountPrinterId } = printerIds ?? {};

  /** Preferring the default printer makes the device follow the store's default again. */
  function preferPrinter({ id, isDefault }) {
    deviceDispatch(preferencesChanged({ printerIdsByStoreId: { ...printerIds, [storeId]: isDefault ? null : id } }));
  }
  return { printers, printer: choosePrinter(printers, preferredId), preferPrinter };
}
