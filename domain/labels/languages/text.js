// Plain text can reach a printer that detects its language by itself. So it has no ZPL prefix character, and no line
// starts with users' text, where TSPL and EPL expect a command.
import { encodeText } from '../codePages.js';
import { getRollMedia, listRollLines, ROLL_FONT } from './media.js';

const LINE_PREFIX = '| ';
const TEAR_OFF_FEED = '\r\n'.repeat(5);
const FONTS = { title: [ROLL_FONT], body: [ROLL_FONT], expiry: [ROLL_FONT], footer: [ROLL_FONT] };

function getMedia(printer) {
  const media = getRollMedia(printer);
  return { ...media, width: media.width - LINE_PREFIX.length * ROLL_FONT.width };
}

function encodeLabel(layout) {
  const lines = listRollLines(layout).map((line) => `${LINE_PREFIX}${encodeText(line.text, layout.codePage)}\r\n`);
  return lines.join('') + TEAR_OFF_FEED;
}

export const text = {
  getMedia,
  getFonts: () => FONTS,
  removeCommands: (line) => line.replace(/[\^~]/g, ' '),
  emphasizeText: (line) => `>>> ${line} <<<`,
  encodeLabel,
};
