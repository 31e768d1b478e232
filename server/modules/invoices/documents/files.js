import { createHash } from 'node:crypto';

/** Saves `bytes` under a key derived from their hash, so that a repeated document is stored once. Returns the key. */
export async function saveDocumentFile(mediaStorage, companyId, bytes, extension = 'xml') {
  const mediaKey = `${companyId}/invoices/${createHash('sha256').update(bytes).digest('hex')}.${extension}`;
  await mediaStorage.saveFile(mediaKey, bytes);
  return mediaKey;
}
