// A section is one record type for one membership: `{recordType, member, storeIds, filteredStoreIds}`.
import { DATABASE_ID_SQL } from '../../database/identity.js';
import { prepareStatement, queryRow, queryRows } from '../../database/rows.js';

export const RESET_TYPE = 'reset';

const READ_DATABASE_STATE = prepareStatement(`
  SELECT pg_current_snapshot()::text AS snapshot, ${DATABASE_ID_SQL} AS database_id,
    (SELECT count(*) FROM migrations) AS migration_count`);

/** Returns the transaction's `snapshot`, which is comparable only under the same `databaseId`, and `migrationCount`. */
export function readDatabaseState(client) {
  return queryRow(client, READ_DATABASE_STATE);
}

// The upper bound excludes restored rows whose ids this cluster has not reached.
function buildCommittedSinceSql(snapshotSql) {
  return `change_xid >= pg_snapshot_xmin(${snapshotSql}) AND change_xid < pg_snapshot_xmax(pg_current_snapshot())
    AND NOT pg_visible_in_snapshot(change_xid, ${snapshotSql})`;
}

/** Lists the record types with a change in the scope of `memberships` since `snapshot`, as `{companyId, type}`. */
export function listChangedTypes(client, memberships, snapshot) {
  const companyIds = memberships.map((member) => member.companyId);
  const storeIds = memberships.flatMap((member) => [...member.storeIds, ...member.deletedStoreIds]);
  return queryRows(
    client,
    `SELECT DISTINCT company_id, record_type AS type FROM sync.changes
     WHERE company_id = ANY($1) AND (store_id IS NULL OR store_id = ANY($2))
       AND ${buildCommittedSinceSql('$3::pg_snapshot')}`,
    [companyIds, storeIds, snapshot],
  );
}

/** The SQL parameters that a record type's `buildIdsSql` receives. `date` is today's date in UTC. */
const SCOPE = {
  companyId: '$1::uuid',
  userId: '$2::uuid',
  role: '$3::text',
  storeIds: '$4::uuid[]',
  date: '$5::date',
  filteredStoreIds: '$6::uuid[]',
};

/** Runs `idsSql` with the parameters of SCOPE, followed by `values`. The CTE declares those that it does not use. */
async function queryIds(client, { member, storeIds, filteredStoreIds }, date, idsSql, values) {
  const text = `WITH scope_parameters AS (SELECT ${Object.values(SCOPE)}) ${idsSql}`;
  const scopeValues = [member.companyId, member.userId, member.role, storeIds, date, filteredStoreIds];
  const rows = await queryRows(client, text, [...scopeValues, ...values]);
  return rows.map((row) => row.id);
}

/** Lists one page of the ids in the section's working set on `date`. */
export function listWorkingSetIds(client, section, date, { afterId, limit }) {
  const idsSql = `
    SELECT id FROM (${section.recordType.buildIdsSql(SCOPE, section.member)}) working_set
    WHERE id > $7 OR $7 IS NULL ORDER BY id LIMIT $8`;
  return queryIds(client, section, date, idsSql, [afterId, limit]);
}

/** Returns those of `ids` that are in the section's working set on `date`. */
export function filterWorkingSetIds(client, section, date, ids) {
  const idsSql = `SELECT id FROM (${section.recordType.buildIdsSql(SCOPE, section.member)}) working_set WHERE id = ANY($7)`;
  return queryIds(client, section, date, idsSql, [ids]);
}

/** Lists one page of the section's ids that changed after `since.snapshot`, or aged out after `since.date`. */
export function listChangedIds(client, section, date, { since, afterId, limit }) {
  const { recordType, member } = section;
  const idsSql = `
    SELECT id FROM (
      SELECT record_id AS id FROM sync.changes
      WHERE company_id = ${SCOPE.companyId} AND record_type = $9
        AND (store_id IS NULL OR store_id = ANY(${SCOPE.storeIds})) AND ${buildCommittedSinceSql('$10::pg_snapshot')}
      UNION
      SELECT id::text FROM (
        (${recordType.buildIdsSql({ ...SCOPE, date: '$11::date' }, member)})
        EXCEPT (${recordType.buildIdsSql(SCOPE, member)})
      ) aged_out WHERE $11::date <> ${SCOPE.date}
    ) changed
    WHERE id > $7 OR $7 IS NULL ORDER BY id LIMIT $8`;
  return queryIds(client, section, date, idsSql, [afterId, limit, recordType.type, since.snapshot, since.date]);
}

/** The database's clock sets `changed_at`, so the same clock measures its age. */
export async function deleteChangesOlderThan(client, dayCount) {
  await client.query('DELETE FROM sync.changes WHERE changed_at < now() - make_interval(days => $1)', [dayCount]);
}
