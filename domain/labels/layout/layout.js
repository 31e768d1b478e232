import { convertToPrintable } from '../codePages.js';
import { LANGUAGES } from '../languages/index.js';
import { getLanguageDefaults } from '../printerModels.js';
import { formatLabelQrCode } from '../qrCodes.js';
import { listLabelSections } from './fields.js';
import { createFrame, layOutDieCut, layOutRoll } from './geometry.js';

// How a die-cut label makes room for the product's name, whose end can hold an allergen. The first that fits is used.
const VARIANTS = [
  { compactStyles: [], omittedNames: [] },
  { compactStyles: ['footer', 'body'], omittedNames: [] },
  { compactStyles: ['footer', 'body', 'expiry', 'title'], omittedNames: [] },
  { compactStyles: ['footer', 'body', 'expiry', 'title'], omittedNames: ['storeName'] },
];
const DATE_FIELD_NAMES = ['preparedAt', 'expiresAt', 'manufacturerExpiryDate'];

const listNameRows = ({ elements }) => elements.filter((element) => element.name === 'productName');
const isNameTruncated = (layout) => listNameRows(layout).some((row) => row.isTruncated);
const countNameCharacters = (layout) => listNameRows(layout).reduce((total, row) => total + row.text.length, 0);

function isUsable({ elements, isOverflowing }) {
  return !isOverflowing && !elements.some((element) => element.isTruncated && DATE_FIELD_NAMES.includes(element.name));
}

/** Returns the first usable layout with the whole name, else the one with most of it. The QR code shrinks last. */
function chooseDieCutLayout(media, prepareSections) {
  const variants = media.qrModuleSizes.flatMap((qrModuleSize) =>
    VARIANTS.map((variant) => ({ ...variant, qrModuleSize })),
  );
  let bestLayout = null;
  for (const { qrModuleSize, ...variant } of variants) {
    const layout = layOutDieCut(prepareSections(variant), { ...media, qrModuleSize });
    if (!isUsable(layout)) continue;
    if (!isNameTruncated(layout)) return layout;
    if (!bestLayout || countNameCharacters(layout) > countNameCharacters(bestLayout)) bestLayout = layout;
  }
  return bestLayout;
}

/**
 * Lays out one copy of `label` in the dots of `printer`, for the preview and for every encoder. Returns
 * `{width, height, codePage, elements, qrCode, frame, isNameTruncated}`, with the `text` and `rule` elements in reading
 * order. All text in the result is printable in `codePage`.
 */
export function buildLabelLayout(label, printer, { locale, timezone, copyNumber = 1 }) {
  const language = LANGUAGES[printer.language];
  const codePage = printer.codePage ?? getLanguageDefaults(printer.language).codePage;
  const media = language.getMedia(printer);
  const regularFonts = language.getFonts(printer);
  const compactFonts = language.getCompactFonts?.(printer);

  function sanitizeText(text, textCodePage) {
    const printableText = convertToPrintable(text, textCodePage);
    return language.removeCommands?.(printableText) ?? printableText;
  }

  function prepareSections({ compactStyles, omittedNames }) {
    function prepareField({ text, style, ...field }) {
      const styledText = (style === 'expiry' && language.emphasizeText?.(text)) || text;
      const fonts = (compactStyles.includes(style) ? compactFonts : regularFonts)[style];
      return { ...field, text: sanitizeText(styledText, codePage), style, fonts };
    }
    const isExpiryInline = compactStyles.includes('expiry');
    return listLabelSections(label, { locale, timezone, copyNumber, isExpiryInline }).map((fields) =>
      fields.filter((field) => !omittedNames.includes(field.name)).map(prepareField),
    );
  }

  const isRoll = media.height === null;
  const layout = isRoll ? layOutRoll(prepareSections(VARIANTS[0]), media) : chooseDieCutLayout(media, prepareSections);
  const qrData = sanitizeText(formatLabelQrCode(label, copyNumber), 'ascii');
  return {
    width: media.width,
    height: layout.height,
    codePage,
    elements: layout.elements,
    qrCode: layout.qrBounds && { ...layout.qrBounds, data: qrData },
    frame: label.isTest && !isRoll ? createFrame(media) : null,
    isNameTruncated: isNameTruncated(layout),
  };
}
