import { prepareStatement, queryRow } from './rows.js';

/**
 * An SQL expression for an opaque id that changes when the database can have lost commits. Restoring a dump changes the
 * cluster's identifier or an OID. Promoting a standby and recovering from an archive change the timeline.
 */
export const DATABASE_ID_SQL = `left(encode(sha256(concat_ws('/',
  (pg_control_system()).system_identifier, (pg_control_checkpoint()).timeline_id, 'sync.changes'::regclass::oid,
  (SELECT oid FROM pg_database WHERE datname = current_database()))::bytea), 'hex'), 16)`;

const READ_DATABASE_ID = prepareStatement(`SELECT ${DATABASE_ID_SQL} AS database_id`);

export async function readDatabaseId(client) {
  const { databaseId } = await queryRow(client, READ_DATABASE_ID);
  return databaseId;
}
