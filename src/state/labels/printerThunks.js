import { createTestLabel, encodeLabelJob, getPrintOptions } from '@prumo/domain/labels';
import formatMediaSize from '../../utils/formatMediaSize';
import defineOperation from '../queue/defineOperation';
import defineRecordOperations from '../queue/defineRecordOperations';
import { enqueueOperations } from '../queue/thunks';
import { selectUser } from '../scope/selectors';
import { selectPrinters } from './selectors';
import sendPrintJob from './sendPrintJob';

export const printerOperations = defineRecordOperations({
  recordType: 'printer',
  collectionPath: '/printers',
  labelKey: 'uploads.printer',
  applySideEffects(records, previousPrinter, { dependencyIds: replacedDefaultIds }) {
    replacedDefaultIds.forEach((id) => records.update('printer', id, { isDefault: false }));
  },
  describeFields: (printer, { t, formatters }) => ({
    [t('common.name')]: printer.name,
    [t('printers.model')]: t(`printers.models.${printer.model}.name`),
    [t('printers.host')]: `${printer.host}:${printer.port}`,
    [t('printers.size')]: formatMediaSize(t, printer),
    [t('printers.language')]: t(`printers.languages.${printer.language}`),
    [t('printers.resolution')]: `${printer.dpi} dpi`,
    [t('printers.codePage')]: t(`printers.codePages.${printer.codePage}`),
    [t('printers.wifiOnly')]: formatters.formatBoolean(printer.isWifiOnly),
  }),
});

/** Creates a printer, or edits `previousPrinter`. */
export function savePrinter(storeId, fields, previousPrinter) {
  return (dispatch, getState) => {
    // The last upload with isDefault wins, so this one goes after those of the default that it replaces.
    const dependencyIds = selectPrinters(getState(), storeId)
      .filter((printer) => fields.isDefault && printer.isDefault && printer.id !== previousPrinter?.id)
      .map((printer) => printer.id);
    return dispatch(printerOperations.saveRecord(previousPrinter, { ...fields, storeId }, { dependencyIds }));
  };
}

export const deletePrinter = printerOperations.deleteRecord;

export const buildLabelLocaleOperation = defineOperation({
  type: 'store/saveLabelLocale',
  describeOperation: ({ id }) => ({ labelKey: 'printers.labelLanguage', storeId: id }),
  getSubjectId: ({ id }) => `${id}/labelLocale`,
  applyOperation: (records, { payload: { id, labelLocale } }) => records.update('store', id, { labelLocale }),
  buildRequests: ({ payload: { id, labelLocale } }) => [
    { method: 'PUT', path: `/stores/${id}/label-locale`, body: { labelLocale } },
  ],
});

export const saveLabelLocale = ({ id }, labelLocale) =>
  enqueueOperations([buildLabelLocaleOperation({ id, labelLocale })]);

/** Prints a test label on `printer`, which need not be saved. Returns `{hasAnsweredStatus}`. */
export function printTestLabel(store, printer) {
  return (dispatch, getState, { adapters, correctedClock }) => {
    const label = createTestLabel({
      now: correctedClock.now().toISOString(),
      preparerName: selectUser(getState()).name,
      storeName: store.name,
    });
    const bytes = encodeLabelJob([label], printer, getPrintOptions(store));
    return sendPrintJob(adapters, printer, { bytes, copyCount: 1 });
  };
}
