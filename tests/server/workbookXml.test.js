import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildWorkbookFromXml, formatTextCell, repeatXml } from '../../dev/demo/workbooks.js';
import { parseSpreadsheet } from '../../server/modules/imports/spreadsheets/parseSpreadsheet.js';

const formatRow = (rowNumber, texts) =>
  `<row>${texts.map((text, index) => formatTextCell(`${'ABC'[index]}${rowNumber}`, text)).join('')}</row>`;
const HEADER_XML = formatRow(1, ['Produto', 'Unidade', 'Loja']);
const formatProductRow = (nameCellXml) => `<row r="2">${nameCellXml}${formatTextCell('B2', 'kg')}</row>`;
const SHARED_NAME_XML = formatProductRow('<c r="A2" t="s"><v>1</v></c>');

const parseBytes = (bytes) => parseSpreadsheet({ kind: 'products', bytes, fileName: 'file.xlsx' });
const parseParts = ({ rowsXml = '', ...parts }) =>
  parseBytes(buildWorkbookFromXml({ rowsXml: HEADER_XML + rowsXml, ...parts }));
const formatStrings = (nameXml) => `<si><t>Outro</t></si><si>${nameXml}</si>`;

const NAME_CASES = {
  'a rich shared string': {
    rowsXml: SHARED_NAME_XML,
    stringsXml: formatStrings('<r><rPr><b/></rPr><t>Pão </t></r><r><t>&amp; sal</t></r><rPh><t>x</t></rPh>'),
  },
  'an escaped line break': { rowsXml: SHARED_NAME_XML, stringsXml: formatStrings('<t>Pão_x000D_&amp; sal</t>') },
  'a formula with a shared string': {
    rowsXml: formatProductRow('<c t="s" r="A2"><f>Z1</f><v>1</v></c>'),
    stringsXml: formatStrings('<t>Pão &amp; sal</t>'),
  },
  'a rich inline string': {
    rowsXml: formatProductRow('<c r="A2" t="inlineStr"><is><r><t>Pão </t></r><r><t>&amp; sal</t></r></is></c>'),
  },
  'namespace prefixes': {
    rowsXml: SHARED_NAME_XML,
    stringsXml: formatStrings('<t>Pão &amp; sal</t>'),
    editXml: (xml) => xml.replace(/<\/?/g, '$&x:'),
  },
  'indentation and single quotes': {
    rowsXml: SHARED_NAME_XML,
    stringsXml: formatStrings('<t>Pão &amp; sal</t>'),
    editXml: (xml) => xml.replaceAll('><', '>\n  <').replaceAll('"', "'"),
  },
};
for (const [description, parts] of Object.entries(NAME_CASES)) {
  test(`a workbook with ${description} gives the name`, async () => {
    assert.deepEqual((await parseParts(parts)).rows, [{ rowNumber: 2, name: 'Pão & sal', unit: 'kg' }]);
  });
}

test('a cell that is merged over 3,000 rows applies to each of them', async () => {
  const { rows } = await parseParts({
    rowsXml: formatRow(2, ['Sal', 'kg', 'Centro']) + repeatXml(3000, (index) => formatRow(index + 3, ['Sal', 'kg'])),
    mergesXml: '<mergeCell ref="C2:C3001"/>',
  });

  assert.deepEqual(
    rows.map(({ storeName }) => storeName),
    [...Array(3000).fill('Centro'), undefined],
  );
});

test('a header of two rows takes the titles that are merged over both', async () => {
  const { columnTitles } = await parseParts({
    rowsXml: `<row>${formatTextCell('D2', 'Congelado')}</row>`,
    mergesXml: '<mergeCell ref="A1:A2"/><mergeCell ref="B1:B2"/><mergeCell ref="C1:C2"/>',
  });

  assert.deepEqual(Object.values(columnTitles), ['Produto', 'Unidade', 'Loja', 'Congelado']);
});

test('a date counts from 1904 in a workbook that says so', async () => {
  const { rows } = await parseParts({
    rowsXml: formatProductRow('<c r="A2" s="1"><v>1</v></c>'),
    stylesXml:
      '<numFmts><numFmt numFmtId="164" formatCode="dd&quot; de &quot;mmmm"/></numFmts>' +
      '<cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="164"/></cellXfs>',
    editXml: (xml) => xml.replace('<sheets>', '<workbookPr date1904="1"/><sheets>'),
  });

  assert.equal(rows[0].name, '1904-01-02');
});

test('a sheet that ends after a row is rejected with import_unreadable', () =>
  assert.rejects(parseParts({ editXml: (xml) => xml.split('</sheetData>')[0] }), { code: 'import_unreadable' }));

const formatRows = (count, columnName, text) =>
  repeatXml(count, (index) => `<row>${formatTextCell(`${columnName}${index + 2}`, text)}</row>`);

const COMPLEXITY_CASES = [
  ['51 MB of XML', /expands/, () => ({ rowsXml: ' '.repeat(51 * 1024 * 1024) })],
  ['a cell of 2 MB', /cell exceeds/, () => ({ rowsXml: formatRows(1, 'A', 'a'.repeat(2e6)) })],
  ['a shared string of 2 MB', /cell exceeds/, () => ({ stringsXml: formatStrings(`<t>${'a'.repeat(2e6)}</t>`) })],
  ['a range of 16 million cells', /span/, () => ({ rowsXml: formatRows(1000, 'XFD', 'a') })],
];
for (const [description, message, buildParts] of COMPLEXITY_CASES) {
  test(`a workbook with ${description} is rejected with import_too_complex`, () =>
    assert.rejects(parseParts(buildParts()), { code: 'import_too_complex', message }));
}

test('a workbook of over 200,000 rows is rejected before its cells are read', () => {
  const rowsXml = repeatXml(200_001, (index) => `<row><c r="A${index + 2}" t="s"><v>9</v></c></row>`);

  return assert.rejects(parseParts({ rowsXml }), { code: 'import_too_many_rows' });
});

test("a workbook that exhausts the worker's heap is rejected, and the next one is read", async () => {
  const stylesXml = `<cellXfs>${'<xf numFmtId="4"/>'.repeat(2.7e6)}</cellXfs>`;

  await assert.rejects(parseParts({ stylesXml }), { code: 'import_too_complex' });
  assert.equal((await parseParts({ rowsXml: formatRow(2, ['Sal', 'kg']) })).rows.length, 1);
});
