import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { parseSpreadsheet } from '../../server/modules/imports/spreadsheets/parseSpreadsheet.js';
import { writeWorkbook } from '../../server/modules/imports/spreadsheets/writeWorkbook.js';

const TITLES = ['Produto', 'Unidade'];
const PRODUCT = ['Sal', 'kg'];

const parseWorkbook = (bytes) => parseSpreadsheet({ kind: 'products', bytes, fileName: 'file.xlsx' });
const parseSheet = async (sheet) => parseWorkbook(await writeExcelFile(sheet).toBuffer());

async function parseSheetWithRowsXml(sheet, rowsXml) {
  const path = 'xl/worksheets/sheet1.xml';
  const files = unzipSync(await writeExcelFile(sheet).toBuffer());
  const sheetXml = strFromU8(files[path]).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return parseWorkbook(Buffer.from(zipSync({ ...files, [path]: strToU8(sheetXml) })));
}

test('a date is not read as a quantity', async () => {
  const dateCell = { value: new Date('2027-03-10'), format: 'dd/mmm' };

  const { errors } = await parseSheet([
    [...TITLES, 'Estoque ideal'],
    [...PRODUCT, dateCell],
  ]);

  assert.deepEqual(
    errors.map(({ field, details }) => [field, details.value]),
    [['targetStock', '2027-03-10']],
  );
});

test('a note beside the titled columns is ignored', async () => {
  const { rows } = await parseSheet([TITLES, [...PRODUCT, 'nota']]);

  assert.deepEqual(rows, [{ rowNumber: 2, name: 'Sal', unit: 'kg' }]);
});

test('unknown columns after the known ones are listed', async () => {
  const { ignoredColumnNames } = await parseSheet([['Lista'], [...TITLES, 'Código'], [...PRODUCT, 7]]);

  assert.deepEqual(ignoredColumnNames, ['Código']);
});

test('a row of only failed formulas is blank', async () => {
  const { rows, errors } = await parseSheetWithRowsXml([TITLES], '<row r="2"><c r="A2" t="e"><v>#N/A</v></c></row>');

  assert.deepEqual([rows, errors], [[], []]);
});

test("a formatted blank cell in a sheet's last column does not count towards the limits", async () => {
  const { rows } = await parseSheetWithRowsXml([TITLES, PRODUCT], '<row r="20000"><c r="XFD20000" s="0"/></row>');

  assert.equal(rows.length, 1);
});

test('a sheet of 30,000 other rows does not count towards the row limit', async () => {
  const otherRows = Array.from({ length: 30_000 }, (_value, index) => [index]);
  const bytes = await writeExcelFile([{ data: otherRows }, { data: [TITLES, PRODUCT] }]).toBuffer();

  assert.equal((await parseWorkbook(bytes)).rows.length, 1);
});

const buildProductSheet = (rowCount) => [TITLES, ...Array(rowCount).fill(PRODUCT)];

test('a workbook of 20,000 rows is read whole', async () => {
  assert.equal((await parseSheet(buildProductSheet(20_000))).rows.length, 20_000);
});

test('a workbook of 30,000 rows is rejected with import_too_many_rows', () =>
  assert.rejects(parseSheet(buildProductSheet(30_000)), { status: 400, code: 'import_too_many_rows' }));

const DAMAGED_ROWS_XML = {
  'a repeated row number': '<row r="2"/><row r="2"/>',
  'a missing shared string': '<row r="2"><c r="A2" t="s"><v>9</v></c></row>',
  'an unclosed element': '<row r="2">',
};
for (const [description, rowsXml] of Object.entries(DAMAGED_ROWS_XML)) {
  test(`a workbook with ${description} is rejected with import_unreadable`, () =>
    assert.rejects(parseSheetWithRowsXml([TITLES], rowsXml), { status: 400, code: 'import_unreadable' }));
}

test('another library reads the text and numbers that writeWorkbook wrote', async () => {
  const rows = [
    ['=1+1', 2.5],
    ['<b> & "Pão" 🍞\nCentro', null],
    ['a\u000bb _x0041_', 0],
    ['_x0041\u000bb', 1],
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
