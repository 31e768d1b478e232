import { findRow, insertRow, queryRows } from '../../database/rows.js';

/** Inserts the photo, or renews `uploadedAt` when it is a replay, and returns the row stored under its id. */
export async function upsertPhoto(client, photo) {
  const insertedPhoto = await insertRow(client, 'photos', photo);
  if (insertedPhoto) return insertedPhoto;

  const values = [photo.id, photo.storeId, photo.sha256, photo.uploadedAt];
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
