import { encodeText } from '../codePages.js';
import { getDieCutMedia } from './media.js';

// [width, height] in dots of the built-in bitmap fonts, by name.
const CELL_SIZES = { 1: [8, 12], 2: [12, 20], 3: [16, 24], 4: [24, 32] };
// Reserved for firmware that puts space between cells.
const CELL_SPACING = 2;

function createFont(name, xScale = 1, yScale = 1) {
  const [width, height] = CELL_SIZES[name];
  return { name, xScale, yScale, width: (width + CELL_SPACING) * xScale, height: height * yScale };
}

const createBoldFont = (...parameters) => ({ ...createFont(...parameters), isBold: true });

const FONTS_BY_DPI = {
  203: {
    title: [createBoldFont(4), createBoldFont(3), createBoldFont(2)],
    body: [createFont(2), createFont(1, 1, 2)],
    expiry: [createBoldFont(2, 2, 3), createBoldFont(3, 1, 2)],
    footer: [createFont(2), createFont(1)],
  },
  300: {
    title: [createBoldFont(2, 2, 2), createBoldFont(4), createBoldFont(3)],
    body: [createFont(4), createFont(3), createFont(2)],
    expiry: [createBoldFont(3, 2, 3), createBoldFont(4, 1, 2)],
    footer: [createFont(3), createFont(2)],
  },
};
const COMPACT_FONTS_BY_DPI = {
  203: {
    title: [createBoldFont(2), createFont(1, 1, 2), createFont(1)],
    body: [createFont(1)],
    expiry: [createBoldFont(2, 1, 2)],
    footer: [createFont(1)],
  },
  300: {
    title: [createBoldFont(3), createBoldFont(2)],
    body: [createFont(2)],
    expiry: [createBoldFont(3, 1, 2)],
    footer: [createFont(2)],
  },
};

// Bits of the status byte, most specific first. 0x20 means "printing", which is not a fault.
const STATUS_MASKS = { cover_open: 0x01, paper_out: 0x04, ribbon_out: 0x08, fault: 0x82, paused: 0x10 };

const quoteText = (text, codePage) => `"${encodeText(text, codePage).replaceAll('"', '\\["]')}"`;

function encodeElement({ type, x, y, width, height, text, font }, codePage) {
  if (type === 'rule') return [`BAR ${x},${y},${width},${height}`];
  // TSPL has no bold, so bold text is drawn again one dot to the right.
  return (font.isBold ? [x, x + 1] : [x]).map(
    (left) => `TEXT ${left},${y},"${font.name}",0,${font.xScale},${font.yScale},${quoteText(text, codePage)}`,
  );
}

function encodeLabel({ elements, qrCode, frame, codePage }, { widthMm, heightMm }) {
  const commands = [
    `SIZE ${widthMm} mm,${heightMm} mm`,
    'GAP 2 mm,0 mm',
    'DIRECTION 1',
    `CODEPAGE ${{ cp850: 850, cp860: 860 }[codePage] ?? 1252}`,
    'CLS',
    ...elements.flatMap((element) => encodeElement(element, codePage)),
    `QRCODE ${qrCode.x},${qrCode.y},M,${qrCode.moduleSize},A,0,M2,S7,${quoteText(qrCode.data, codePage)}`,
    frame && `BOX ${frame.x},${frame.y},${frame.x + frame.width},${frame.y + frame.height},${frame.thickness}`,
    'PRINT 1',
  ];
  return `${commands.filter(Boolean).join('\r\n')}\r\n`;
}

function parseStatus(reply) {
  if (reply === '') return null;
  return Object.keys(STATUS_MASKS).find((status) => reply.charCodeAt(0) & STATUS_MASKS[status]) ?? 'ready';
}

export const tspl = {
  getMedia: getDieCutMedia,
  getFonts: ({ dpi }) => FONTS_BY_DPI[dpi],
  getCompactFonts: ({ dpi }) => COMPACT_FONTS_BY_DPI[dpi],
  // `~!` starts an immediate command.
  removeCommands: (text) => text.replaceAll('~!', '~ !'),
  encodeLabel,
  getStatusQuery: () => '\x1b!?',
  parseStatus,
};
