import { DEFAULT_LOCALE } from '../accounts/index.js';
import { addMilliseconds, DAY_MS } from '../time/index.js';
import { listCopyNumbers, listUnprintedCopyNumbers } from './containers.js';
import { LANGUAGES } from './languages/index.js';
import { buildLabelLayout } from './layout/layout.js';

/** The id in the QR code of a label that is not recorded: a preview or a test label. */
export const SAMPLE_LABEL_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const convertToBytes = (binaryString) => Uint8Array.from(binaryString, (character) => character.charCodeAt(0));

/** Returns the language and time zone of the labels of `store`, whichever device prints them. */
export const getPrintOptions = (store) => ({ locale: store.labelLocale ?? DEFAULT_LOCALE, timezone: store.timezone });

/** Returns the bytes that make `printer` print the `copyNumbers`, by default all copies, of each of `labels` in order. */
export function encodeLabelJob(labels, printer, { locale, timezone }) {
  const commands = labels.flatMap((label) =>
    (label.copyNumbers ?? listCopyNumbers(label)).map((copyNumber) => {
      const layout = buildLabelLayout(label, printer, { locale, timezone, copyNumber });
      return LANGUAGES[printer.language].encodeLabel(layout, printer);
    }),
  );
  return convertToBytes(commands.join(''));
}

export const countJobCopies = (labels) => labels.flatMap((label) => label.copyNumbers).length;

/** Splits a job's `labels`, each with `copyNumbers`, into its first `printedCount` copies and the others. */
export function splitPrintJob(labels, printedCount) {
  const printedLabels = [];
  const missingLabels = [];
  let remainingCount = printedCount;
  for (const label of labels) {
    const { copyNumbers } = label;
    if (remainingCount > 0) printedLabels.push({ ...label, copyNumbers: copyNumbers.slice(0, remainingCount) });
    if (remainingCount < copyNumbers.length)
      missingLabels.push({ ...label, copyNumbers: copyNumbers.slice(remainingCount) });
    remainingCount = Math.max(0, remainingCount - copyNumbers.length);
  }
  return { printedLabels, missingLabels };
}

/** Returns the `printedCount` of `label` once its `copyNumbers` have been printed. */
export function computePrintedCount(label) {
  const missingNumber = listUnprintedCopyNumbers(label).find((copyNumber) => !label.copyNumbers.includes(copyNumber));
  return missingNumber ? missingNumber - 1 : label.copyCount;
}

/** Returns the bytes that ask `printer` for its status, or null when its language has no such query. */
export function encodeStatusQuery(printer) {
  const statusQuery = LANGUAGES[printer.language].getStatusQuery?.(printer);
  return statusQuery ? convertToBytes(statusQuery) : null;
}

/** Returns `ready`, `paper_out`, `cover_open`, `ribbon_out`, `paused` or `fault`, or null for an incomplete reply. */
export function parseStatusReply(printer, replyBytes) {
  const reply = Array.from(replyBytes, (byte) => String.fromCharCode(byte)).join('');
  return LANGUAGES[printer.language].parseStatus(reply, printer);
}

/** Builds a label that shows whether a printer's accents and edges come out right. */
export function createTestLabel({ now, preparerName, storeName }) {
  return {
    id: SAMPLE_LABEL_ID,
    isTest: true,
    productName: 'Feijão, Açaí',
    quantity: '4 °C ãõçáéíóúâêô ÃÕÇÉ',
    preparedAt: now,
    expiresAt: addMilliseconds(now, DAY_MS),
    preparerName,
    storeName,
    copyCount: 1,
  };
}
