// Captures each scene in every size, theme and language, and lists its layout problems.
// `npm run gallery -- <pattern>` captures only the scenes whose `<area>/<name>` matches the regular expression.
import { mkdir, writeFile } from 'node:fs/promises';
import { buildPreview, signInOnPage, startPreviewBrowser } from '../../tests/support/preview.js';
import { startTestServer } from '../../tests/support/testServer.js';
import { DEMO_LOGINS } from '../demo/index.js';
import { captureVariants } from './captureVariants.js';
import { LOADERS_BY_DATASET } from './datasets.js';
import { SCENES } from './scenes/index.js';

const OUTPUT_DIRECTORY_URL = new URL('../../.data/gallery/', import.meta.url);
// Late on a Thursday afternoon, the demo has done, late and pending checklists.
const GALLERY_TIME = '2026-03-19T17:20:00-03:00';

async function saveImage(scene, image, problems) {
  const fileUrl = new URL(`${scene.path}.png`, OUTPUT_DIRECTORY_URL);
  await mkdir(new URL('.', fileUrl), { recursive: true });
  await writeFile(fileUrl, image);
  console.log([`.data/gallery/${scene.path}.png`, ...problems].join('\n  '));
  if (problems.length > 0) process.exitCode = 1;
}

/** The image of a scene that fails shows the screen on which it stopped. */
async function captureScene(scene, { browser, server, team }) {
  const page = await browser.openPage({ timezoneId: 'America/Sao_Paulo' });
  try {
    if (scene.login) await signInOnPage(page, DEMO_LOGINS[scene.login].email);
    await scene.openScreen(page, { server, team });
    const { image, problems } = await captureVariants(page, scene);
    await saveImage(scene, image, problems);
  } catch (error) {
    await saveImage(scene, await page.screenshot(), [`scene failed: ${error.message}`]);
  } finally {
    await page.close();
  }
}

async function captureDataset(loadDataset, scenes) {
  const server = await startTestServer();
  const browser = await startPreviewBrowser(server);
  try {
    server.clock.setTime(GALLERY_TIME);
    const team = await loadDataset(server);
    for (const scene of scenes) {
      server.clock.setTime(GALLERY_TIME);
      await captureScene(scene, { browser, server, team });
    }
  } finally {
    await browser.stop();
    await server.stop();
  }
}

const pathPattern = new RegExp(process.argv[2] ?? '');
await buildPreview();
// A scene mostly waits, and each dataset has its own server and browser.
await Promise.all(
  Object.entries(LOADERS_BY_DATASET).map(async ([dataset, loadDataset]) => {
    const scenes = SCENES.filter((scene) => scene.dataset === dataset && pathPattern.test(scene.path));
    if (scenes.length > 0) await captureDataset(loadDataset, scenes);
  }),
);
