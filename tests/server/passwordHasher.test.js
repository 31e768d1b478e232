import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPasswordHasher } from '../../server/adapters/passwordHasher.js';

const { hashPassword, isPasswordValid } = createPasswordHasher();

test("hashPassword uses OWASP's 46 MiB Argon2id profile by default", async () => {
  assert.match(await hashPassword('secret'), /^\$argon2id\$v=19\$m=47104,t=1,p=1\$/);
});

test('isPasswordValid returns false without a passwordHash', async () => {
  assert.equal(await isPasswordValid(null, 'secret'), false);
});
