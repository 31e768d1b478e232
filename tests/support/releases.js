// Reads what earlier releases wrote. tests/releases/README.md describes the fixtures.
import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

export const RELEASE_VERSIONS = ['1.0.0', '1.1.0'];

/** `fixtureName` is `<version>/api` or `<version>/devices`. */
export function readFixture(fixtureName) {
  return JSON.parse(brotliDecompressSync(readFileSync(`tests/releases/${fixtureName}.json.br`)));
}
