import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listBadValues } from '../support/routes/badValues.js';
import { setUpRouteFixture } from '../support/routes/fixture.js';
import { buildPath, isSuccess, listFields, replaceField, sendRequest } from '../support/routes/requests.js';

const { server, snapshot, callers, samples } = await setUpRouteFixture();
const { owner } = callers;

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const MALFORMED_BODIES = [
  [JSON_TYPE, '{"id":', 400],
  [JSON_TYPE, 'null', 400],
  [JSON_TYPE, JSON.stringify({ name: 'a'.repeat(1024 * 1024) }), 413],
  [`${JSON_TYPE}; charset=koi8-r`, '{}', 415],
];
const MALFORMED_UPLOADS = [
  [JSON_TYPE, '{}', 400],
  ['multipart/form-data', 'no boundary', 400],
  [MULTIPART_TYPE, '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated', 400],
  [MULTIPART_TYPE, '--x\r\nContent-Disposition: form-data; name="other"; filename="a"\r\n\r\na\r\n--x--', 400],
];

function isClearRejection({ status, body }) {
  return [400, 401, 403, 404, 409].includes(status) && Boolean(body.error.code && body.error.message);
}

/** Sends `sample` with each bad value in each field, and describes the responses that are not acceptable. */
async function listUnexpectedResponses(route, sample) {
  const descriptions = [];
  for (const field of listFields(sample)) {
    for (const { value, isInvalid } of listBadValues(field)) {
      const response = await sendRequest(owner, route, replaceField(sample, field.path, value));
      const isAcceptable = isSuccess(response) ? !isInvalid : isClearRejection(response);
      if (!isAcceptable)
        descriptions.push(`${field.path} = ${JSON.stringify(value)?.slice(0, 60)}: ${response.status}`);
      if (isSuccess(response) && !route.startsWith('GET')) await snapshot.restoreRows();
    }
    await server.pool.query('DELETE FROM rate_limits');
  }
  return descriptions;
}

async function assertBodiesRejected(route, sample, cases) {
  for (const [contentType, body, expectedStatus] of cases) {
    const headers = { Authorization: `Bearer ${owner.token}`, 'Content-Type': contentType };
    const response = await fetch(server.apiUrl + buildPath(route, sample), {
      method: route.split(' ')[0],
      headers,
      body,
    });

    const { error } = await response.json();
    assert.equal(response.status, expectedStatus, `${contentType} ${body.slice(0, 60)}: ${error?.message}`);
  }
}

for (const [route, sample] of Object.entries(samples)) {
  if (listFields(sample).length > 0) {
    test(`${route} answers a bad value in any field with a 4xx, never a 500`, async () => {
      assert.deepEqual(await listUnexpectedResponses(route, sample), []);
    });
  }

  if (sample.file) {
    test(`${route} rejects a malformed multipart body`, () => assertBodiesRejected(route, sample, MALFORMED_UPLOADS));

    test(`${route} rejects an empty, a truncated, a NUL-filled and an oversize file`, async () => {
      const statuses = [];
      for (const file of ['', sample.file.slice(0, 400), Buffer.alloc(400), Buffer.alloc(5 * 1024 * 1024 + 1)]) {
        statuses.push((await sendRequest(owner, route, { ...sample, file })).status);
      }

      assert.deepEqual(statuses, [400, 400, 400, 413]);
    });
  } else if (sample.body) {
    test(`${route} rejects a malformed or oversize body`, () => assertBodiesRejected(route, sample, MALFORMED_BODIES));
  }
}

test('a malformed percent-encoding in a path returns 400', async () => {
  assert.equal((await owner.send('GET', '/runs/%E0%A4%A')).status, 400);
});
