import { promisify } from 'node:util';
import { addMonths, getInstant } from '@prumo/domain/time';
import ZipStream from 'zip-stream';
import { findRow } from '../../database/rows.js';
import { HttpError, NotFoundError } from '../../http/errors.js';
import { listInvoiceFiles } from './queries.js';

// The XML of a cancelled invoice still reads as authorized, so its directory has to state the status.
const DIRECTORY_NAMES = {
  'pt-BR': { complete: 'notas', summary: 'resumos', cancelled: 'canceladas', denied: 'denegadas' },
  en: { complete: 'invoices', summary: 'summaries', cancelled: 'cancelled', denied: 'denied' },
};

export const createMissingXmlError = (invoice) =>
  new NotFoundError(`The XML of invoice ${invoice.id} is missing from the media directory`);

/** Lists the invoices that were issued in `month`, in the time zone of their store. */
async function listMonthInvoices(pool, storeId, month) {
  const { timezone } = await findRow(pool, 'stores', storeId);
  const getMonthStart = (monthCount) => getInstant(`${addMonths(month, monthCount)}-01`, '00:00', timezone);
  return listInvoiceFiles(pool, storeId, { issuedFrom: getMonthStart(0), issuedBefore: getMonthStart(1) });
}

/** Each entry waits for the reader of `archive`, so one file is in memory at a time. */
async function writeEntries(archive, mediaStorage, invoices, locale) {
  const addEntry = promisify(archive.entry).bind(archive);
  for (const { xmlKey, status, accessKey, issuedAt } of invoices) {
    const name = `${DIRECTORY_NAMES[locale][status]}/${accessKey}.xml`;
    await addEntry(await mediaStorage.findFile(xmlKey), { name, date: issuedAt });
  }
  archive.finalize();
}

/** Returns a stream of a zip file with the XML of a store's `month`. Throws 404 if it has none, or a file is missing. */
export async function openInvoiceArchive({ pool, mediaStorage }, { storeId, month, locale }) {
  const invoices = await listMonthInvoices(pool, storeId, month);
  if (invoices.length === 0)
    throw new HttpError(404, 'no_invoices', `Store ${storeId} has no invoice of month ${month}`);
  for (const invoice of invoices) {
    if (!(await mediaStorage.hasFile(invoice.xmlKey))) throw createMissingXmlError(invoice);
  }
  const archive = new ZipStream();
  writeEntries(archive, mediaStorage, invoices, locale).catch((error) => archive.destroy(error));
  return archive;
}
