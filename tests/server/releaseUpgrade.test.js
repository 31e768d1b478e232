// Replays each release's own sample of every route, on the data that the release wrote.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { after, afterEach, before, describe, test } from 'node:test';
import { createApiClient } from '../../dev/server/apiClient.js';
import { readFixture, RELEASE_VERSIONS } from '../support/releases.js';
import { sendRequest } from '../support/routes/requests.js';
import { createSnapshot } from '../support/routes/snapshot.js';
import { startUpgradedServer } from '../support/upgradedServer.js';

/** Lists each primitive in `value` as `[path, primitive]`, with a path such as `body.items.0.id`, and array lengths. */
function listValues(value, path = 'body') {
  if (typeof value !== 'object' || value === null) return [[path, value]];
  const entries = Object.entries(Array.isArray(value) ? { ...value, length: value.length } : value);
  return entries.flatMap(([name, child]) => listValues(child, `${path}.${name}`));
}

const listTypes = (body) => listValues(body).map(([path, value]) => [path, value === null ? 'null' : typeof value]);

/** Lists the `[path, value]` pairs of `releasedEntries` that `currentEntries` lacks. Added fields are allowed. */
function listDifferences(releasedEntries, currentEntries) {
  const currentValues = new Map(currentEntries);
  return releasedEntries
    .map(([path, released]) => ({ path, released, current: currentValues.get(path) }))
    .filter(({ released, current }) => released !== current);
}

for (const version of RELEASE_VERSIONS) {
  describe(`after an upgrade from ${version}`, () => {
    const fixture = readFixture(`${version}/api`);
    let server;
    let snapshot;
    before(async () => {
      server = await startUpgradedServer(fixture);
      snapshot = await createSnapshot(server.pool);
    });
    after(() => server?.stop());

    /** Returns `{status, body}`. The body of a file is its SHA-256. */
    async function replayCall({ route, token, request }) {
      server.clock.setTime(fixture.recordedAt);
      const file = request.file && Buffer.from(request.file, 'base64');
      const { status, body } = await sendRequest(createApiClient(server.apiUrl, token), route, { ...request, file });
      return { status, body: Buffer.isBuffer(body) ? hash('sha256', body) : body };
    }

    describe('a read', () => {
      for (const call of fixture.calls.filter(({ route }) => route.startsWith('GET'))) {
        test(`${call.route} returns the values that it did`, async () => {
          const { status, body } = await replayCall(call);

          assert.equal(status, call.response.status, body.error?.message);
          assert.deepEqual(listDifferences(listValues(call.response.body), listValues(body)), []);
        });
      }
    });

    describe('a write', () => {
      afterEach(() => snapshot.restoreRows());

      for (const call of fixture.calls.filter(({ route }) => !route.startsWith('GET'))) {
        test(`${call.route} returns the status and fields that it did`, async () => {
          const { status, body } = await replayCall(call);

          assert.equal(status, call.response.status, body.error?.message);
          assert.deepEqual(listDifferences(listTypes(call.response.body), listTypes(body)), []);
        });
      }
    });
  });
}
