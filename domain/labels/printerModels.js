/** A die-cut label can have any size within these limits. */
export const DIE_CUT_LIMITS = { widthMm: { min: 40, max: 104 }, heightMm: { min: 25, max: 100 } };

const DIE_CUT_SIZES = [
  { widthMm: 60, heightMm: 40 },
  { widthMm: 60, heightMm: 60 },
  { widthMm: 40, heightMm: 40 },
  { widthMm: 40, heightMm: 25 },
  { widthMm: 50, heightMm: 30 },
  { widthMm: 100, heightMm: 50 },
];
const ROLL_SIZES = [
  { widthMm: 80, heightMm: null },
  { widthMm: 58, heightMm: null },
];
const ROLL_OPTIONS = { sizes: ROLL_SIZES, dpis: [203], codePages: ['cp850', 'cp860', 'windows1252', 'ascii'] };

/** The settings that each printer language supports, with die-cut presets. The first of each list is the default. */
export const LANGUAGE_OPTIONS = {
  zpl: { sizes: DIE_CUT_SIZES, dpis: [203, 300], codePages: ['utf8', 'ascii'] },
  escpos: ROLL_OPTIONS,
  tspl: { sizes: DIE_CUT_SIZES, dpis: [203, 300], codePages: ['windows1252', 'cp850', 'cp860', 'ascii'] },
  text: ROLL_OPTIONS,
};

const LANGUAGES_BY_MODEL = {
  elgin_label: 'zpl',
  zebra: 'zpl',
  argox: 'zpl',
  tsc: 'tspl',
  elgin_receipt: 'escpos',
  epson: 'escpos',
  bematech: 'escpos',
  other: 'text',
};

export const PRINTER_LANGUAGES = Object.keys(LANGUAGE_OPTIONS);
export const PRINTER_MODELS = Object.keys(LANGUAGES_BY_MODEL);
export const DEFAULT_PRINTER_PORT = 9100;

export function getLanguageDefaults(language) {
  const { sizes, dpis, codePages } = LANGUAGE_OPTIONS[language];
  return { language, ...sizes[0], dpi: dpis[0], codePage: codePages[0] };
}

export const isDieCutLanguage = (language) => LANGUAGE_OPTIONS[language].sizes === DIE_CUT_SIZES;

export function getModelDefaults(model) {
  return getLanguageDefaults(LANGUAGES_BY_MODEL[model]);
}

/** Returns the code page to try after the printer's current one. */
export function getNextCodePage({ language, codePage }) {
  const { codePages } = LANGUAGE_OPTIONS[language];
  return codePages[(codePages.indexOf(codePage) + 1) % codePages.length];
}

/** Returns the printer `preferredId` if the store still has it, else the default one, else any, else null. */
export function choosePrinter(printers, preferredId) {
  const preferredPrinter = printers.find((printer) => printer.id === preferredId);
  return preferredPrinter ?? printers.find((printer) => printer.isDefault) ?? printers[0] ?? null;
}
