import { finished } from 'node:stream/promises';
import { isBlankRow, MAX_EXPANDED_WORKBOOK_BYTES } from '@prumo/domain/imports';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { BadRequestError } from '../../../http/errors.js';
import { createWorkbookLimitError } from './limits.js';
import { readSheetDetails } from './readSheetDetails.js';

const FORMULA_ERROR_TEXT = '#VALUE!';

/** A worker's heap limit does not bound decompression. yauzl fails an entry that exceeds its declared size. */
async function requireExpandedSizeWithinLimit(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  let expandedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    if (expandedBytes > MAX_EXPANDED_WORKBOOK_BYTES) throw createWorkbookLimitError();
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

/** Repeats a merged cell's value in each of its rows, and gives a failed formula the text that a CSV file would have. */
function restoreCells(data, { mergedRanges, errorAddresses }) {
  const rows = data.map((cells) => [...cells]);
  for (const { rowIndex, columnIndex } of errorAddresses) {
    if (rows[rowIndex]?.[columnIndex] === null) rows[rowIndex][columnIndex] = FORMULA_ERROR_TEXT;
  }
  for (const [{ rowIndex, columnIndex }, lastAddress] of mergedRanges) {
    for (const cells of rows.slice(rowIndex + 1, lastAddress.rowIndex + 1)) {
      cells[columnIndex] = rows[rowIndex][columnIndex];
    }
  }
  return rows;
}

function convertToTable(data, details) {
  return restoreCells(data, details).flatMap((cells, index) =>
    isBlankRow(data[index]) ? [] : { rowNumber: index + 1, cells },
  );
}

/** Returns the table of each sheet of an .xlsx file. */
export async function readWorkbook(bytes) {
  try {
    await requireExpandedSizeWithinLimit(bytes);
    const sheetDetails = await readSheetDetails(bytes);
    // A tab that holds only a chart has no data.
    const worksheets = (await readExcelFile(bytes)).filter(({ data }) => data);
    return worksheets.map(({ data }, index) => convertToTable(data, sheetDetails[index]));
  } catch (error) {
    if (error instanceof BadRequestError) throw error;
    throw new BadRequestError('import_unreadable', `The file is not a readable .xlsx workbook: ${error.message}`);
  }
}
