import { finished } from 'node:stream/promises';
import { isBlankRow, MAX_EXPANDED_WORKBOOK_BYTES } from '@prumo/domain/imports';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { BadRequestError } from '../../../http/errors.js';
import { createWorkbookLimitError } from './limits.js';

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

function convertToTable({ data }) {
  return data.flatMap((cells, index) => (isBlankRow(cells) ? [] : { rowNumber: index + 1, cells }));
}

/** Returns the table of each sheet of an .xlsx file. */
export async function readWorkbook(bytes) {
  try {
    await requireExpandedSizeWithinLimit(bytes);
    return (await readExcelFile(bytes)).map(convertToTable);
  } catch (error) {
    if (error instanceof BadRequestError) throw error;
    throw new BadRequestError('import_unreadable', `The file is not a readable .xlsx workbook: ${error.message}`);
  }
}
