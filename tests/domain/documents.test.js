import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { documentFormSchema, getDocumentStatus } from '@prumo/domain/documents';

for (const [expiryDate, expectedStatus] of [
  ['2026-03-01', 'expired'],
  ['2026-03-02', 'expiring'],
  ['2026-04-01', 'expiring'],
  ['2026-04-02', 'valid'],
  [null, 'valid'],
]) {
  test(`on 2026-03-02, a document with expiryDate ${expiryDate} is ${expectedStatus}`, () => {
    assert.equal(getDocumentStatus({ expiryDate }, '2026-03-02'), expectedStatus);
  });
}

test('the document form requires an expiry date unless the document does not expire', () => {
  const fields = { kind: 'licence', name: 'Alvará', file: { fileKey: randomUUID(), mimeType: 'application/pdf' } };

  assert.equal(documentFormSchema.safeParse({ ...fields, hasNoExpiry: false }).success, false);
  assert.equal(documentFormSchema.safeParse({ ...fields, hasNoExpiry: true }).success, true);
});
