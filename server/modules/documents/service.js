import { runTransaction } from '../../database/pool.js';
import { findRow, updateRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { BadRequestError, ForbiddenError } from '../../http/errors.js';
import { deleteSubjectNotifications } from '../notifications/queries.js';
import { findDocument } from './queries.js';

async function requireUploadedFile(client, { storeId, fileKey }) {
  const file = await findRow(client, 'document_files', fileKey);
  if (!file) throw new BadRequestError('document_file_missing', `fileKey ${fileKey} has not been uploaded`);
  if (file.storeId !== storeId) throw new ForbiddenError(`fileKey ${fileKey} belongs to another store`);
}

export function createDocument({ pool }, { companyId }, fields) {
  return runTransaction(pool, async (client) => {
    const { row, isApplied } = await insertOnce(client, 'documents', { ...fields, companyId });
    if (isApplied) await requireUploadedFile(client, row);
    return findDocument(client, row.id);
  });
}

export function editDocument({ pool }, documentId, edit) {
  return runTransaction(pool, async (client) => {
    const { row, previousRow, isApplied } = await updateVersioned(client, 'documents', documentId, edit);
    if (isApplied) await requireUploadedFile(client, row);
    if (row.expiryDate !== previousRow.expiryDate) await deleteSubjectNotifications(client, documentId);
    return findDocument(client, documentId);
  });
}

export function deleteDocument({ pool, clock }, documentId, edit) {
  return runTransaction(pool, async (client) => {
    await deleteVersioned(client, 'documents', documentId, { ...edit, deletedAt: clock.now() });
    await updateRow(client, 'documents', documentId, { fileKey: null });
    await deleteSubjectNotifications(client, documentId);
  });
}
