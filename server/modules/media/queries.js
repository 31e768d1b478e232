import { findRow, prepareStatement, queryRows } from '../../database/rows.js';

const INSERT_PHOTO = prepareStatement(`
  INSERT INTO photos (id, store_id, sha256, uploaded_at, company_id, by_user_id) VALUES ($1, $2, $3, $4, $5, $6)
  ON CONFLICT DO NOTHING`);

/** Returns false when a photo is already stored under the id. */
export async function insertPhoto(client, { id, storeId, sha256, uploadedAt, companyId, byUserId }) {
  const { rowCount } = await client.query(INSERT_PHOTO, [id, storeId, sha256, uploadedAt, companyId, byUserId]);
  return rowCount === 1;
}

/** Returns the row stored under the id. If it is the same photo, a renewed `uploadedAt` defers its cleanup. */
export async function renewPhoto(client, { id, storeId, sha256, uploadedAt }) {
  const sql = 'UPDATE photos SET uploaded_at = $4 WHERE id = $1 AND store_id = $2 AND sha256 = $3';
  await client.query(sql, [id, storeId, sha256, uploadedAt]);
  return findRow(client, 'photos', id);
}

export function listPhotoRuns(client, photoId) {
  return queryRows(
    client,
    'SELECT r.assignee_id, r.assignee_role FROM answers a JOIN runs r ON r.id = a.run_id WHERE a.photo_key = $1',
    [photoId],
  );
}

export function deleteUnreferencedPhotos(client, uploadedBefore) {
  return queryRows(
    client,
    `DELETE FROM photos WHERE uploaded_at < $1 AND NOT EXISTS (SELECT FROM answers WHERE photo_key = photos.id)
       AND NOT EXISTS (SELECT FROM corrective_actions WHERE photo_key = photos.id)
       AND NOT EXISTS (SELECT FROM corrective_action_comments WHERE photo_key = photos.id)
     RETURNING id, company_id, store_id`,
    [uploadedBefore],
  );
}
