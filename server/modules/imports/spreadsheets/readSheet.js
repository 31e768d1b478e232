import { findHeader, isBlankRow, MAX_IMPORT_ROW_COUNT, MAX_TITLE_ROW_COUNT } from '@prumo/domain/imports';
import { parseCellValue } from './cellValues.js';

// What a CSV file would have. A blank cell would not do, because a blank `Loja` means every store.
const FORMULA_ERROR_TEXT = '#VALUE!';
const MAX_TABLE_ROW_COUNT = MAX_TITLE_ROW_COUNT + 1 + MAX_IMPORT_ROW_COUNT;
const LETTER_COUNT = 26;
const CELL_BYTES = 16;
const ROW_BYTES = 128;

/** Parses an address such as `AB12`. */
function parseAddress(address) {
  const [, letters, digits] = /^([A-Z]{1,3})(\d+)$/.exec(address);
  let columnNumber = 0;
  for (const letter of letters)
    columnNumber = columnNumber * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  return { rowNumber: Number(digits), columnIndex: columnNumber - 1 };
}

/** Collects the cells of a sheet, row by row, and reserves memory for the range that they span. */
function createGrid({ reserveMemory }) {
  const cellsByRowNumber = new Map();
  let rowCount = 0;
  let columnCount = 0;
  return {
    getCells: (rowNumber) => cellsByRowNumber.get(rowNumber) ?? [],
    setCell(rowNumber, columnIndex, value) {
      const previousCellCount = rowCount * columnCount;
      rowCount = rowNumber;
      columnCount = Math.max(columnCount, columnIndex + 1);
      reserveMemory((rowCount * columnCount - previousCellCount) * CELL_BYTES);
      if (!cellsByRowNumber.has(rowNumber)) {
        reserveMemory(ROW_BYTES);
        cellsByRowNumber.set(rowNumber, Array(columnCount));
      }
      cellsByRowNumber.get(rowNumber)[columnIndex] = value;
    },
    /** Repeats the value of a merged `range`, such as `A2:B4`, in each of its rows. */
    fillRange(range) {
      const [first, last = first] = range.split(':').map(parseAddress);
      const value = cellsByRowNumber.get(first.rowNumber)?.[first.columnIndex];
      if (first.columnIndex >= columnCount) return;
      for (let rowNumber = first.rowNumber + 1; rowNumber <= Math.min(last.rowNumber, rowCount); rowNumber += 1) {
        reserveMemory(CELL_BYTES);
        if (cellsByRowNumber.has(rowNumber)) cellsByRowNumber.get(rowNumber)[first.columnIndex] = value;
      }
    },
    /** Gives all rows one length, so that a note beside the titled columns is not an extra cell. */
    padRows: () => cellsByRowNumber.forEach((cells) => (cells.length = columnCount)),
  };
}

/** Returns the table of the sheet at `path`. It ends early if it names none of `columns`, or exceeds the row limit. */
export async function readSheet(workbook, path, columns) {
  const grid = createGrid(workbook);
  const table = [];
  let rowNumber = 0;
  let columnIndex, cellAttributes, hasValue, header;

  function startRow({ r: number = rowNumber + 1 }) {
    if (!(Number(number) > rowNumber)) throw new Error(`Row ${number} follows row ${rowNumber}`);
    [rowNumber, columnIndex, hasValue] = [Number(number), -1, false];
  }
  function startCell(attributes) {
    columnIndex = attributes.r ? parseAddress(attributes.r).columnIndex : columnIndex + 1;
    cellAttributes = attributes;
  }
  function addValue(text) {
    if (cellAttributes.t === 'e') return grid.setCell(rowNumber, columnIndex, FORMULA_ERROR_TEXT);
    const value = text && parseCellValue(workbook, cellAttributes, text);
    if (value === '') return;
    if (value === undefined) throw new Error(`Cell ${columnIndex + 1} of row ${rowNumber} has an invalid value`);
    grid.setCell(rowNumber, columnIndex, value);
    hasValue ||= !isBlankRow([value]);
  }
  const endRow = () => hasValue && table.push({ rowNumber, cells: grid.getCells(rowNumber) });
  const lacksHeader = () => table.length > MAX_TITLE_ROW_COUNT && !(header ??= findHeader(table, columns));

  await workbook.readPart(path, {
    onOpen: { row: startRow, c: startCell, mergeCell: ({ ref }) => grid.fillRange(ref) },
    onClose: { row: endRow, c: addValue },
    isDone: () => table.length > MAX_TABLE_ROW_COUNT || lacksHeader(),
  });
  grid.padRows();
  return table;
}
