import sharp from 'sharp';
import { findLayoutProblems } from './findLayoutProblems.js';

const SIZES = [
  { viewport: { width: 320, height: 568 }, scale: 1 },
  { viewport: { width: 390, height: 844 }, scale: 1 },
  { viewport: { width: 800, height: 1100 }, scale: 0.5 },
];
const LANGUAGES = ['en', 'pt-BR'];
const COLOR_SCHEMES = ['light', 'dark'];
const COLUMN_WIDTH_PX = 410;
const ROW_GAP_PX = 10;
// Covers a screen's requests, its transition and the chart's animation.
const OPEN_DELAY_MS = 1500;
const RENDER_DELAY_MS = 250;

function scrollToEnd() {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
  }
}

/** Returns the open screen in each language and theme at one size, with its layout problems. */
async function captureRow(page, { viewport, scale }, isScrolled) {
  const images = [];
  const problems = [];
  await page.setViewportSize(viewport);
  for (const language of LANGUAGES) {
    await page.evaluate((value) => window.setLanguage(value), language);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      if (isScrolled) {
        await page.evaluate(scrollToEnd);
        await page.waitForTimeout(RENDER_DELAY_MS);
      }
      const screenshot = sharp(await page.screenshot());
      images.push(await screenshot.resize(viewport.width * scale).toBuffer());
    }
    const descriptions = await page.evaluate(findLayoutProblems);
    problems.push(...descriptions.map((description) => `${viewport.width} px, ${language}: ${description}`));
  }
  return { images, problems };
}

/** Returns one PNG of the open screen, with a row per size and a column per language and theme. */
export async function captureVariants(page, { isScrolled }) {
  await page.waitForTimeout(OPEN_DELAY_MS);
  const layers = [];
  const problems = [];
  let top = 0;
  for (const size of SIZES) {
    const row = await captureRow(page, size, isScrolled);
    layers.push(...row.images.map((input, index) => ({ input, left: index * COLUMN_WIDTH_PX, top })));
    problems.push(...row.problems);
    top += size.viewport.height * size.scale + ROW_GAP_PX;
  }

  const width = LANGUAGES.length * COLOR_SCHEMES.length * COLUMN_WIDTH_PX;
  const canvas = sharp({ create: { width, height: top, channels: 3, background: '#808080' } });
  return { image: await canvas.composite(layers).png().toBuffer(), problems };
}
