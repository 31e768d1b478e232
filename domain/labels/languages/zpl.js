import { encodeText } from '../codePages.js';
import { convertToDots, getDieCutMedia } from './media.js';

// [height, width] of the scalable font 0 on labels up to 40 mm high.
// prettier-ignore
const FONT_SIZES_MM = {
  title: [[4.5, 4.5], [3.6, 3.6], [3.3, 3]],
  body: [[2.9, 2.9], [2.9, 2.5]],
  expiry: [[6.2, 6.6], [6.2, 5.2], [6.2, 4.3]],
  footer: [[2.5, 2.7], [2.5, 2.2]],
};
// prettier-ignore
const COMPACT_FONT_SIZES_MM = {
  title: [[3.3, 3], [2.8, 2.6], [2.4, 2.2], [2, 2]],
  body: [[2.1, 2.1]],
  expiry: [[4, 4.4], [4, 3.3]],
  footer: [[1.9, 2]],
};
const MAX_FONT_SCALE = 2;

// ^BQ draws its code lower than ^FO by the ^BY bar height.
const BAR_HEIGHT = 10;

function createFonts(sizesByStyle, { widthMm, heightMm, dpi }) {
  const scale = Math.max(1, Math.min(heightMm / 40, widthMm / 46, MAX_FONT_SCALE));
  const scaleToDots = (lengthMm) => convertToDots(lengthMm * scale, dpi);
  const createFont = ([height, width]) => ({
    height: scaleToDots(height),
    width: scaleToDots(width),
    isProportional: true,
    isBold: true,
  });
  return Object.fromEntries(Object.entries(sizesByStyle).map(([style, sizes]) => [style, sizes.map(createFont)]));
}

/** `^` and `~` start commands, and `_` starts the hexadecimal escape that ^FH enables. */
function encodeFieldData(text) {
  const escapedText = text.replace(/[\^~_]/g, (character) => `_${character.charCodeAt(0).toString(16).toUpperCase()}`);
  return `^FH^FD${encodeText(escapedText, 'utf8')}^FS`;
}

function encodeElement({ type, x, y, width, height, text, font }) {
  if (type === 'rule') return `^FO${x},${y}^GB${width},${height},${height}^FS`;
  return `^FO${x},${y}^A0N,${font.height},${font.width}${encodeFieldData(text)}`;
}

function encodeQrCode({ x, y, moduleSize, data }) {
  return `^BY2,3,${BAR_HEIGHT}^FO${x},${y - BAR_HEIGHT}^BQN,2,${moduleSize}${encodeFieldData(`MA,${data}`)}`;
}

function encodeLabel({ width, height, elements, qrCode, frame }) {
  const commands = [
    `^XA^CI28^PW${width}^LL${height}^LH0,0`,
    ...elements.map(encodeElement),
    encodeQrCode(qrCode),
    frame && `^FO${frame.x},${frame.y}^GB${frame.width},${frame.height},${frame.thickness}^FS`,
    '^PQ1^XZ',
  ];
  return `${commands.filter(Boolean).join('\n')}\n`;
}

/** The reply to ~HS is three strings of comma-separated flags, each between STX and ETX. */
function parseStatus(reply) {
  const strings = reply.match(/\x02[^\x03]*\x03/g) ?? [];
  if (strings.length < 3) return null;

  const readFlags = (string) => string.split(',').map((field) => field === '1');
  const [, isPaperOut, isPaused] = readFlags(strings[0]);
  const [, , isHeadOpen, isRibbonOut, usesRibbon] = readFlags(strings[1]);
  if (isHeadOpen) return 'cover_open';
  if (isPaperOut) return 'paper_out';
  if (isRibbonOut && usesRibbon) return 'ribbon_out';
  return isPaused ? 'paused' : 'ready';
}

export const zpl = {
  getMedia: getDieCutMedia,
  getFonts: (printer) => createFonts(FONT_SIZES_MM, printer),
  getCompactFonts: (printer) => createFonts(COMPACT_FONT_SIZES_MM, printer),
  encodeLabel,
  getStatusQuery: () => '~HS',
  parseStatus,
};
