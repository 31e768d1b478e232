import { insertRow, queryRow, queryRows } from '../../database/rows.js';

const EQUIPMENT_SQL = `
  SELECT e.*, v.name, v.min, v.max, v.is_in_service
  FROM equipment e JOIN equipment_versions v ON v.equipment_id = e.id AND v.version = e.version`;

export function findEquipment(client, equipmentId) {
  return queryRow(client, `${EQUIPMENT_SQL} WHERE e.id = $1`, [equipmentId]);
}

export function findEquipmentRecords(client, equipmentIds) {
  return queryRows(client, `${EQUIPMENT_SQL} WHERE e.id = ANY($1)`, [equipmentIds]);
}

export function listStoreEquipment(client, storeId, { afterId, limit }) {
  return queryRows(
    client,
    `${EQUIPMENT_SQL}
     WHERE e.store_id = $1 AND e.deleted_at IS NULL AND ($2::uuid IS NULL OR e.id > $2) ORDER BY e.id LIMIT $3`,
    [storeId, afterId, limit + 1],
  );
}

export async function countStoreEquipment(client, storeId) {
  const sql = 'SELECT count(*) FROM equipment WHERE store_id = $1 AND deleted_at IS NULL';
  return (await queryRow(client, sql, [storeId])).count;
}

export function insertEquipmentVersion(client, { id, storeId, version }, content, savedAt) {
  return insertRow(client, 'equipment_versions', { storeId, equipmentId: id, version, ...content, savedAt });
}

/**
 * Returns the equipment list that `equipmentVersions`, each `{id, version}`, identify in the store. A device can name
 * the version that its own edit would have created, so the result has the latest stored version that is not above it.
 */
export function findEquipmentList(client, storeId, equipmentVersions) {
  return queryRows(
    client,
    `SELECT e.id, v.version, v.name, e.kind, v.min, v.max
     FROM json_to_recordset($2) AS input (id uuid, version integer)
     JOIN equipment e ON e.id = input.id AND e.store_id = $1
     CROSS JOIN LATERAL (
       SELECT * FROM equipment_versions WHERE equipment_id = e.id AND version <= input.version
       ORDER BY version DESC LIMIT 1) v
     ORDER BY e.id`,
    [storeId, JSON.stringify(equipmentVersions)],
  );
}

/** Builds the SQL expression for the equipment list that the store `storeIdSql` had at `instantSql`. */
export function buildEquipmentListSql(storeIdSql, instantSql) {
  return `(
    SELECT coalesce(jsonb_agg(jsonb_build_object(
      'id', e.id, 'version', saved.version, 'name', saved.name, 'kind', e.kind, 'min', saved.min, 'max', saved.max)
      ORDER BY e.id) FILTER (WHERE saved.is_in_service), '[]')
    FROM equipment e CROSS JOIN LATERAL (
      SELECT * FROM equipment_versions WHERE equipment_id = e.id AND saved_at <= ${instantSql}
      ORDER BY version DESC LIMIT 1) saved
    WHERE e.store_id = ${storeIdSql} AND (e.deleted_at IS NULL OR e.deleted_at > ${instantSql})
    HAVING count(*) > 0)`;
}
