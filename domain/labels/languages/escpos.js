import { encodeText } from '../codePages.js';
import { getRollMedia, listRollLines, ROLL_FONT } from './media.js';

const INITIALIZE = '\x1b@';
const DISABLE_CHINESE_MODE = '\x1c.';
const FEED_AND_CUT = '\n\n\n\n\x1dV';
const CODE_PAGE_NUMBERS = { ascii: 0, cp850: 2, cp860: 3, windows1252: 16 };
// Parameters of DLE EOT, the status query. Each gets a reply of one byte.
const OFFLINE_CAUSE = '\x02';
const PAPER_SENSOR = '\x04';

const DEFAULT_DIALECT = {
  prefix: '',
  suffix: '',
  cutMode: '\x01',
  qrModuleSize: 4,
  codePages: CODE_PAGE_NUMBERS,
  statusTypes: [OFFLINE_CAUSE, PAPER_SENSOR],
};

const DIALECTS_BY_MODEL = {
  elgin_receipt: { cutMode: '\x30', codePages: { ...CODE_PAGE_NUMBERS, cp860: 4, windows1252: 1 } },
  // Switches from ESC/Bema to ESC/POS and back without saving, because a point-of-sale system may share the printer.
  // Its QR commands are proprietary. In ESC/Bema, the byte of OFFLINE_CAUSE is STX, which clears the print buffer.
  bematech: { prefix: '\x1d\xf9\x20\x01', suffix: '\x1d\xf9\x1f\x31', qrModuleSize: 0, statusTypes: [PAPER_SENSOR] },
};

const FONTS = {
  title: [{ width: ROLL_FONT.width, height: 2 * ROLL_FONT.height, isBold: true }],
  body: [ROLL_FONT],
  expiry: [{ width: 2 * ROLL_FONT.width, height: 2 * ROLL_FONT.height, isBold: true }],
  footer: [ROLL_FONT],
};

const encodeBytes = String.fromCharCode;
const getDialect = (printer) => ({ ...DEFAULT_DIALECT, ...DIALECTS_BY_MODEL[printer.model] });

function encodeLine({ text, font }, codePage) {
  const size = ((font.width / ROLL_FONT.width - 1) << 4) | (font.height / ROLL_FONT.height - 1);
  return `\x1d!${encodeBytes(size)}\x1bE${encodeBytes(font.isBold ? 1 : 0)}${encodeText(text, codePage)}\n`;
}

/** Selects model 2, the module size and correction level M, then stores and prints `data`. */
function encodeQrCode({ moduleSize, data }) {
  return ['1A2\0', `1C${encodeBytes(moduleSize)}`, '1E1', `1P0${data}`, '1Q0']
    .map((parameters) => `\x1d(k${encodeBytes(parameters.length & 0xff, parameters.length >> 8)}${parameters}`)
    .join('');
}

function encodeLabel(layout, printer) {
  const { prefix, suffix, cutMode, codePages } = getDialect(printer);
  const setup = `${INITIALIZE}${DISABLE_CHINESE_MODE}\x1bt${encodeBytes(codePages[layout.codePage])}`;
  const lines = listRollLines(layout).map((line) => encodeLine(line, layout.codePage));
  const content = lines.join('') + (layout.qrCode ? encodeQrCode(layout.qrCode) : '') + FEED_AND_CUT + cutMode;
  return prefix + setup + content + suffix;
}

function getStatusQuery(printer) {
  const { statusTypes } = getDialect(printer);
  return statusTypes.map((statusType) => `\x10\x04${statusType}`).join('');
}

function parseStatus(reply, printer) {
  const { statusTypes } = getDialect(printer);
  const statusBytes = Array.from(reply, (character) => character.charCodeAt(0)).filter(
    (byte) => (byte & 0x93) === 0x12,
  );
  const offlineCause = statusBytes[statusTypes.indexOf(OFFLINE_CAUSE)];
  const paperSensor = statusBytes[statusTypes.indexOf(PAPER_SENSOR)];
  if (offlineCause & 0x04) return 'cover_open';
  if (offlineCause & 0x20 || paperSensor & 0x60) return 'paper_out';
  if (paperSensor === undefined) return null;
  return offlineCause & 0x40 ? 'fault' : 'ready';
}

export const escpos = {
  getMedia: (printer) => ({ ...getRollMedia(printer), qrModuleSize: getDialect(printer).qrModuleSize }),
  getFonts: () => FONTS,
  encodeLabel,
  getStatusQuery,
  parseStatus,
};
