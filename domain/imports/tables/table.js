// A table is a list of `{rowNumber, cells, isCommaSeparated?}` without its blank rows.
// A cell is text, a number, a Date, a boolean or null.
import { normalizeText } from '../../input/index.js';
import { createRowError } from '../rowErrors.js';
import { MAX_TITLE_ROW_COUNT } from './limits.js';

const MAX_COLUMN_COUNT = 1000;
const MAX_QUOTED_LENGTH = 60;
const MAX_IGNORED_COLUMN_COUNT = 50;

// A spreadsheet's accounting format shows no amount as `R$ -`.
const BLANK_PATTERN = /^(R\$\s*)?[-–—]?$/;
// A failed formula's result in English or Portuguese, such as #N/A, #N/D, #REF! or #NOME?.
const FORMULA_ERROR_PATTERN = /^#(N\/[AD]|[\p{Lu}/0]+[!?])$/u;

/** A name can look like a blank cell or a failed formula. An apostrophe before it, as in `'-`, makes it plain text. */
function needsApostrophe(text) {
  const bareText = text.replace(/^'+/, '');
  return bareText !== '' && (BLANK_PATTERN.test(bareText) || FORMULA_ERROR_PATTERN.test(bareText));
}

const escapeText = (text) => (needsApostrophe(text) ? `'${text}` : text);
const unescapeText = (text) => (text.startsWith("'") && needsApostrophe(text) ? text.slice(1) : text);

// Constructed on first use, because the app also loads this module, and the constructor is slow on Hermes.
let numberFormat;

/** 15 digits drop the binary residue, and the decimal comma makes 1.250 unambiguous. The text has no exponent. */
function formatNumber(number) {
  numberFormat ??= new Intl.NumberFormat('pt-BR', { maximumSignificantDigits: 15, useGrouping: false });
  return numberFormat.format(number);
}

function getCellText(cell) {
  if (typeof cell === 'number') return formatNumber(cell);
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  const text = String(cell ?? '')
    .replace(/[\u200b\ufeff]/g, '')
    .trim();
  return BLANK_PATTERN.test(text) ? '' : text;
}

const truncateText = (text) => (text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
const getHeaderKey = (text) => normalizeText(text).replace(/[^a-z0-9]/g, '');

export const isBlankRow = (cells) => cells.every((cell) => getCellText(cell) === '');

/**
 * Returns the first row that names the most of `columns`, or null if none names any. The result's `knownColumns` have
 * the `index` and the `title` that they have in the file.
 */
export function findHeader(table, columns) {
  const columnsByKey = new Map(
    columns.flatMap((column) =>
      [...Object.values(column.names), ...(column.aliases ?? [])].map((name) => [getHeaderKey(name), column]),
    ),
  );
  function readHeader({ rowNumber, cells }) {
    const titledColumns = cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell, index) => {
      const title = truncateText(getCellText(cell));
      return title ? { ...columnsByKey.get(getHeaderKey(title)), index, title } : [];
    });
    const knownColumns = titledColumns.filter(({ field }) => field);
    const isMissing = (column) => column.isRequired && !knownColumns.some(({ field }) => field === column.field);
    return {
      rowNumber,
      cellCount: cells.length,
      knownColumns,
      missingColumns: columns.filter(isMissing),
      ignoredColumnNames: titledColumns
        .flatMap(({ field, title }) => (field ? [] : title))
        .slice(0, MAX_IGNORED_COLUMN_COUNT),
    };
  }

  const headers = table.slice(0, MAX_TITLE_ROW_COUNT + 1).map(readHeader);
  const [header] = headers.sort((left, right) => right.knownColumns.length - left.knownColumns.length);
  return header?.knownColumns.length > 0 ? header : null;
}

function listHeaderErrors(header, columns) {
  const isRepeated = (column) => header.knownColumns.filter(({ field }) => field === column.field).length > 1;
  return [
    ...header.missingColumns.map(({ field }) => createRowError(header, field, 'missing_column')),
    ...columns.filter(isRepeated).map(({ field }) => createRowError(header, field, 'duplicate_column')),
  ];
}

function parseCell({ type, isRequired }, text) {
  if (!text) return { invalidReason: isRequired && 'required' };
  return FORMULA_ERROR_PATTERN.test(text) ? { invalidReason: 'formula_error' } : type.parseText(unescapeText(text));
}

function parseRow({ rowNumber, cells, isCommaSeparated }, header) {
  const row = { rowNumber };
  // An unquoted separator inside a value shifts the cells after it into other columns. Values often have commas, so
  // in a comma-separated row even a blank extra cell is an error.
  if (isCommaSeparated && cells.length > header.cellCount) {
    return { row, errors: [createRowError(row, null, 'extra_comma')] };
  }
  if (!isBlankRow(cells.slice(header.cellCount))) return { row, errors: [createRowError(row, null, 'extra_cells')] };

  const errors = [];
  for (const column of header.knownColumns) {
    const { field, index } = column;
    const text = getCellText(cells[index]);
    const { value, invalidReason } = parseCell(column, text);
    if (invalidReason) errors.push(createRowError(row, field, invalidReason, { value: truncateText(text) }));
    else if (text) row[field] = value;
  }
  return { row, errors };
}

/** Parses what follows `header` into `errors` and the valid `rows`: `rowNumber` and a field per cell that is not blank. */
export function parseTable(table, header, columns) {
  const headerErrors = listHeaderErrors(header, columns);
  if (headerErrors.length > 0) return { rows: [], errors: headerErrors };

  const repeatsHeader = (cells) => header.knownColumns.every(({ index, title }) => getCellText(cells[index]) === title);
  const results = table
    .filter(({ rowNumber, cells }) => rowNumber > header.rowNumber && !repeatsHeader(cells))
    .map((tableRow) => parseRow(tableRow, header));
  return {
    rows: results.filter(({ errors }) => errors.length === 0).map(({ row }) => row),
    errors: results.flatMap(({ errors }) => errors),
  };
}

/** Returns the header and the cells of `rows`, which have the fields that `parseTable` gives. */
export function formatTable(rows, columns, locale) {
  function formatCell({ field, type }, row) {
    const value = row[field] ?? null;
    const cell = value !== null && type.formatValue ? type.formatValue(value, locale) : value;
    return typeof cell === 'string' ? escapeText(cell) : cell;
  }
  return [
    columns.map(({ names }) => names[locale]),
    ...rows.map((row) => columns.map((column) => formatCell(column, row))),
  ];
}
