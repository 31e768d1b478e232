import { finished } from 'node:stream/promises';
import {
  findHeader,
  isBlankRow,
  MAX_EXPANDED_WORKBOOK_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_TABLE_ROW_COUNT,
} from '@prumo/domain/imports/tables';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { BadRequestError } from '../../../http/errors.js';
import { createComplexityError, createRowLimitError } from './limits.js';
import { readSheetDetails, requireReadableTexts } from './readSheetDetails.js';

const FORMULA_ERROR_TEXT = '#VALUE!';
// Spreadsheet programs store the text of cells here, and not in the sheets.
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
// read-excel-file also allocates a sheet's blank cells, at 8 bytes or more. This many would fill the worker's heap.
const MAX_CELL_COUNT = 10_000_000;
// Leaves room for sheets that are not imported, and for formulas that give blank text.
const MAX_FILLED_ROW_COUNT = 10 * MAX_IMPORT_ROW_COUNT;

/**
 * Returns `openEntry(path)`, or throws 400 if the archive expands beyond the limit, because a worker's heap limit does
 * not bound decompression. yauzl fails an entry that exceeds its declared size.
 */
async function openArchive(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entriesByPath = new Map();
  let expandedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    if (expandedBytes > MAX_EXPANDED_WORKBOOK_BYTES) {
      throw createComplexityError(`The workbook expands beyond ${MAX_EXPANDED_WORKBOOK_BYTES} bytes`);
    }
    const stream = await archive.openReadStreamPromise(entry);
    if (entry.fileName === SHARED_STRINGS_PATH) await requireReadableTexts(stream);
    else await finished(stream.resume());
    entriesByPath.set(`/${entry.fileName}`, entry);
  }
  return (path) => archive.openReadStreamPromise(entriesByPath.get(path));
}

/** Throws 400 before read-excel-file loads the whole workbook. */
function requireReadableSize(sheetDetails) {
  const sumField = (fieldName) => sheetDetails.reduce((sum, details) => sum + details[fieldName], 0);
  if (sumField('filledRowCount') > MAX_FILLED_ROW_COUNT) throw createRowLimitError();
  if (sumField('cellCount') > MAX_CELL_COUNT) {
    throw createComplexityError(`The sheets span more than ${MAX_CELL_COUNT} cells`);
  }
}

/** Repeats a merged cell's value in each of its rows, and gives a failed formula the text that a CSV file would have. */
function restoreCells(rows, { mergedRanges, errorAddresses }) {
  for (const { rowIndex, columnIndex } of errorAddresses) {
    if (rows[rowIndex]?.[columnIndex] === null) rows[rowIndex][columnIndex] = FORMULA_ERROR_TEXT;
  }
  for (const [{ rowIndex, columnIndex }, lastAddress] of mergedRanges) {
    for (const cells of rows.slice(rowIndex + 1, lastAddress.rowIndex + 1)) {
      cells[columnIndex] = rows[rowIndex][columnIndex];
    }
  }
}

/** Returns only what an import reads, because the main thread blocks while it receives the table. */
function convertToTable(rows, details, columns) {
  // A row that has only merged cells and failed formulas stays blank.
  const table = rows.flatMap((cells, index) => (isBlankRow(cells) ? [] : { rowNumber: index + 1, cells }));
  restoreCells(rows, details);
  const header = findHeader(table, columns);
  if (!header) return [];
  for (const { rowNumber, cells } of table) {
    if (rowNumber > header.rowNumber) cells.length = header.knownColumns.at(-1).index + 1;
  }
  return table.slice(0, MAX_TABLE_ROW_COUNT + 1);
}

/** Returns the table of each sheet of an .xlsx file, which is empty if the sheet names none of `columns`. */
export async function readWorkbook(bytes, columns) {
  try {
    const sheetDetails = await readSheetDetails(await openArchive(bytes));
    requireReadableSize(sheetDetails);
    // A tab that holds only a chart has no data.
    const worksheets = (await readExcelFile(bytes)).filter(({ data }) => data);
    return worksheets.map(({ data }, index) => convertToTable(data, sheetDetails[index], columns));
  } catch (error) {
    if (error instanceof BadRequestError) throw error;
    throw new BadRequestError('import_unreadable', `The file is not a readable .xlsx workbook: ${error.message}`);
  }
}
