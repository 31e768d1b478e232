import { hash, randomBytes, randomInt } from 'node:crypto';
import { ONE_TIME_CODE_LENGTH } from '@prumo/domain/accounts';

// No 0, 1, I, L or O, which are easy to misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const TOKEN_BYTES = 32;

export function createSessionToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Returns a random code that a person can type. */
export function createOneTimeCode() {
  return Array.from({ length: ONE_TIME_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function hashSecret(secret) {
  return hash('sha256', secret, 'buffer');
}
