import argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';

// OWASP's 46 MiB Argon2id profile. glibc returns a block of this size to the system, whereas each pool thread would
// keep the default profile's 19 MiB.
const ARGON2_OPTIONS = { memoryCost: 47_104, timeCost: 1, parallelism: 1 };

export function createPasswordHasher(argon2Options = ARGON2_OPTIONS) {
  // Argon2 runs on libuv's four threads, which file writes, compression and thumbnails need too.
  const runSerially = pLimit(1);
  const hashPassword = (password) => runSerially(() => argon2.hash(password, argon2Options));

  /** Takes as long without a `passwordHash`, so that the response time does not reveal which accounts exist. */
  async function isPasswordValid(passwordHash, password) {
    if (passwordHash) return runSerially(() => argon2.verify(passwordHash, password));
    await hashPassword(password);
    return false;
  }

  return { hashPassword, isPasswordValid };
}
