import { prepareStatement, queryRow, queryRows } from '../../database/rows.js';

const FIND_USAGE = prepareStatement('SELECT byte_count FROM company_storage WHERE company_id = $1');

const ADD_USAGE = prepareStatement(`
  INSERT INTO company_storage AS s SELECT id, $2 FROM companies WHERE id = $1
  ON CONFLICT (company_id) DO UPDATE SET byte_count = s.byte_count + $2`);

export async function getUsedBytes(client, companyId) {
  return (await queryRow(client, FIND_USAGE, [companyId]))?.byteCount ?? 0;
}

export async function addUsedBytes(client, companyId, byteCount) {
  await queryRows(client, ADD_USAGE, [companyId, byteCount]);
}

export async function saveMeasurement(client, companyId, byteCount, measuredAt) {
  await client.query(
    `INSERT INTO company_storage SELECT id, $2, $3 FROM companies WHERE id = $1
     ON CONFLICT (company_id) DO UPDATE SET byte_count = $2, measured_at = $3`,
    [companyId, byteCount, measuredAt],
  );
}

export function listUnmeasuredCompanies(client, measuredAfter) {
  return queryRows(
    client,
    'SELECT id FROM companies WHERE NOT EXISTS (SELECT FROM company_storage WHERE company_id = id AND measured_at > $1)',
    [measuredAfter],
  );
}

/** Updates `isStorageFull` of `companyId`, or of all companies when it is null, and returns those that changed. */
export function updateFullStates(client, maxBytes, companyId) {
  return queryRows(
    client,
    `UPDATE companies c SET is_storage_full = coalesce(s.byte_count >= $1, false) FROM company_storage s
     WHERE s.company_id = c.id AND ($2::uuid IS NULL OR c.id = $2)
       AND c.is_storage_full <> coalesce(s.byte_count >= $1, false)
     RETURNING c.id, c.name, c.is_storage_full`,
    [maxBytes, companyId],
  );
}

export function listOwners(client, companyId) {
  return queryRows(
    client,
    `SELECT u.id, u.email, u.locale FROM members m JOIN users u ON u.id = m.user_id
     WHERE m.company_id = $1 AND m.role = 'owner' AND m.status = 'active'`,
    [companyId],
  );
}
