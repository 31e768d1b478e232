import { buffer } from 'node:stream/consumers';
// Held at 1.0, because 1.3 requires Node 24.
import { writeXlsxStream } from 'hucre/xlsx';

const COLUMN_WIDTH = 18;

/** A workbook reads `_x0041_` as `A`, and hucre does not escape text of that form. */
const escapeCell = (cell) => (typeof cell === 'string' ? cell.replace(/_(?=x[\da-f]{4})/gi, '_x005F_') : cell);

async function* generateRows(rowBatches) {
  for await (const batch of rowBatches) yield* batch.map((cells) => cells.map(escapeCell));
}

/**
 * Returns the bytes of an .xlsx file. `rowBatches` yields arrays of rows, whose cells are text, numbers or null.
 * Cells are typed, so no text is read as a formula.
 */
export function writeWorkbook(titles, rowBatches) {
  const columns = titles.map((header, index) => ({ header, width: index === 0 ? 2 * COLUMN_WIDTH : COLUMN_WIDTH }));
  return buffer(writeXlsxStream(generateRows(rowBatches), { name: 'Sheet1', columns, freezePane: { rows: 1 } }));
}
