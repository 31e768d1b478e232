import { posix } from 'node:path';
import { BadRequestError } from '../../../http/errors.js';
import { decodeText, isBuiltInDateFormat, isDateFormatCode } from './cellValues.js';
import { openWorkbook } from './openWorkbook.js';
import { readSheet } from './readSheet.js';

const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const ITEM_BYTES = 32;
const ELEMENT_BYTES = 1024;

/** Lists the attributes of each element of the part at `path`, by each of `names`. */
async function listElements({ readPart, reserveMemory }, path, names) {
  const elementsByName = Object.fromEntries(names.map((name) => [name, []]));
  const createHandler = (name) => (attributes) => {
    reserveMemory(ELEMENT_BYTES + JSON.stringify(attributes).length);
    elementsByName[name].push(structuredClone(attributes));
  };
  await readPart(path, { onOpen: Object.fromEntries(names.map((name) => [name, createHandler(name)])) });
  return elementsByName;
}

async function readSharedStrings({ readPart, reserveMemory }, path) {
  const sharedStrings = [];
  function addString(text) {
    reserveMemory(ITEM_BYTES);
    sharedStrings.push(decodeText(text));
  }
  if (path) await readPart(path, { onClose: { si: addString } });
  return sharedStrings;
}

/** A date is stored as a number, and only its cell's style tells it from a quantity. */
async function readDateStyleIndexes({ readPart, reserveMemory }, path) {
  const dateFormatIds = new Set();
  const dateStyleIndexes = new Set();
  let styleIndex = null;
  function addFormat({ numFmtId, formatCode }) {
    reserveMemory(ITEM_BYTES);
    if (isDateFormatCode(formatCode)) dateFormatIds.add(Number(numFmtId));
  }
  function addStyle({ numFmtId }) {
    if (styleIndex === null) return;
    reserveMemory(ITEM_BYTES);
    if (isBuiltInDateFormat(numFmtId) || dateFormatIds.has(Number(numFmtId))) dateStyleIndexes.add(styleIndex);
    styleIndex += 1;
  }
  const onOpen = { numFmt: addFormat, cellXfs: () => (styleIndex = 0), xf: addStyle };
  if (path) await readPart(path, { onOpen, onClose: { cellXfs: () => (styleIndex = null) } });
  return dateStyleIndexes;
}

async function readTables(bytes, columns) {
  const archive = await openWorkbook(bytes);
  const { Relationship: parts } = await listElements(archive, '/xl/_rels/workbook.xml.rels', ['Relationship']);
  const { sheet: tabs, workbookPr } = await listElements(archive, '/xl/workbook.xml', ['sheet', 'workbookPr']);
  const listParts = (type) => parts.filter(({ Type }) => Type.endsWith(`/${type}`));
  const getPath = (part) => part && posix.resolve('/xl', part.Target);
  const workbook = {
    ...archive,
    sharedStrings: await readSharedStrings(archive, getPath(listParts('sharedStrings')[0])),
    dateStyleIndexes: await readDateStyleIndexes(archive, getPath(listParts('styles')[0])),
    epochMs: ['1', 'true'].includes(workbookPr[0]?.date1904) ? EPOCH_1904_MS : EPOCH_1900_MS,
  };

  const worksheetsById = new Map(listParts('worksheet').map((part) => [part.Id, part]));
  const tables = [];
  for (const tab of tabs) {
    const worksheet = worksheetsById.get(tab[Object.keys(tab).find((name) => name.endsWith(':id'))]);
    // A tab that holds only a chart has no worksheet.
    if (worksheet) tables.push(await readSheet(workbook, getPath(worksheet), columns));
  }
  return tables;
}

/** Returns the table of each sheet of an .xlsx file, in the order of the tabs. */
export async function readWorkbook(bytes, columns) {
  try {
    return await readTables(bytes, columns);
  } catch (error) {
    if (error instanceof BadRequestError) throw error;
    throw new BadRequestError('import_unreadable', `The file is not a readable .xlsx workbook: ${error.message}`);
  }
}
