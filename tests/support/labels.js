import { deserialize } from '@react-thermal-printer/printer';
import { encodeLabelJob, isDieCutLanguage, LANGUAGE_OPTIONS } from '@prumo/domain/labels';
import iconv from 'iconv-lite';

export const PRINT_OPTIONS = { locale: 'pt-BR', timezone: 'America/Sao_Paulo' };

export const LABEL = {
  id: '3f2b8c1e-9d4a-4f6b-8a7c-5e1d2c3b4a59',
  productName: 'Açaí',
  preparedAt: '2026-03-01T13:00:00.000Z',
  expiresAt: '2026-03-04T13:00:00.000Z',
  preparerName: 'Ana',
  storeName: 'Centro',
  copyCount: 1,
};

export const TEXT_FIELD_NAMES = ['productName', 'preparerName', 'storeName', 'quantity', 'brand', 'lot'];

/** Builds a label with every optional field, and `text` in each text field. */
export function buildFullLabel(text) {
  const textFields = Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, text]));
  return { ...LABEL, ...textFields, storageMethod: 'room', manufacturerExpiryDate: '2026-12-28' };
}

// The corners of DIE_CUT_LIMITS that no preset has, and sizes where the QR code or the fonts change.
const CUSTOM_SIZES = ['104x100', '104x25', '40x100', '47x34', '50x50', '83x81'].map((text) => {
  const [widthMm, heightMm] = text.split('x').map(Number);
  return { widthMm, heightMm };
});

/** Lists a printer for each preset size and resolution of `language`, and for a sample of its other sizes. */
export function listPrinters(language) {
  const { sizes, dpis } = LANGUAGE_OPTIONS[language];
  return [...sizes, ...(isDieCutLanguage(language) ? CUSTOM_SIZES : [])].flatMap((size) =>
    dpis.map((dpi) => ({ language, dpi, ...size })),
  );
}

export function describePrinter({ language, widthMm, heightMm, dpi }) {
  return `${language} ${widthMm}x${heightMm ?? 'roll'} at ${dpi} dpi`;
}

/** Encodes `label` for the first printer of `language`, with `printerFields` applied, as a Buffer. */
export function encodeLabel(label, language, printerFields) {
  return Buffer.from(encodeLabelJob([label], { ...listPrinters(language)[0], ...printerFields }, PRINT_OPTIONS));
}

/** Parses ESC/POS with an independent library into its commands and its text. */
export function parseEscPos(bytes, encoding = 'cp850') {
  // The parser does not know FS . (disable Chinese mode), which follows ESC @.
  const knownBytes = Buffer.from(bytes.toString('latin1').replace('\x1b@\x1c.', '\x1b@'), 'latin1');
  const tokens = deserialize(knownBytes);
  const isText = (token) => ['char', 'lf'].includes(token.name);
  return {
    commands: tokens.filter((token) => !isText(token)),
    text: iconv.decode(Buffer.from(tokens.filter(isText).map((token) => token.data ?? 0x0a)), encoding),
  };
}
