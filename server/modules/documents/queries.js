import { queryRow, queryRows } from '../../database/rows.js';

const DOCUMENT_SQL = 'SELECT d.*, f.mime_type FROM documents d LEFT JOIN document_files f ON f.id = d.file_key';

export function findDocument(client, documentId) {
  return queryRow(client, `${DOCUMENT_SQL} WHERE d.id = $1`, [documentId]);
}

export function findDocuments(client, documentIds) {
  return queryRows(client, `${DOCUMENT_SQL} WHERE d.id = ANY($1)`, [documentIds]);
}

export function listDocuments(client, storeIds, { afterId, limit }) {
  return queryRows(
    client,
    `${DOCUMENT_SQL} WHERE d.store_id = ANY($1) AND d.deleted_at IS NULL AND ($2::uuid IS NULL OR d.id > $2)
     ORDER BY d.id LIMIT $3`,
    [storeIds, afterId, limit + 1],
  );
}

export function deleteUnreferencedFiles(client, uploadedBefore) {
  return queryRows(
    client,
    `DELETE FROM document_files f
     WHERE uploaded_at < $1 AND NOT EXISTS (SELECT FROM documents WHERE store_id = f.store_id AND file_key = f.id)
     RETURNING *`,
    [uploadedBefore],
  );
}

/** Builds the column expired_document_count of the store `s`, whose date is `todaySql`. */
export function buildExpiredDocumentCountSql(todaySql) {
  return `(SELECT count(*) FROM documents WHERE store_id = s.id AND deleted_at IS NULL AND expiry_date < ${todaySql})
    AS expired_document_count`;
}
