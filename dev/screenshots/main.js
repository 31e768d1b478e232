// Regenerates the README's pictures from the demo data, in a temporary database.
import { writeFile } from 'node:fs/promises';
import { buildPreview, signInOnPage, startPreviewBrowser } from '../../tests/support/preview.js';
import { startTestServer } from '../../tests/support/testServer.js';
import { DEMO_LOGINS, loadDemoData } from '../demo/index.js';
import { composeRow } from './composeRow.js';
import { SCENES_BY_FILE_NAME } from './scenes.js';

const OUTPUT_DIRECTORY_URL = new URL('../../docs/images/', import.meta.url);
// Late on a Thursday afternoon, the demo has done, late and pending checklists.
const SCREENSHOT_TIME = '2026-03-19T17:20:00-03:00';
const PAGE_OPTIONS = { locale: 'pt-BR', timezoneId: 'America/Sao_Paulo', deviceScaleFactor: 1.5 };
// Covers a screen's requests, its transition and the chart's animation.
const RENDER_DELAY_MS = 2000;

async function captureScene(browser, { login, colorScheme = 'light', openScreen }) {
  const page = await browser.openPage({ ...PAGE_OPTIONS, colorScheme });
  await signInOnPage(page, DEMO_LOGINS[login].email);
  await openScreen(page);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const screenshot = await page.screenshot();
  await page.close();
  return screenshot;
}

await buildPreview();
const server = await startTestServer();
const browser = await startPreviewBrowser(server);
try {
  server.clock.setTime(SCREENSHOT_TIME);
  await loadDemoData(server);
  for (const [fileName, scenes] of Object.entries(SCENES_BY_FILE_NAME)) {
    const screenshots = [];
    for (const scene of scenes) screenshots.push(await captureScene(browser, scene));
    await writeFile(new URL(fileName, OUTPUT_DIRECTORY_URL), await composeRow(screenshots));
    console.log(`Wrote docs/images/${fileName}`);
  }
} finally {
  await browser.stop();
  await server.stop();
}
