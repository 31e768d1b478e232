import { isUtf8 } from 'node:buffer';
import { findHeader, isBlankRow, MAX_IMPORT_ROW_COUNT } from '@prumo/domain/imports';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import Papa from 'papaparse';
import { BadRequestError } from '../../../http/errors.js';
import { createRowLimitError } from './limits.js';

// Without this list, the detector takes some Portuguese text for ISO-8859-2.
const ENCODINGS = ['UTF-8', 'UTF-16', 'windows-1252'];
const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_SAMPLE_LENGTH = 16_384;
// Blank rows do not count towards the row limit, but they take time to parse.
const MAX_LINE_COUNT = 5 * MAX_IMPORT_ROW_COUNT;

function decodeText(bytes) {
  // The detector reads only the start of a file, and the first accent can come later.
  const encoding = isUtf8(bytes) ? 'UTF-8' : jschardet.detect(bytes, { detectEncodings: ENCODINGS }).encoding;
  return iconv.decode(bytes, encoding ?? 'windows-1252');
}

function parseRows(text, delimiter) {
  const table = [];
  let rowNumber = 0;
  function addRow({ data: cells, errors }) {
    rowNumber += 1;
    if (!isBlankRow(cells)) table.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
    if (rowNumber > MAX_LINE_COUNT) throw createRowLimitError();
  }
  // Fast mode would split all of the text before the first row.
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step: addRow });
  return table;
}

/** Returns the delimiter that yields the most of `columns`, or null if none yields any. */
function chooseDelimiter(text, columns) {
  const sample = text.slice(0, HEADER_SAMPLE_LENGTH);
  const counts = DELIMITERS.map(
    (delimiter) => findHeader(parseRows(sample, delimiter), columns)?.knownColumns.length ?? 0,
  );
  const maxCount = Math.max(...counts);
  return maxCount > 0 ? DELIMITERS[counts.indexOf(maxCount)] : null;
}

/** Returns the table of a CSV file, which is empty if the file names none of `columns`. */
export function readCsv(bytes, columns) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text, columns);
  const table = delimiter ? parseRows(text, delimiter) : [];

  const { rowNumber } = table.find((row) => row.hasQuoteError) ?? {};
  if (rowNumber) {
    throw new BadRequestError('import_invalid_quotes', `Row ${rowNumber} has an unbalanced quote`, { rowNumber });
  }
  return table;
}
