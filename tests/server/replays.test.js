import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpRouteFixture } from '../support/routes/fixture.js';
import { isSuccess, sendRequest } from '../support/routes/requests.js';

const { snapshot, callers, samples } = await setUpRouteFixture();

// These need a connection, so the upload queue never replays them. Each uses up or issues a secret, or ends access.
const UNQUEUED_ROUTES = [
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/password-reset',
  'POST /auth/password-reset/confirm',
  'POST /auth/code',
  'PUT /me/password',
  'PUT /me/email',
  'DELETE /me',
  'DELETE /companies/:id',
  'POST /invites',
  'POST /invites (manager)',
  'POST /invites/accept',
  'POST /invites/:id/resend',
  'DELETE /invites/:id',
  'POST /members',
  'POST /members/:id/sign-in-code',
  'POST /members/:id/restore',
  'POST /sign-in-codes',
  'POST /invoice-certificates',
  'DELETE /invoice-certificates/:id',
];
const PHOTO_ROUTES = ['POST /media', 'POST /reference-photos', 'POST /document-files'];
const CONCURRENT_REQUEST_COUNT = 6;

async function sendAcceptedRequest(route) {
  const response = await sendRequest(callers.owner, route, samples[route]);
  const { error } = response.body;
  const isOwnFinish = error?.code === 'run_already_finished' && error.details.finishId === samples[route].body.finishId;
  assert.ok(isSuccess(response) || isOwnFinish, `${response.status} ${error?.message}`);
}

for (const route of Object.keys(samples).filter((name) => !name.startsWith('GET') && !UNQUEUED_ROUTES.includes(name))) {
  test(`a replay of ${route} succeeds and changes no row`, async () => {
    await sendAcceptedRequest(route);
    // A replayed upload renews uploaded_at, which postpones the removal of a photo that nothing refers to yet.
    const readState = PHOTO_ROUTES.includes(route) ? snapshot.readRowCounts : snapshot.readChecksums;
    const expectedState = await readState();

    await sendAcceptedRequest(route);

    assert.deepEqual(await readState(), expectedState);
  });

  test(`concurrent replays of ${route} store the rows of one request`, async () => {
    await sendAcceptedRequest(route);
    const expectedRowCounts = await snapshot.readRowCounts();
    await snapshot.restoreRows();

    await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => sendAcceptedRequest(route)));

    assert.deepEqual(await snapshot.readRowCounts(), expectedRowCounts);
  });
}
