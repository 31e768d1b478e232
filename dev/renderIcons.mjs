// `node dev/renderIcons.mjs` renders the PNG files in src/assets from the outline that the Logo component draws.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../src/assets');
const plumbBob = JSON.parse(await readFile(path.join(ASSETS_DIRECTORY, 'plumbBob.json'), 'utf8'));

const BACKGROUND = `
  <linearGradient id="header" x1="0.3" y1="0" x2="0.7" y2="1">
    <stop stop-color="#0b7a6e"/><stop offset="1" stop-color="#185a9d"/>
  </linearGradient>
  <rect width="48" height="48" fill="url(#header)"/>`;

function drawPlumbBob(scale, bandColor = '#43cea2') {
  return `
    <g fill="#fff" transform="translate(24 24) scale(${scale}) translate(-24 -24)">
      <path d="${plumbBob.body}"/>
      <path d="${plumbBob.band}" fill="${bandColor}"/>
    </g>`;
}

const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, content: BACKGROUND + drawPlumbBob(0.94) },
  // Android's launchers can mask everything outside the central 61%.
  { fileName: 'adaptive-icon.png', sizePx: 1024, content: drawPlumbBob(0.64) },
  { fileName: 'adaptive-icon-background.png', sizePx: 1024, content: BACKGROUND },
  { fileName: 'splash-icon.png', sizePx: 1024, content: drawPlumbBob(1) },
  { fileName: 'notification-icon.png', sizePx: 96, content: drawPlumbBob(1.15, '#fff') },
];

for (const { fileName, sizePx, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 48 48">${content}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
}
