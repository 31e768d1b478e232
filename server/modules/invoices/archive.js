import { promisify } from 'node:util';
import { needsReview } from '@prumo/domain/invoices';
import { addMonths, getInstant } from '@prumo/domain/time';
import ZipStream from 'zip-stream';
import { findRow } from '../../database/rows.js';
import { HttpError } from '../../http/errors.js';
import { listInvoiceFiles } from './queries.js';

// The XML of a cancelled invoice still reads as authorized, so its path has to state the status.
const DIRECTORY_NAMES = {
  'pt-BR': {
    complete: 'notas',
    summary: 'resumos',
    review: 'a-conferir',
    cancelled: 'canceladas',
    denied: 'denegadas',
    missing: 'xml-faltando',
  },
  en: {
    complete: 'invoices',
    summary: 'summaries',
    review: 'needs-review',
    cancelled: 'cancelled',
    denied: 'denied',
    missing: 'missing-xml',
  },
};
const FILE_NAME_SUFFIXES = {
  'pt-BR': { cancelled: '-cancelada', denied: '-denegada', cancellation: '-evento-de-cancelamento' },
  en: { cancelled: '-cancelled', denied: '-denied', cancellation: '-cancellation-event' },
};

/** Lists the invoices that were issued in `month`, in the time zone of their store. */
async function listMonthInvoices(pool, storeId, month) {
  const { timezone } = await findRow(pool, 'stores', storeId);
  const getMonthStart = (monthCount) => getInstant(`${addMonths(month, monthCount)}-01`, '00:00', timezone);
  return listInvoiceFiles(pool, storeId, { issuedFrom: getMonthStart(0), issuedBefore: getMonthStart(1) });
}

/** Lists the XML of `invoice` and that of its cancellation, if one is stored. */
function listInvoiceEntries(invoice, locale) {
  const { accessKey, status, issuedAt, xmlKey, cancellationXmlKey } = invoice;
  const directoryName = DIRECTORY_NAMES[locale][status === 'complete' && needsReview(invoice) ? 'review' : status];
  const buildEntry = (mediaKey, suffix = '') => ({ mediaKey, directoryName, baseName: accessKey + suffix, issuedAt });
  const suffixes = FILE_NAME_SUFFIXES[locale];
  return [
    buildEntry(xmlKey, suffixes[status]),
    ...(cancellationXmlKey ? [buildEntry(cancellationXmlKey, suffixes.cancellation)] : []),
  ];
}

/**
 * Each entry waits for the reader of `archive`, so one file is in memory at a time. An empty file names each XML that
 * the media directory has lost, so that the rest of the month can still be shared.
 */
async function writeEntries(archive, mediaStorage, entries, locale) {
  const addEntry = promisify(archive.entry).bind(archive);
  for (const { mediaKey, directoryName, baseName, issuedAt } of entries) {
    const xmlBytes = await mediaStorage.findFile(mediaKey);
    const name = xmlBytes ? `${directoryName}/${baseName}.xml` : `${DIRECTORY_NAMES[locale].missing}/${baseName}.txt`;
    await addEntry(xmlBytes ?? '', { name, date: issuedAt });
  }
  archive.finalize();
}

/** Returns a stream of a zip file with the XML of a store's `month`. Throws 404 if the month has no invoice. */
export async function openInvoiceArchive({ pool, mediaStorage }, { storeId, month, locale }) {
  const invoices = await listMonthInvoices(pool, storeId, month);
  if (invoices.length === 0) {
    throw new HttpError(404, 'no_invoices', `Store ${storeId} has no invoice of month ${month}`);
  }
  const entries = invoices.flatMap((invoice) => listInvoiceEntries(invoice, locale));
  const archive = new ZipStream();
  writeEntries(archive, mediaStorage, entries, locale).catch((error) => archive.destroy(error));
  return archive;
}
