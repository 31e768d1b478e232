import { findRow, prepareStatement, queryRow, queryRows } from '../../database/rows.js';

const INSERT_PHOTO = prepareStatement(`
  INSERT INTO photos (id, store_id, sha256, uploaded_at, company_id, by_user_id) VALUES ($1, $2, $3, $4, $5, $6)
  ON CONFLICT DO NOTHING RETURNING id`);

/** Inserts the photo, or renews `uploadedAt` when it is a replay, and returns the row stored under its id. */
export async function upsertPhoto(client, photo) {
  const values = [photo.id, photo.storeId, photo.sha256, photo.uploadedAt];
  if (await queryRow(client, INSERT_PHOTO, [...values, photo.companyId, photo.byUserId])) return photo;

  await client.query('UPDATE photos SET uploaded_at = $4 WHERE id = $1 AND store_id = $2 AND sha256 = $3', values);
  return findRow(client, 'photos', photo.id);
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
     RETURNING id, company_id, store_id`,
    [uploadedBefore],
  );
}
