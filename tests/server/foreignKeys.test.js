import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows } from '../../server/database/rows.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const { pool } = server;

const listNames = async (sql) => (await queryRows(pool, sql)).map((row) => row.name).sort();

test("every foreign key to a company's record includes company_id or store_id", async () => {
  const constraintNames = await listNames(`
    SELECT conname AS name FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace
      AND confrelid NOT IN ('users'::regclass, 'sessions'::regclass, 'companies'::regclass)
      AND NOT EXISTS (
        SELECT FROM pg_attribute WHERE attrelid = confrelid AND attnum = ANY(confkey) AND attname IN ('company_id', 'store_id'))`);

  assert.deepEqual(constraintNames, []);
});

test('every id column that refers to one table has a foreign key', async () => {
  const columnNames = await listNames(`
    SELECT relname || '.' || attname AS name FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND atttypid = 'uuid'::regtype AND attname <> 'id'
      AND NOT EXISTS (SELECT FROM pg_constraint WHERE contype = 'f' AND conrelid = attrelid AND attnum = ANY(conkey))`);

  // Each of these refers to one of several tables, to an element of a JSON column, or to no row.
  assert.deepEqual(columnNames, [
    'answers.task_def_id',
    'applied_writes.record_id',
    'applied_writes.write_id',
    'audit_events.subject_id',
    'notifications.ref_id',
    'runs.finish_id',
    'schedules.window_id',
  ]);
});
