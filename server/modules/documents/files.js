import { detectDocumentMimeType, getFileExtension } from '@prumo/domain/documents';
import { addMilliseconds } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { updateRow } from '../../database/rows.js';
import { insertOnce } from '../../database/writes.js';
import { BadRequestError, ConflictError, NotFoundError } from '../../http/errors.js';
import { storeFile, UNREFERENCED_RETENTION_MS } from '../media/service.js';
import { deleteUnreferencedFiles } from './queries.js';

export const getFileName = ({ id, mimeType }) => `${id}.${getFileExtension(mimeType)}`;
const getStorageKey = (file) => `${file.companyId}/store-documents/${file.storeId}/${getFileName(file)}`;

/** Stores a document's file durably. A replay succeeds, and different bytes under a stored id get 409. */
export async function saveDocumentFile(dependencies, { companyId }, { id, storeId, bytes }) {
  const mimeType = detectDocumentMimeType(bytes);
  if (!mimeType) throw new BadRequestError('invalid_document_file', 'file must be a complete PDF, JPEG or PNG');
  const file = { id, companyId, storeId, mimeType, uploadedAt: dependencies.clock.now() };

  await storeFile(dependencies, { companyId, key: getStorageKey(file), bytes }, async (client, sha256) => {
    const { row, isApplied } = await insertOnce(client, 'document_files', { ...file, sha256 });
    if (row.sha256 !== sha256) throw new ConflictError('duplicate', `File ${id} is stored with different bytes`);
    // A renewed uploadedAt defers the cleanup.
    if (!isApplied) await updateRow(client, 'document_files', id, { uploadedAt: file.uploadedAt });
    return isApplied;
  });
  return { fileKey: id, mimeType };
}

/** Returns a stream of the file, or throws 404. */
export async function openDocumentFile({ mediaStorage }, file) {
  const stream = await mediaStorage.openFile(getStorageKey(file));
  if (!stream) throw new NotFoundError(`File ${file.id} is missing from the media directory`);
  return stream;
}

/** Deletes old files that no document refers to. A device whose document is still queued uploads its file again. */
export function removeUnreferencedFiles({ pool, clock, mediaStorage }) {
  return runTransaction(pool, async (client) => {
    // A document that commits during the DELETE must fail it before any file is removed.
    await client.query('SET CONSTRAINTS ALL IMMEDIATE');
    const files = await deleteUnreferencedFiles(client, addMilliseconds(clock.now(), -UNREFERENCED_RETENTION_MS));
    for (const file of files) await mediaStorage.deleteFile(getStorageKey(file));
  });
}
