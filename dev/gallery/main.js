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
// A scene mostly waits, and each group has its own server and browser.
const CONCURRENT_GROUP_COUNT = 6;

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

async function captureGroup(scenes) {
  const server = await startTestServer();
  const browser = await startPreviewBrowser(server);
  try {
    server.clock.setTime(GALLERY_TIME);
    const team = await LOADERS_BY_DATASET[scenes[0].dataset](server);
    for (const scene of scenes) {
      server.clock.setTime(GALLERY_TIME);
      await captureScene(scene, { browser, server, team });
    }
  } finally {
    await browser.stop();
    await server.stop();
  }
}

/** Splits `scenes` into the groups that share a database, largest first: one group per area and dataset. */
function groupScenes(scenes) {
  const scenesByGroup = new Map();
  for (const scene of scenes) {
    const groupKey = `${scene.area}.${scene.dataset}`;
    scenesByGroup.set(groupKey, [...(scenesByGroup.get(groupKey) ?? []), scene]);
  }
  return [...scenesByGroup.values()].sort((left, right) => right.length - left.length);
}

const pathPattern = new RegExp(process.argv[2] ?? '');
const pendingGroups = groupScenes(SCENES.filter((scene) => pathPattern.test(scene.path)));
await buildPreview();
await Promise.all(
  Array.from({ length: CONCURRENT_GROUP_COUNT }, async () => {
    while (pendingGroups.length > 0) await captureGroup(pendingGroups.shift());
  }),
);
