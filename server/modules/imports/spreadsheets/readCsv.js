import {
  findHeader,
  isBlankRow,
  isPossiblyGarbled,
  MAX_IMPORT_ROW_COUNT,
  MAX_TITLE_ROW_COUNT,
} from '@prumo/domain/imports';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import Papa from 'papaparse';
import { BadRequestError } from '../../../http/errors.js';
import { createRowLimitError } from './limits.js';

// The detector confuses further code pages, such as ISO-8859-2, Mac Roman and cp850, with Windows-1252.
const ENCODINGS = ['UTF-8', 'UTF-16', 'windows-1252'];
const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_SAMPLE_LENGTH = 16_384;
const MAX_TABLE_ROW_COUNT = MAX_TITLE_ROW_COUNT + 1 + MAX_IMPORT_ROW_COUNT;
// Blank rows do not count towards the row limit, but they take time to parse.
const MAX_LINE_COUNT = 5 * MAX_IMPORT_ROW_COUNT;
// The parser holds all cells and quote errors of a row until the row ends, so a row must end in every chunk.
const CHUNK_LENGTH = 256 * 1024;

/** Returns the detector's name for the encoding of `bytes`, or null if they are not text. */
function detectEncoding(bytes) {
  // The detector reads only 200 KB, and takes a title such as "BM Grill" for the signature of a binary format.
  // In an ASCII file the index is -1, and the last byte gives an encoding that is compatible with ASCII.
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  return jschardet.detect(bytes.subarray(firstNonAsciiIndex), { detectEncodings: ENCODINGS }).encoding;
}

function createQuoteError(rowNumber) {
  return new BadRequestError('import_invalid_quotes', `Row ${rowNumber} has an unbalanced quote`, { rowNumber });
}

function createRowLengthError(rowNumber) {
  const message = `Row ${rowNumber} has more than ${CHUNK_LENGTH} characters, or an unclosed quote`;
  return new BadRequestError('import_row_too_long', message, { rowNumber });
}

/** Returns the table of `text`. Throws 400 at the first row that is malformed or beyond a limit. */
function parseRows(text, delimiter) {
  const table = [];
  let rowNumber = 0;
  let previousChunkRowNumber = 0;
  function addRow({ data: cells, errors }) {
    rowNumber += 1;
    if (rowNumber > MAX_LINE_COUNT) throw createRowLimitError();
    if (isBlankRow(cells)) return;
    if (errors.length > 0) throw createQuoteError(rowNumber);
    table.push({ rowNumber, cells, isCommaSeparated: delimiter === ',' });
    if (table.length > MAX_TABLE_ROW_COUNT) throw createRowLimitError();
  }
  function requireNewRow() {
    if (rowNumber === previousChunkRowNumber) throw createRowLengthError(rowNumber + 1);
    previousChunkRowNumber = rowNumber;
  }
  Papa.parse(text, { delimiter, newline: '\n', step: addRow, chunkSize: CHUNK_LENGTH, chunk: requireNewRow });
  return table;
}

function countKnownColumns(sample, delimiter, columns) {
  const rows = Papa.parse(sample, { delimiter, newline: '\n' }).data.filter((cells) => !isBlankRow(cells));
  const table = rows.map((cells) => ({ cells }));
  return findHeader(table, columns)?.knownColumns.length ?? 0;
}

/** Returns the delimiter that yields the most of `columns`, or null if none yields any. */
function chooseDelimiter(text, columns) {
  const sample = text.slice(0, HEADER_SAMPLE_LENGTH);
  const counts = DELIMITERS.map((delimiter) => countKnownColumns(sample, delimiter, columns));
  const maxCount = Math.max(...counts);
  return maxCount > 0 ? DELIMITERS[counts.indexOf(maxCount)] : null;
}

/** Returns the table of a CSV file, which is empty if the file is not text or names none of `columns`. */
export function readCsv(bytes, columns) {
  const encoding = detectEncoding(bytes);
  if (!encoding) return [];
  // With millions of line breaks, `replace` takes several times this memory.
  const text = iconv.decode(bytes, encoding).split('\r\n').join('\n').split('\r').join('\n');
  const delimiter = chooseDelimiter(text, columns);
  if (!delimiter) return [];
  if (encoding === 'Windows-1252' && isPossiblyGarbled(text)) {
    throw new BadRequestError('import_ambiguous_encoding', 'The encoding is ambiguous; save as CSV UTF-8 or .xlsx');
  }
  return parseRows(text, delimiter);
}
