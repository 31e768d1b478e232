import { formatTable, IMPORT_COLUMNS, listMemberRows, listProductRows } from '@prumo/domain/imports';
import writeExcelFile from 'write-excel-file/node';

const ROW_LISTERS = { products: listProductRows, members: listMemberRows };
const COLUMN_WIDTH = 18;

/** Returns the bytes of an .xlsx export of `records`. Its cells are typed, so no text is read as a formula. */
export function writeWorkbook({ kind, records, locale }) {
  const [titles, ...rows] = formatTable(ROW_LISTERS[kind](records, locale), IMPORT_COLUMNS[kind], locale);
  const header = titles.map((value) => ({ value, fontWeight: 'bold' }));
  const columns = titles.map((_title, index) => ({ width: index === 0 ? 2 * COLUMN_WIDTH : COLUMN_WIDTH }));
  return writeExcelFile([header, ...rows], { columns, stickyRowsCount: 1 }).toBuffer();
}
