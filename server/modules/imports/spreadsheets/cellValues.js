// Converts what a workbook stores for a cell (ECMA-376 part 1, 18.3.1.4) into a cell of a table.
import { DAY_MS } from '@prumo/domain/time';
import { decode } from 'saxen';

const BUILT_IN_DATE_FORMAT_PATTERN = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8]|7[1-9]|8[01])$/;
// Quoted text, escaped and padding characters, and a colour or locale in brackets, but not elapsed time such as [h].
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi;
const DATE_FIELD_PATTERN = /\b[dmyhs]+\b/i;
// Without the fraction of a second, a date has no digit placeholder, which `0 m` has.
const DIGIT_PLACEHOLDER_PATTERN = /(?<!s\]?[.,]0*)[0#?]/i;
const MAX_FORMAT_LENGTH = 255;

export const isBuiltInDateFormat = (formatId) => BUILT_IN_DATE_FORMAT_PATTERN.test(formatId);

export function isDateFormatCode(formatCode = '') {
  const sections = decode(formatCode).slice(0, MAX_FORMAT_LENGTH).replace(FORMAT_LITERAL_PATTERN, ' ').split(';');
  return sections.some((section) => DATE_FIELD_PATTERN.test(section) && !DIGIT_PLACEHOLDER_PATTERN.test(section));
}

/** Decodes escapes such as `_x000D_`. The copy keeps V8 from retaining the chunk of XML that `text` is a slice of. */
export function decodeText(text) {
  return structuredClone(text.replace(/_x([\da-f]{4})_/gi, (_match, hex) => String.fromCharCode(parseInt(hex, 16))));
}

/** Returns the value of a cell with the attributes `t` and `s` and the content `text`, or undefined if invalid. */
export function parseCellValue({ sharedStrings, dateStyleIndexes, epochMs }, { t: type = 'n', s: style = 0 }, text) {
  if (type === 's') return sharedStrings[Number(text)];
  if (type === 'str' || type === 'inlineStr') return decodeText(text);
  if (type === 'b') return text === '1';
  if (type === 'd') return Number.isNaN(Date.parse(text)) ? undefined : new Date(text);

  const number = Number(text);
  if (type !== 'n' || Number.isNaN(number)) return undefined;
  return dateStyleIndexes.has(Number(style)) ? new Date(epochMs + Math.round(number * DAY_MS)) : number;
}
