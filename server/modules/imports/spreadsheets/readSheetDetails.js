// read-excel-file returns merged cells and failed formulas as blank cells, and a blank `Loja` means every store.
import { posix } from 'node:path';
import { Parser } from 'saxen';
import { createComplexityError } from './limits.js';

// The parser reads an unfinished text again with each chunk. A spreadsheet's cell has at most 50,000 characters.
const MAX_TEXT_LENGTH = 1024 * 1024;
const LETTER_COUNT = 26;
const LETTER_CODE_OFFSET = 'A'.charCodeAt(0) - 1;

/** Parses an address such as `AB12` into zero-based indexes. */
function parseAddress(address) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * LETTER_COUNT + letter.charCodeAt(0) - LETTER_CODE_OFFSET;
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

function parseRange(range) {
  const [firstAddress, lastAddress = firstAddress] = range.split(':').map(parseAddress);
  return [firstAddress, lastAddress];
}

/** Calls `handlers[name](attributes)` for each element of the XML in `stream`. Names lose their namespace prefix. */
async function visitElements(stream, handlers) {
  const parser = new Parser();
  let textLength = 0;
  parser.on('openTag', (qualifiedName, getAttributes) => {
    textLength = 0;
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (Object.hasOwn(handlers, name)) handlers[name](getAttributes());
  });
  for await (const chunk of stream.setEncoding('utf8')) {
    textLength += chunk.length;
    if (textLength > MAX_TEXT_LENGTH) throw createComplexityError(`A cell exceeds ${MAX_TEXT_LENGTH} characters`);
    parser.write(chunk);
  }
  parser.end();
}

/** Throws 400 if the XML in `stream` has a text that is too long for a cell. */
export const requireReadableTexts = (stream) => visitElements(stream, {});

async function listWorksheetPaths(openEntry) {
  const pathsById = new Map();
  await visitElements(await openEntry('/xl/_rels/workbook.xml.rels'), {
    Relationship: ({ Id, Type, Target }) =>
      Type.endsWith('/worksheet') && pathsById.set(Id, posix.resolve('/xl', Target)),
  });
  const ids = [];
  await visitElements(await openEntry('/xl/workbook.xml'), {
    sheet: (attributes) => ids.push(attributes[Object.keys(attributes).find((name) => name.endsWith(':id'))]),
  });
  return ids.flatMap((id) => pathsById.get(id) ?? []);
}

async function readDetails(sheetStream) {
  const mergedRanges = [];
  const errorAddresses = [];
  let cellAddress;
  let rowCount = 0;
  let filledRowCount = 0;
  let columnCount = 0;
  function extendRange() {
    const { rowIndex, columnIndex } = parseAddress(cellAddress);
    if (rowIndex >= rowCount) filledRowCount += 1;
    rowCount = Math.max(rowCount, rowIndex + 1);
    columnCount = Math.max(columnCount, columnIndex + 1);
  }
  await visitElements(sheetStream, {
    mergeCell: ({ ref }) => mergedRanges.push(parseRange(ref)),
    c({ t: type, r: address }) {
      cellAddress = address;
      if (type === 'e') errorAddresses.push(parseAddress(address));
    },
    v: extendRange,
    is: extendRange,
  });
  return { mergedRanges, errorAddresses, filledRowCount, cellCount: rowCount * columnCount };
}

/**
 * Lists each worksheet's `mergedRanges`, failed formulas' `errorAddresses`, `filledRowCount` and `cellCount` from A1 to
 * the last value, in the order of the tabs. `openEntry(path)` returns a stream of an entry of the workbook's archive.
 */
export async function readSheetDetails(openEntry) {
  const sheetDetails = [];
  for (const path of await listWorksheetPaths(openEntry)) sheetDetails.push(await readDetails(await openEntry(path)));
  return sheetDetails;
}
