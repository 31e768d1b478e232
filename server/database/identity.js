import { prepareStatement, queryRow } from './rows.js';

/**
 * An SQL expression for an opaque id that changes whenever the database can have lost commits. Restoring a dump changes
 * an OID, and promoting a standby the timeline. A restored disk differs from a restart in nothing, so both count.
 */
export const DATABASE_ID_SQL = `left(encode(sha256(concat_ws('/',
  (pg_control_system()).system_identifier, (pg_control_checkpoint()).timeline_id,
  extract(epoch FROM pg_postmaster_start_time()), 'sync.changes'::regclass::oid,
  (SELECT oid FROM pg_database WHERE datname = current_database()))::bytea), 'hex'), 16)`;

const READ_DATABASE_ID = prepareStatement(`SELECT ${DATABASE_ID_SQL} AS database_id`);

export async function readDatabaseId(client) {
  const { databaseId } = await queryRow(client, READ_DATABASE_ID);
  return databaseId;
}

/** Records that the database holds every commit before `now`. A backup that has this row has those commits too. */
export async function extendDatabasePeriod(client, now) {
  await client.query(
    `INSERT INTO sync.database_periods VALUES (${DATABASE_ID_SQL}, $1)
     ON CONFLICT (database_id) DO UPDATE SET intact_until = excluded.intact_until`,
    [now],
  );
}

/** Returns `databaseId`, and the `intactUntil` of `previousId`, which is null if this database does not know that id. */
export function readDatabaseStatus(client, previousId) {
  const sql = `SELECT ${DATABASE_ID_SQL} AS database_id,
    (SELECT intact_until FROM sync.database_periods WHERE database_id = $1) AS intact_until`;
  return queryRow(client, sql, [previousId]);
}
