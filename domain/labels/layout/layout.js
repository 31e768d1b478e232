import { convertToPrintable } from '../codePages.js';
import { LANGUAGES } from '../languages/index.js';
import { getLanguageDefaults } from '../printerModels.js';
import { listLabelSections } from './fields.js';
import { fitText } from './wrapping.js';

// A UUID at correction level M is a version 3 code.
const QR_MODULE_COUNT = 29;
const QR_QUIET_MODULE_COUNT = 3;
const RULE_THICKNESS = 2;
const RULE_PADDING = 2;
const RULE_HEIGHT = RULE_THICKNESS + 2 * RULE_PADDING;
const ROLL_LINE_SPACING = 6;

const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);
const measureHeight = (rows) => sumBy(rows, (row) => row.height);
const getReservedHeight = (field) => Math.max(...field.fonts.map((font) => font.height));
const createRule = (width) => ({ type: 'rule', width, height: RULE_HEIGHT });

/** Returns the text rows of `fields`. Each field gets one line; earlier fields get what is left of `maxHeight` first. */
function fitFields(fields, maxWidth, maxHeight) {
  const rows = [];
  fields.forEach((field, index) => {
    const freeHeight = maxHeight - measureHeight(rows) - sumBy(fields.slice(index + 1), getReservedHeight);
    const limits = { maxWidth, maxHeight: freeHeight, maxLineCount: field.maxLineCount };
    const { font, lines } = fitText(field.text, field.fonts, limits);
    rows.push(...lines.map((text) => ({ type: 'text', style: field.style, text, font, height: font.height })));
  });
  return rows;
}

function positionRows(rows, x, top, spacing) {
  return rows.map((row, index) => {
    const y = top + measureHeight(rows.slice(0, index)) + index * spacing;
    return row.type === 'rule' ? { ...row, x, y: y + RULE_PADDING, height: RULE_THICKNESS } : { ...row, x, y };
  });
}

/** A label of fixed height: the footer sits at the bottom, beside the QR code. */
function layOutDieCut([header, dates, footer], { width, height, margin, qrModuleSize }) {
  const contentWidth = width - 2 * margin;
  const contentHeight = height - 2 * margin;
  const qrSize = QR_MODULE_COUNT * qrModuleSize;
  const quietZone = QR_QUIET_MODULE_COUNT * qrModuleSize;
  const minFooterHeight = qrSize + quietZone - RULE_PADDING;

  const dateRows = [createRule(contentWidth), ...fitFields(dates, contentWidth, Infinity), createRule(contentWidth)];
  const reservedFooterHeight = Math.max(minFooterHeight, sumBy(footer, getReservedHeight));
  const headerRows = fitFields(header, contentWidth, contentHeight - measureHeight(dateRows) - reservedFooterHeight);
  const bodyRows = [...headerRows, ...dateRows];
  const footerRows = fitFields(footer, contentWidth - qrSize - quietZone, contentHeight - measureHeight(bodyRows));

  const footerHeight = Math.max(minFooterHeight, measureHeight(footerRows));
  const bodySpacing = Math.floor((contentHeight - footerHeight - measureHeight(bodyRows)) / bodyRows.length);
  const footerSpacing = Math.min(Math.floor((footerHeight - measureHeight(footerRows)) / footerRows.length), quietZone);
  return {
    height,
    elements: [
      ...positionRows(bodyRows, margin, margin + Math.floor(bodySpacing / 2), bodySpacing),
      ...positionRows(footerRows, margin, height - margin - footerHeight + footerSpacing, footerSpacing),
    ],
    qrBounds: { x: width - margin - qrSize, y: height - margin - qrSize, size: qrSize },
  };
}

/** A label as long as its content, with the QR code, if the printer has one, under the text. */
function layOutRoll(sections, { width, qrModuleSize }) {
  const [header, dates, footer] = sections.map((fields) => fitFields(fields, width, Infinity));
  const rows = [...header, createRule(width), ...dates, createRule(width), ...footer];
  const textHeight = measureHeight(rows) + rows.length * ROLL_LINE_SPACING;
  const qrSize = QR_MODULE_COUNT * qrModuleSize;
  return {
    height: textHeight + qrSize,
    elements: positionRows(rows, 0, 0, ROLL_LINE_SPACING),
    qrBounds: qrSize > 0 ? { x: 0, y: textHeight, size: qrSize } : null,
  };
}

/** The outline, halfway into the margin, that shows on a test label whether an edge is cut off. */
function createFrame({ width, height, margin }) {
  const inset = Math.floor(margin / 2) - RULE_THICKNESS;
  return { x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset, thickness: RULE_THICKNESS };
}

/**
 * Lays out `label` in the dots of `printer`, for the preview and for every encoder. Returns
 * `{width, height, codePage, elements, qrCode, frame}`, with the `text` and `rule` elements in reading order.
 * All text in the result is printable in `codePage`.
 */
export function buildLabelLayout(label, printer, { locale, timezone }) {
  const language = LANGUAGES[printer.language];
  const codePage = printer.codePage ?? getLanguageDefaults(printer.language).codePage;
  const media = language.getMedia(printer);
  const fonts = language.getFonts(printer);

  function sanitizeText(text, textCodePage) {
    const printableText = convertToPrintable(text, textCodePage);
    return language.removeCommands?.(printableText) ?? printableText;
  }

  function prepareField({ text, style, maxLineCount }) {
    const styledText = (style === 'expiry' && language.emphasizeText?.(text)) || text;
    return { text: sanitizeText(styledText, codePage), style, maxLineCount, fonts: fonts[style] };
  }

  const sections = listLabelSections(label, { locale, timezone }).map((fields) => fields.map(prepareField));
  const isRoll = media.height === null;
  const { height, elements, qrBounds } = (isRoll ? layOutRoll : layOutDieCut)(sections, media);
  return {
    width: media.width,
    height,
    codePage,
    elements,
    qrCode: qrBounds && { ...qrBounds, moduleSize: media.qrModuleSize, data: sanitizeText(label.id, 'ascii') },
    frame: label.isTest && !isRoll ? createFrame(media) : null,
  };
}
