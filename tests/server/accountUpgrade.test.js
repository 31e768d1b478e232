import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createApiClient } from '../../dev/server/apiClient.js';
import { queryRows } from '../../server/database/rows.js';
import { readFixture } from '../support/releases.js';
import { startUpgradedServer } from '../support/upgradedServer.js';

const fixture = readFixture('1.1.0/api');
const server = await startUpgradedServer(fixture);
after(() => server.stop());

test('an account of release 1.1.0 has a confirmed address', async () => {
  const { token } = fixture.calls.find(({ route }) => route === 'GET /me');

  const { user } = await createApiClient(server.apiUrl, token).get('/me');

  assert.deepEqual([user.isEmailConfirmed, user.unconfirmedEmail], [true, null]);
});

test('an upgrade revokes the sessions of removed members, and no others', async () => {
  const groups = await queryRows(
    server.pool,
    `SELECT DISTINCT m.status, r.session_id IS NOT NULL AS is_revoked
     FROM members m JOIN sessions s USING (user_id)
     LEFT JOIN session_revocations r ON r.session_id = s.id AND r.company_id = m.company_id ORDER BY 1`,
  );

  assert.deepEqual(groups, [
    { status: 'active', isRevoked: false },
    { status: 'removed', isRevoked: true },
  ]);
});
