import { insertRow, queryRows, updateRow } from '../../database/rows.js';

/** Inserts the photo, or renews `uploadedAt` of the one stored under its id, and returns the stored row. */
export async function upsertPhoto(client, photo) {
  return (
    (await insertRow(client, 'photos', photo)) ??
    updateRow(client, 'photos', photo.id, { uploadedAt: photo.uploadedAt })
  );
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
