// A failure here means that a record type depends on a table that no `sync.track_changes` call covers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { downloadReplica } from '../support/replica.js';
import { setUpRouteFixture } from '../support/routes/fixture.js';
import { isSuccess, sendRequest } from '../support/routes/requests.js';

const { snapshot, callers, samples } = await setUpRouteFixture();

const OBSERVER_NAMES = ['manager', 'siblingManager', 'staff', 'auditor', 'accountant'];

for (const [route, request] of Object.entries(samples).filter(([name]) => !name.startsWith('GET'))) {
  test(`after ${route}, the synced records equal a full download`, async () => {
    await snapshot.restoreRows();
    const replicas = await Promise.all(OBSERVER_NAMES.map((name) => downloadReplica(callers[name])));

    const response = await sendRequest(callers.owner, route, request);

    assert.ok(isSuccess(response), JSON.stringify(response.body));
    for (const [index, name] of OBSERVER_NAMES.entries()) {
      const [, expected] = await Promise.all([replicas[index].sync(), downloadReplica(callers[name])]);
      assert.deepEqual({ [name]: replicas[index].records }, { [name]: expected.records });
    }
  });
}

async function listSyncedTypes(person) {
  const { records } = await downloadReplica(person);
  return [...new Set([...records.keys()].map((key) => key.split('/')[0]))].sort();
}

test('an auditor receives only checklists, alerts, corrective actions, documents, labels and people', async () => {
  assert.deepEqual(await listSyncedTypes(callers.auditor), [
    'alert',
    'answer',
    'correctiveAction',
    'document',
    'equipment',
    'label',
    'member',
    'profile',
    'run',
    'store',
    'template',
  ]);
});

test('an accountant receives only finance and invoices', async () => {
  assert.deepEqual(await listSyncedTypes(callers.accountant), ['financeEntry', 'invoice', 'profile', 'store']);
});
