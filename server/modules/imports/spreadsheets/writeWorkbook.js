// Writes the smallest set of parts that ECMA-376 requires for one sheet with a bold, frozen header.
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import ZipStream from 'zip-stream';
import { iterateInBatches } from '../batches.js';

const COLUMN_WIDTH = 18;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS_URL = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS_URL}/spreadsheetml/2006/main`;
const RELATIONSHIPS_NAMESPACE = `${SCHEMAS_URL}/officeDocument/2006/relationships`;
const MIME_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PATHS_BY_TYPE = { worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml', sharedStrings: 'sharedStrings.xml' };

function buildRelationshipsXml(pathsByType) {
  const relationships = Object.entries(pathsByType).map(
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

const buildContentTypeXml = ([type, path]) =>
  `<Override PartName="/xl/${path}" ContentType="${MIME_TYPE_PREFIX}.${type}+xml"/>`;

const getStyleAttributes = (fontId) => `numFmtId="0" fontId="${fontId}" fillId="0" borderId="0"`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS_URL}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${[['sheet.main', 'workbook.xml'], ...Object.entries(PATHS_BY_TYPE)].map(buildContentTypeXml).join('')}</Types>`,
  '_rels/.rels': buildRelationshipsXml({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': buildRelationshipsXml(PATHS_BY_TYPE),
  'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}">
    <bookViews><workbookView/></bookViews><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">
    <fonts><font><sz val="12"/><name val="Calibri"/></font><font><b/><sz val="12"/><name val="Calibri"/></font></fonts>
    <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs><xf ${getStyleAttributes(0)}/></cellStyleXfs>
    <cellXfs><xf ${getStyleAttributes(0)} xfId="0"/><xf ${getStyleAttributes(1)} xfId="0" applyFont="1"/></cellXfs>
    <cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`,
};

/** Escapes markup. A character that XML lacks, and an underscore that starts such an escape, become `_x000B_` etc. */
function escapeText(text) {
  const getHexCode = (character) => character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return text
    .replace(/_(?=x[\da-f]{4}_)|(?![\t\n])\p{Cc}|[\ufffe\uffff]/giu, (character) => `_x${getHexCode(character)}_`)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Adds each text to `indexesByText`, the shared strings, which more apps read than inline ones. */
async function* generateSheetXml(titles, rowBatches, indexesByText) {
  let rowNumber = 0;
  function buildCellXml(value, columnIndex) {
    if (value === null) return '';
    // An export has fewer than 26 columns.
    const attributes = `r="${String.fromCharCode('A'.charCodeAt(0) + columnIndex)}${rowNumber}"`;
    if (typeof value === 'number') return `<c ${attributes}><v>${value}</v></c>`;
    if (!indexesByText.has(value)) indexesByText.set(value, indexesByText.size);
    return `<c ${attributes}${rowNumber === 1 ? ' s="1"' : ''} t="s"><v>${indexesByText.get(value)}</v></c>`;
  }
  function buildRowXml(cells) {
    rowNumber += 1;
    return `<row r="${rowNumber}">${cells.map(buildCellXml).join('')}</row>`;
  }

  yield `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}"><sheetViews><sheetView tabSelected="1" workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
    <cols><col min="1" max="1" width="${2 * COLUMN_WIDTH}" customWidth="1"/>
    <col min="2" max="${titles.length}" width="${COLUMN_WIDTH}" customWidth="1"/></cols><sheetData>`;
  yield buildRowXml(titles);
  for await (const batch of rowBatches) yield batch.map(buildRowXml).join('');
  yield '</sheetData></worksheet>';
}

async function* generateSharedStringsXml(texts) {
  yield `${DECLARATION}<sst xmlns="${MAIN_NAMESPACE}">`;
  for await (const batch of iterateInBatches(texts)) {
    yield batch.map((text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`).join('');
  }
  yield '</sst>';
}

async function writeParts(archive, titles, rowBatches) {
  const addEntry = promisify(archive.entry).bind(archive);
  const addStream = (type, chunks) =>
    addEntry(Readable.from(chunks, { objectMode: false }), { name: `xl/${PATHS_BY_TYPE[type]}` });
  for (const [name, xml] of Object.entries(FIXED_PARTS)) await addEntry(DECLARATION + xml, { name });
  const indexesByText = new Map();
  await addStream('worksheet', generateSheetXml(titles, rowBatches, indexesByText));
  await addStream('sharedStrings', generateSharedStringsXml(indexesByText.keys()));
  archive.finalize();
}

/**
 * Returns the bytes of an .xlsx file. `rowBatches` yields arrays of rows, whose cells are text, numbers or null.
 * Cells are typed, so no text is read as a formula.
 */
export async function writeWorkbook(titles, rowBatches) {
  const archive = new ZipStream();
  const [bytes] = await Promise.all([buffer(archive), writeParts(archive, titles, rowBatches)]);
  return bytes;
}
