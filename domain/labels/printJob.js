import { addMilliseconds, DAY_MS } from '../time/index.js';
import { LANGUAGES } from './languages/index.js';
import { buildLabelLayout } from './layout/layout.js';

/** The id in the QR code of a label that is not recorded: a preview or a test label. */
export const SAMPLE_LABEL_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const convertToBytes = (binaryString) => Uint8Array.from(binaryString, (character) => character.charCodeAt(0));

/** Returns the bytes that make `printer` print `copyCount` copies of each of `labels`. */
export function encodeLabelJob(labels, printer, { locale, timezone }) {
  const commands = labels.map((label) => {
    if (!Number.isInteger(label.copyCount) || label.copyCount < 1) {
      throw new RangeError(`copyCount must be a positive integer, received ${label.copyCount}`);
    }
    const layout = buildLabelLayout(label, printer, { locale, timezone });
    return LANGUAGES[printer.language].encodeLabel(layout, printer, label.copyCount);
  });
  return convertToBytes(commands.join(''));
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
