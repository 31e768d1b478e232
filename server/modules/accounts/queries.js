import { queryRow } from '../../database/rows.js';

export function findUserByEmail(client, email) {
  return queryRow(client, 'SELECT * FROM users WHERE email = $1', [email]);
}

export async function deleteSession(client, tokenHash) {
  await client.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
