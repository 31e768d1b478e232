import { createTestLabel, encodeLabelJob } from '@prumo/domain/labels';
import { putDocument, putRecord, deleteRecord, saveRecord, saveLocalChanges } from '../legacy';
import { loadList } from '../lists/thunks';
import { selectUser } from '../scope/selectors';
import sendPrintJob from './sendPrintJob';
import { getPreferredPrinterSource, getPrintersSource } from './sources';

function buildWriteOptions(storeId, name) {
  return {
    collectionPath: '/printers',
    source: getPrintersSource(storeId),
    summary: { labelKey: 'uploads.printer', name },
  };
}

/** Creates a printer, or edits `previousPrinter`. */
export function savePrinter(storeId, fields, previousPrinter) {
  return async (dispatch) => {
    const write = buildWriteOptions(storeId, fields.name);
    const printers = await dispatch(loadList(write.source));
    const replacedDefaults = printers.filter(
      (printer) => fields.isDefault && printer.isDefault && printer.id !== previousPrinter?.id,
    );
    return dispatch(
      saveRecord({
        ...write,
        previousRecord: previousPrinter,
        fields: { ...fields, storeId },
        changes: replacedDefaults.map((printer) => putRecord(write.source, { ...printer, isDefault: false })),
        // The last upload with isDefault wins, so this one goes after any that it replaces.
        dependsOn: replacedDefaults.map((printer) => printer.id),
      }),
    );
  };
}

export function deletePrinter(printer) {
  return deleteRecord({ ...buildWriteOptions(printer.storeId, printer.name), record: printer });
}

/** Makes this phone print on `printer`. Choosing the default one follows the store's default again. */
export function setPreferredPrinter({ id, storeId, isDefault }) {
  return saveLocalChanges([putDocument(getPreferredPrinterSource(storeId), isDefault ? null : id)]);
}

/** Prints a test label on `printer`, which need not be saved. Returns `{hasAnsweredStatus}`. */
export function printTestLabel({ store, printer, locale }) {
  return (dispatch, getState, { adapters, correctedClock }) => {
    const label = createTestLabel({
      now: correctedClock.now().toISOString(),
      preparerName: selectUser(getState()).name,
      storeName: store.name,
    });
    const bytes = encodeLabelJob([label], printer, { locale, timezone: store.timezone });
    return sendPrintJob(adapters, printer, { bytes, copyCount: 1 });
  };
}
