import { queryRows } from '../../database/rows.js';

/** Returns those of `photoKeys` that the company has, and blocks their deletion until the transaction ends. */
export async function lockReferencePhotoKeys(client, companyId, photoKeys) {
  const sql = 'SELECT id FROM reference_photos WHERE company_id = $1 AND id = ANY($2) FOR KEY SHARE';
  return (await queryRows(client, sql, [companyId, photoKeys])).map((photo) => photo.id);
}

export function deleteUnusedReferencePhotos(client, uploadedBefore) {
  return queryRows(
    client,
    `DELETE FROM reference_photos p WHERE uploaded_at < $1 AND NOT EXISTS (
       SELECT FROM templates t JOIN template_versions v ON v.template_id = t.id
       WHERE t.company_id = p.company_id AND v.tasks @> jsonb_build_array(jsonb_build_object('referencePhotoKey', p.id)))
     RETURNING id, company_id`,
    [uploadedBefore],
  );
}
