import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { listRoutes } from '../support/routes/routeTable.js';

test('docs/api.md lists every route and no other', async () => {
  const markdown = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');

  const firstCells = markdown.match(/^\|[^|]+/gm).join();
  const documentedRoutes = new Set(firstCells.match(/[A-Z]+ \/[^`?]+/g));

  assert.deepEqual([...documentedRoutes].sort(), listRoutes().sort());
});
