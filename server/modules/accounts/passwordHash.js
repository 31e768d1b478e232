import argon2 from '@node-rs/argon2';

// OWASP's 46 MiB Argon2id profile. glibc returns a block of this size to the system, whereas each pool thread would
// keep the default profile's 19 MiB.
const ARGON2_OPTIONS = { memoryCost: 47_104, timeCost: 1, parallelism: 1 };

export function hashPassword(password) {
  return argon2.hash(password, ARGON2_OPTIONS);
}
