import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { chromium } from 'playwright-core';
import which from 'which';
import { findLayoutProblems } from '../../dev/gallery/findLayoutProblems.js';

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')) });
const page = await browser.newPage({ viewport: { width: 320, height: 568 } });
after(() => browser.close());

async function listProblems(html) {
  await page.setContent(html);
  return page.evaluate(findLayoutProblems);
}

const HTML_BY_PROBLEM = {
  'text outside the screen: "Etiquetas"': '<div style="width: 400px">Etiquetas</div>',
  'text outside its container: "Etiquetas"': '<div style="width: 90px"><div style="width: 120px">Etiquetas</div></div>',
  'text overflows: "Etiquetas"': '<div style="width: 30px">Etiquetas</div>',
  'word broken across lines: "Etiquetas"': '<div style="width: 30px; overflow-wrap: break-word">Etiquetas</div>',
  'unformatted text: "labels.title"': '<div>labels.title</div>',
  'touch target of 60×30: "Sair"': '<div role="button" style="width: 60px; height: 30px">Sair</div>',
};

for (const [problem, html] of Object.entries(HTML_BY_PROBLEM)) {
  test(`findLayoutProblems reports ${problem}`, async () => {
    assert.deepEqual(await listProblems(html), [problem]);
  });
}

test('findLayoutProblems ignores a screen under the top one', async () => {
  assert.deepEqual(await listProblems('<div aria-hidden="true"><div style="width: 400px">Etiquetas</div></div>'), []);
});
