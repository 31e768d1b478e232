import Papa from 'papaparse';

// Matches text that a spreadsheet would evaluate. A plain negative number is not a formula.
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)(\s*[=+\-@]|[\t\r])/;

const formatCell = (cell) => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell);

/** Returns `rows`, each an array of strings, numbers and nulls, as CSV text for Excel with Brazilian settings. */
export default function buildCsv(rows) {
  const formattedRows = rows.map((row) => row.map(formatCell));
  const csvText = Papa.unparse(formattedRows, { delimiter: ';', newline: '\r\n', escapeFormulae: FORMULA_PATTERN });
  return Papa.BYTE_ORDER_MARK + csvText;
}
