import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMPORT_COLUMNS } from '@prumo/domain/imports';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { isDateFormatCode } from '../../server/modules/imports/spreadsheets/cellValues.js';
import { parseSpreadsheet } from '../../server/modules/imports/spreadsheets/parseSpreadsheet.js';
import { readWorkbook } from '../../server/modules/imports/spreadsheets/readWorkbook.js';
import { writeWorkbook } from '../../server/modules/imports/spreadsheets/writeWorkbook.js';

const TITLES = ['Produto', 'Unidade'];
const FILES = unzipSync(await writeExcelFile([TITLES]).toBuffer());
const HEADER_XML = '<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c></row>';
const buildTextXml = (text) => `<c t="str"><v>${text}</v></c>`;
const PRODUCT_XML = buildTextXml('Sal') + buildTextXml('kg');

function buildWorkbook(rowsXml, { trailerXml = '', parts } = {}) {
  const sheetXml = `<worksheet><sheetData>${rowsXml}</sheetData>${trailerXml}</worksheet>`;
  const entries = Object.entries({ 'xl/worksheets/sheet1.xml': sheetXml, ...parts });
  const files = { ...FILES, ...Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])) };
  return Buffer.from(zipSync(files, { level: 1 }));
}

const parseWorkbook = (bytes) => parseSpreadsheet({ kind: 'products', bytes, fileName: 'file.xlsx' });
const readRows = async (bytes) => (await readWorkbook(bytes, IMPORT_COLUMNS.products))[0].map(({ cells }) => cells);

const CELL_CASES = [
  ['a boolean', '<c t="b"><v>1</v></c>', true],
  ["a formula's number", '<c><f>1+1</f><v>2</v></c>', 2],
  ["a formula's text", '<c t="str"><f>B1</f><v>Sal &amp; cia</v></c>', 'Sal & cia'],
  ['an escaped character', buildTextXml('a_x000D_b_x005F_x0041_'), 'a\rb_x0041_'],
  ['an ISO date', '<c t="d"><v>2027-03-10T00:00:00Z</v></c>', new Date('2027-03-10')],
  ['a namespace prefix', '<x:c t="inlineStr"><x:is><x:t>Sal</x:t></x:is></x:c>', 'Sal'],
  [
    'rich text',
    '<c t="inlineStr"><is>\n<r><t>Sal</t></r>\n<r><t> fino</t></r><rPh><t>x</t></rPh></is></c>',
    'Sal fino',
  ],
  ['text across chunks', buildTextXml('ã&amp;'.repeat(10_000)), 'ã&'.repeat(10_000)],
];
for (const [description, cellXml, expectedValue] of CELL_CASES) {
  test(`readWorkbook reads ${description}`, async () => {
    assert.deepEqual(await readRows(buildWorkbook(`<row>${cellXml}</row>`)), [[expectedValue]]);
  });
}

test('a number in a date style is a date, and not a quantity', async () => {
  const stylesXml = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="dd/mmm"/></numFmts>
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="16"/><xf numFmtId="164"/></cellXfs></styleSheet>`;
  const rowXml = '<row><c><v>46456</v></c><c s="1"><v>46456</v></c><c s="2"><v>46456</v></c></row>';

  const rows = await readRows(buildWorkbook(rowXml, { parts: { 'xl/styles.xml': stylesXml } }));

  assert.deepEqual(rows, [[46456, new Date('2027-03-10'), new Date('2027-03-10')]]);
});

test('isDateFormatCode accepts formats of dates and times', () => {
  const formatCodes = ['dd/mm/yyyy', '[$-416]d\\-mmm;@', 'd &quot;de&quot; mmmm', '[h]:mm', 'mm:ss.00', 'yyyymmdd'];

  assert.deepEqual(formatCodes.filter(isDateFormatCode), formatCodes);
});

test('isDateFormatCode rejects formats of numbers', () => {
  const accountingCode = '_-&quot;R$&quot;\\ * #,##0.00_-;[Red]\\-#,##0.00;_-* &quot;-&quot;??_-;_-@_-';
  const formatCodes = ['General', '@', '0 &quot;d&quot;', '0\\h', '0.0 m', '[$R$-416] #,##0.00', accountingCode];

  assert.deepEqual(formatCodes.filter(isDateFormatCode), []);
});

test('a note beside the titled columns is ignored', async () => {
  const { rows } = await parseWorkbook(buildWorkbook(`${HEADER_XML}<row>${PRODUCT_XML}${buildTextXml('nota')}</row>`));

  assert.deepEqual(rows, [{ rowNumber: 2, name: 'Sal', unit: 'kg' }]);
});

test('a row of only failed formulas is blank', async () => {
  const { rows, errors } = await parseWorkbook(buildWorkbook(`${HEADER_XML}<row><c t="e"><v>#N/A</v></c></row>`));

  assert.deepEqual([rows, errors], [[], []]);
});

test('a sheet of 30,000 other rows does not count towards the row limit', async () => {
  const otherRows = Array.from({ length: 30_000 }, (_value, index) => [index]);
  const bytes = await writeExcelFile([{ data: otherRows }, { data: [TITLES, ['Sal', 'kg']] }]).toBuffer();

  assert.equal((await parseWorkbook(bytes)).rows.length, 1);
});

const buildProductRowsXml = (rowCount) => HEADER_XML + `<row>${PRODUCT_XML}</row>`.repeat(rowCount);

test('a workbook of 20,000 rows is read whole', async () => {
  assert.equal((await parseWorkbook(buildWorkbook(buildProductRowsXml(20_000)))).rows.length, 20_000);
});

const MERGES_XML = `<mergeCells>${'<mergeCell ref="A2:A9999"/>'.repeat(1000)}</mergeCells>`;
const REJECTION_CASES = [
  ['30,000 rows', [buildProductRowsXml(30_000)], 'import_too_many_rows'],
  ['40 MB of text', [`<row>${buildTextXml('a'.repeat(200_000)).repeat(200)}</row>`], 'import_too_complex'],
  ['1 MB without a tag', [' '.repeat(1_000_000)], 'import_too_complex'],
  ['deep nesting', ['<a>'.repeat(1000)], 'import_too_complex'],
  ['overlapping merged cells', [buildProductRowsXml(10_000), { trailerXml: MERGES_XML }], 'import_too_complex'],
  ['a repeated row number', ['<row r="2"/><row r="2"/>'], 'import_unreadable'],
  ['a missing shared string', ['<row><c t="s"><v>9</v></c></row>'], 'import_unreadable'],
  ['an unclosed element', ['<row>'], 'import_unreadable'],
];
for (const [description, parameters, code] of REJECTION_CASES) {
  test(`a workbook with ${description} is rejected with ${code}`, () =>
    assert.rejects(parseWorkbook(buildWorkbook(...parameters)), { status: 400, code }));
}

test('another library reads the text and numbers that writeWorkbook wrote', async () => {
  const rows = [
    ['=1+1', 2.5],
    ['<b> & "Pão" 🍞\nCentro', null],
    ['a\u000bb _x0041_', 0],
    [null, '007'],
  ];

  assert.deepEqual(await readSheet(await writeWorkbook(TITLES, [rows])), [TITLES, ...rows]);
});

test('writeWorkbook rejects when its rows fail to load', async () => {
  async function* generateRowBatches() {
    yield [['Sal', 'kg']];
    throw new Error('Query failed');
  }

  await assert.rejects(writeWorkbook(TITLES, generateRowBatches()), { message: 'Query failed' });
});
