import { extname } from 'node:path';
import { findHeader, IMPORT_COLUMNS, MAX_IMPORT_ROW_COUNT, parseTable } from '@prumo/domain/imports';
import pLimit from 'p-limit';
import yauzl from 'yauzl';
import { BadRequestError } from '../../../http/errors.js';
import { iterateInBatches } from '../batches.js';
import { MAX_LISTED_COUNT } from '../report.js';
import { createRowLimitError } from './limits.js';
import { readCsv } from './readCsv.js';
import { readWorkbookInWorker } from './readWorkbookInWorker.js';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf'];

// One file's tables are in memory at a time.
const limitConcurrency = pLimit(1);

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
  return isWorkbook ? readWorkbookInWorker(bytes, columns) : [await readCsv(bytes, columns)];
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

/** Returns `column` with a type that parses each text once. Most columns repeat a few values. */
function memoizeColumn(column) {
  const resultsByText = new Map();
  function parseText(text) {
    if (!resultsByText.has(text)) resultsByText.set(text, column.type.parseText(text));
    return resultsByText.get(text);
  }
  return { ...column, type: { parseText } };
}

/** Does what `parseTable` does, but lets other requests run, and only counts the errors that no report lists. */
async function parseTableInBatches(table, header, columns) {
  // Without rows, the result has the header's errors.
  const result = { ...parseTable([], header, columns), omittedErrorCount: 0 };
  if (result.errors.length > 0) return result;
  const memoizedHeader = { ...header, knownColumns: header.knownColumns.map(memoizeColumn) };
  for await (const batch of iterateInBatches(table)) {
    const { rows, errors } = parseTable(batch, memoizedHeader, columns);
    result.rows.push(...rows);
    if (result.errors.length < MAX_LISTED_COUNT) result.errors.push(...errors);
    else result.omittedErrorCount += errors.length;
  }
  return result;
}

async function parseFile({ kind, bytes, fileName }) {
  const columns = IMPORT_COLUMNS[kind];
  const { table, header } = chooseTable(await readTables(bytes, fileName, columns), columns);
  const rowCount = table.filter(({ rowNumber }) => rowNumber > header.rowNumber).length;
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  return {
    ...(await parseTableInBatches(table, header, columns)),
    ignoredColumnNames: header.ignoredColumnNames,
    columnTitles: Object.fromEntries(header.knownColumns.map(({ field, title }) => [field, title])),
  };
}

/**
 * Returns the `rows`, `errors`, `omittedErrorCount` and `ignoredColumnNames` of `{kind, bytes, fileName}`, and
 * `columnTitles`: the header's text by field. Throws 400 for a file that cannot be read or exceeds a limit.
 */
export const parseSpreadsheet = (file) => limitConcurrency(parseFile, file);
