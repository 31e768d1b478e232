import { pickFields } from '@prumo/domain/collections';

const STORED_FIELD_NAMES = [
  'id',
  'type',
  'payload',
  'userId',
  'userName',
  'createdAt',
  'sequence',
  'peerOperationIds',
  'resentAt',
  'status',
  'error',
];

export async function readOperations(connection) {
  const rows = await connection.getAllAsync('SELECT data FROM operations ORDER BY position', []);
  return rows.map((row) => JSON.parse(row.data));
}

/** Appends each of `operations`, or replaces it at its position in the queue. */
export async function writeOperations(connection, operations) {
  for (const operation of operations) {
    await connection.runAsync(
      'INSERT INTO operations (id, data) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET data = excluded.data',
      [operation.id, JSON.stringify(pickFields(operation, STORED_FIELD_NAMES))],
    );
  }
}

export async function deleteOperations(connection, operationIds) {
  await connection.runAsync('DELETE FROM operations WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(operationIds),
  ]);
}

export async function deleteAcknowledgedOperations(connection) {
  await connection.runAsync("DELETE FROM operations WHERE data ->> 'status' = 'acknowledged'", []);
}
