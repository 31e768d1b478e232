import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import {
  findHeader,
  isBlankRow,
  isPossiblyGarbled,
  MAX_IMPORT_ROW_COUNT,
  MAX_TABLE_ROW_COUNT,
} from '@prumo/domain/imports';
import Encoding from 'encoding-japanese';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { BadRequestError } from '../../../http/errors.js';
import { createRowLimitError } from './limits.js';

// iconv-lite's encodings by the detector's names. The detector returns the first in which the whole file is valid, and
// any bytes are valid as its UNICODE. Statistical detectors take 70 MB, or up to seconds per file.
const ENCODINGS = { UTF8: 'utf-8', UTF16LE: 'utf-16le', UTF16BE: 'utf-16be', UNICODE: 'windows-1252' };
const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_SAMPLE_LENGTH = 16_384;
// Blank rows do not count towards the row limit, but they take time to parse.
const MAX_LINE_COUNT = 5 * MAX_IMPORT_ROW_COUNT;
// The parser holds all cells and quote errors of a row until the row ends.
const MAX_ROW_LENGTH = 512 * 1024;
// A spreadsheet has at most this many columns. The main thread reads every cell of a row.
const MAX_ROW_CELL_COUNT = 16_384;
// 8,192 characters and the rest of their last line, because the parser reads an unfinished row again with each chunk.
const CHUNK_PATTERN = /.{1,8192}[^\r\n]*\r?\n?/gs;

function createQuoteError(rowNumber) {
  return new BadRequestError('import_invalid_quotes', `Row ${rowNumber} has an unbalanced quote`, { rowNumber });
}

function createRowLengthError(rowNumber) {
  const message = `Row ${rowNumber} exceeds ${MAX_ROW_LENGTH} characters or ${MAX_ROW_CELL_COUNT} cells, or has an unclosed quote`;
  return new BadRequestError('import_row_too_long', message, { rowNumber });
}

const normalizeLineBreaks = (text) => text.replace(/\r\n?/g, '\n');

/** Returns the table of `text`. Throws 400 at the first row that is malformed or beyond a limit. */
async function parseRows(text, delimiter) {
  const table = [];
  let rowNumber = 0;
  let rowLength = 0;
  function addRow({ data: cells, errors }) {
    rowNumber += 1;
    rowLength = 0;
    if (rowNumber > MAX_LINE_COUNT) throw createRowLimitError();
    if (cells.length > MAX_ROW_CELL_COUNT) throw createRowLengthError(rowNumber);
    if (isBlankRow(cells)) return;
    if (errors.length > 0) throw createQuoteError(rowNumber);
    table.push({ rowNumber, cells, isCommaSeparated: delimiter === ',' });
    if (table.length > MAX_TABLE_ROW_COUNT) throw createRowLimitError();
  }
  async function* generateChunks() {
    for (const [chunk] of text.matchAll(CHUNK_PATTERN)) {
      // Lets other requests run.
      await setImmediate();
      rowLength += chunk.length;
      if (rowLength > MAX_ROW_LENGTH) throw createRowLengthError(rowNumber + 1);
      yield normalizeLineBreaks(chunk);
    }
  }
  const chunks = Readable.from(generateChunks());
  await new Promise((resolve, reject) => {
    Papa.parse(chunks, { delimiter, newline: '\n', step: addRow, complete: resolve, error: reject });
  }).finally(() => chunks.destroy());
  return table;
}

function countKnownColumns(sample, delimiter, columns) {
  const rows = Papa.parse(sample, { delimiter, newline: '\n' }).data.filter((cells) => !isBlankRow(cells));
  const table = rows.map((cells) => ({ cells }));
  return findHeader(table, columns)?.knownColumns.length ?? 0;
}

/** Returns the delimiter that yields the most of `columns`, or null if none yields any. */
function chooseDelimiter(text, columns) {
  const sample = normalizeLineBreaks(text.slice(0, HEADER_SAMPLE_LENGTH));
  const counts = DELIMITERS.map((delimiter) => countKnownColumns(sample, delimiter, columns));
  const maxCount = Math.max(...counts);
  return maxCount > 0 ? DELIMITERS[counts.indexOf(maxCount)] : null;
}

/** Returns the table of a CSV file, which is empty if the file names none of `columns`. */
export async function readCsv(bytes, columns) {
  if (bytes.length === 0) return [];
  const encoding = ENCODINGS[Encoding.detect(bytes, Object.keys(ENCODINGS))];
  const text = iconv.decode(bytes, encoding);
  const delimiter = chooseDelimiter(text, columns);
  if (!delimiter) return [];
  // Lets other requests run between the passes over the whole text.
  await setImmediate();
  if (encoding === 'windows-1252' && isPossiblyGarbled(text)) {
    throw new BadRequestError('import_ambiguous_encoding', 'The encoding is ambiguous; save as CSV UTF-8 or .xlsx');
  }
  return parseRows(text, delimiter);
}
