import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

const DUMP_OPTIONS = ['--rows-per-insert=1000', '--no-owner', '--no-privileges', '--exclude-schema=snapshot'];

/** Returns a server's database as SQL without psql commands, and its media files as base64 by key. */
export function dumpServer({ databaseName, mediaDirectory }) {
  const databaseUrl = new URL(databaseName, process.env.DATABASE_URL).href;
  const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, databaseUrl], { encoding: 'utf8', maxBuffer: Infinity });
  const mediaEntries = readdirSync(mediaDirectory, { recursive: true })
    .filter((key) => statSync(path.join(mediaDirectory, key)).isFile())
    .map((key) => [key, readFileSync(path.join(mediaDirectory, key), 'base64')]);
  return { databaseSql: dump.replace(/^\\(un)?restrict .*$/gm, ''), mediaFiles: Object.fromEntries(mediaEntries) };
}

export function writeFixture(name, fixture) {
  writeFileSync(
    path.join(process.env.OUTPUT_DIRECTORY, `${name}.json.br`),
    brotliCompressSync(JSON.stringify(fixture)),
  );
}
