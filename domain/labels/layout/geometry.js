import { fitText } from './wrapping.js';

// A UUID with a copy number, at correction level M, is a version 3 code.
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
    const limits = { maxWidth, maxHeight: freeHeight, lineCounts: field.lineCounts };
    const { font, lines, isTruncated } = fitText(field.text, field.fonts, limits);
    const row = { type: 'text', name: field.name, style: field.style, font, height: font.height, isTruncated };
    rows.push(...lines.map((text) => ({ ...row, text })));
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
export function layOutDieCut([header, dates, footer], { width, height, margin, qrModuleSize }) {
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
    isOverflowing: bodySpacing < 0,
    elements: [
      ...positionRows(bodyRows, margin, margin + Math.floor(bodySpacing / 2), bodySpacing),
      ...positionRows(footerRows, margin, height - margin - footerHeight + footerSpacing, footerSpacing),
    ],
    qrBounds: { x: width - margin - qrSize, y: height - margin - qrSize, size: qrSize, moduleSize: qrModuleSize },
  };
}

/** A label as long as its content, with the QR code, if the printer has one, under the text. */
export function layOutRoll(sections, { width, qrModuleSize }) {
  const [header, dates, footer] = sections.map((fields) => fitFields(fields, width, Infinity));
  const rows = [...header, createRule(width), ...dates, createRule(width), ...footer];
  const textHeight = measureHeight(rows) + rows.length * ROLL_LINE_SPACING;
  const qrSize = QR_MODULE_COUNT * qrModuleSize;
  return {
    height: textHeight + qrSize,
    elements: positionRows(rows, 0, 0, ROLL_LINE_SPACING),
    qrBounds: qrSize > 0 ? { x: 0, y: textHeight, size: qrSize, moduleSize: qrModuleSize } : null,
  };
}

/** The outline, halfway into the margin, that shows on a test label whether an edge is cut off. */
export function createFrame({ width, height, margin }) {
  const inset = Math.floor(margin / 2) - RULE_THICKNESS;
  return { x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset, thickness: RULE_THICKNESS };
}
