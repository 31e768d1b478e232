// read-excel-file returns merged cells and failed formulas as blank cells, and a blank `Loja` means every store.
import { posix } from 'node:path';
import { text } from 'node:stream/consumers';
import { Parser } from 'saxen';
import yauzl from 'yauzl';

const LETTER_COUNT = 26;

/** Parses an address such as `AB12` into zero-based indexes. */
function parseAddress(address) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  const getLetterNumber = (letter) => letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  const columnNumber = [...letters].reduce((number, letter) => number * LETTER_COUNT + getLetterNumber(letter), 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

function parseRange(range) {
  const [firstAddress, lastAddress = firstAddress] = range.split(':').map(parseAddress);
  return [firstAddress, lastAddress];
}

/** Calls `handlers[name](attributes)` for each element of `xml`. Names lose their namespace prefix. */
function visitElements(xml, handlers) {
  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (Object.hasOwn(handlers, name)) handlers[name](getAttributes());
  });
  parser.parse(xml);
}

async function readXmlByPath(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const xmlByPath = new Map();
  for await (const entry of archive.eachEntry()) {
    if (/\.(xml|rels)$/.test(entry.fileName)) {
      xmlByPath.set(`/${entry.fileName}`, await text(await archive.openReadStreamPromise(entry)));
    }
  }
  return xmlByPath;
}

function listWorksheetPaths(xmlByPath) {
  const pathsById = new Map();
  visitElements(xmlByPath.get('/xl/_rels/workbook.xml.rels'), {
    Relationship: ({ Id, Type, Target }) =>
      Type.endsWith('/worksheet') && pathsById.set(Id, posix.resolve('/xl', Target)),
  });
  const ids = [];
  visitElements(xmlByPath.get('/xl/workbook.xml'), {
    sheet: (attributes) => ids.push(attributes[Object.keys(attributes).find((name) => name.endsWith(':id'))]),
  });
  return ids.flatMap((id) => pathsById.get(id) ?? []);
}

function parseDetails(sheetXml) {
  const mergedRanges = [];
  const errorAddresses = [];
  visitElements(sheetXml, {
    mergeCell: ({ ref }) => mergedRanges.push(parseRange(ref)),
    c: ({ t: type, r: address }) => type === 'e' && errorAddresses.push(parseAddress(address)),
  });
  return { mergedRanges, errorAddresses };
}

/** Lists the `mergedRanges` and the failed formulas' `errorAddresses` of each worksheet, in the order of the tabs. */
export async function readSheetDetails(bytes) {
  const xmlByPath = await readXmlByPath(bytes);
  return listWorksheetPaths(xmlByPath).map((path) => parseDetails(xmlByPath.get(path)));
}
