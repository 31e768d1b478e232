import { idSchema } from '../validation/index.js';

/** Returns the text of the QR code on one copy. A label with a single copy needs no number. */
export function formatLabelQrCode({ id, copyCount }, copyNumber) {
  return copyCount > 1 ? `${id}/${copyNumber}` : id;
}

/** Returns `{labelId, copyNumber}`, or null when `text` is not a label's code. `copyNumber` is null if it has none. */
export function parseLabelQrCode(text) {
  const [, idText, numberText] = /^([^/]+)(?:\/([1-9]\d{0,2}))?$/.exec(text) ?? [];
  const labelId = idSchema.safeParse(idText).data;
  return labelId ? { labelId, copyNumber: numberText ? Number(numberText) : null } : null;
}
