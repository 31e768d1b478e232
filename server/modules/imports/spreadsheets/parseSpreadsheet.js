import { extname } from 'node:path';
import { findHeader, IMPORT_COLUMNS, MAX_IMPORT_ROW_COUNT, parseTable } from '@prumo/domain/imports';
import yauzl from 'yauzl';
import { BadRequestError } from '../../../http/errors.js';
import { createRowLimitError } from './limits.js';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf'];

function isZipArchive(bytes) {
  return yauzl.fromBufferPromise(bytes).then(
    () => true,
    () => false,
  );
}

async function readTables(bytes, fileName, columns) {
  const extension = extname(fileName).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    const message = `The file is ${extension}; save it as .xlsx or .csv`;
    throw new BadRequestError('import_unsupported_format', message, { extension });
  }
  // Some Android apps share a file under a name without its extension.
  const isWorkbook = extension === '.xlsx' || (await isZipArchive(bytes));
  // Each reader's libraries take about 7 MB, so only the one in use is loaded.
  if (isWorkbook) return (await import('./readWorkbook.js')).readWorkbook(bytes);
  return [(await import('./readCsv.js')).readCsv(bytes, columns)];
}

/** Returns the only table that has the required columns, or else the first that has any. */
function chooseTable(tables, columns) {
  const candidates = tables
    .map((table) => ({ table, header: findHeader(table, columns) }))
    .filter(({ header }) => header);
  if (candidates.length === 0) {
    const names = columns.filter(({ isRequired }) => isRequired).map((column) => column.names['pt-BR']);
    throw new BadRequestError('import_header_missing', `No row has the column names ${names.join(', ')}`);
  }
  const completeCandidates = candidates.filter(({ header }) => header.missingColumns.length === 0);
  if (completeCandidates.length > 1) {
    throw new BadRequestError('import_several_sheets', `${completeCandidates.length} sheets have the required columns`);
  }
  return completeCandidates[0] ?? candidates[0];
}

/**
 * Returns the `rows` and `errors` of an import file, its `ignoredColumnNames`, and `columnTitles`: the header's text by
 * field. Throws 400 for a file that cannot be read or exceeds a limit.
 */
export async function parseSpreadsheet({ kind, bytes, fileName }) {
  const columns = IMPORT_COLUMNS[kind];
  const { table, header } = chooseTable(await readTables(Buffer.from(bytes), fileName, columns), columns);
  const rowCount = table.filter(({ rowNumber }) => rowNumber > header.rowNumber).length;
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  return {
    ...parseTable(table, header, columns),
    ignoredColumnNames: header.ignoredColumnNames,
    columnTitles: Object.fromEntries(header.knownColumns.map(({ field, title }) => [field, title])),
  };
}
