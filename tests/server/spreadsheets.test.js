import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { parseSpreadsheet } from '../../server/modules/imports/spreadsheets/parseSpreadsheet.js';

const CLEAN_TEXT = 'Produto;Unidade;Validade;Estoque mínimo;Preço\nFeijão;kg;3 dias;2,5;1234,56';
const EXPECTED_ROW = { name: 'Feijão', unit: 'kg', shelfLifeMinutes: 4320, minStock: 2.5, priceCents: 123456 };
const TITLES = ['Produto', 'Unidade', 'Validade', 'Estoque mínimo', 'Preço'];
const SHEET = [TITLES, ['Feijão', 'kg', '3 dias', 2.5, 1234.5600000000002]];

const buildInput = (content, fileName = 'file') => ({ kind: 'products', bytes: Buffer.from(content), fileName });
const parseContent = (...parameters) => parseSpreadsheet(buildInput(...parameters));
const buildWorkbook = (...sheets) => writeExcelFile(sheets.map((data) => ({ data }))).toBuffer();

async function buildEditedWorkbook(sheet, editXml, path = 'xl/worksheets/sheet1.xml') {
  const files = unzipSync(await buildWorkbook(sheet));
  return zipSync({ ...files, [path]: strToU8(editXml(strFromU8(files[path]))) }, { level: 1 });
}

const VARIANTS = {
  'Windows-1252': iconv.encode(CLEAN_TEXT, 'windows-1252'),
  'UTF-8 with a BOM and CRLF': `\ufeff${CLEAN_TEXT.replace('\n', '\r\n')}\r\n`,
  'UTF-16 with tabs': iconv.encode(CLEAN_TEXT.replaceAll(';', '\t'), 'utf-16'),
  'decomposed accents': CLEAN_TEXT.normalize('NFD'),
  'commas and English titles': 'Product,Unit,Shelf life,Minimum stock,Price\nFeijão,kg,72 hours,2.5,"1,234.56"',
  'title rows and blank rows': `sep=;\nLista, de 2027\n;;;\n${CLEAN_TEXT.replace('\n', '\n\n')}\n;;;`,
  'other case, spaces and order': ' PRECO ;estoque  minimo;produto;UNIDADE;validade\nR$ 1.234,56; 2,5 ; Feijão ;kg;3D',
  'a dash for a blank cell': `${CLEAN_TEXT.replace('\n', ';Congelado\n')};-`,
  'a trailing semicolon': `${CLEAN_TEXT};`,
  'a repeated header': `${CLEAN_TEXT}\n${TITLES.join(';')}`,
  'numeric cells': await buildWorkbook(SHEET),
  'a chart tab before the data': await buildEditedWorkbook(
    SHEET,
    (xml) => xml.replace('<sheets>', '<sheets><sheet name="Gráfico" sheetId="9" r:id="chart"/>'),
    'xl/workbook.xml',
  ),
  'a sheet of notes before the data': await buildWorkbook([['Leia antes']], SHEET),
};
for (const [description, content] of Object.entries(VARIANTS)) {
  test(`a file with ${description} gives the clean row`, async () => {
    const { rows, errors } = await parseContent(content);

    assert.deepEqual([rows.map(({ rowNumber, ...row }) => row), errors], [[EXPECTED_ROW], []]);
  });
}

test('a numeric cell of 1.125 is not ambiguous', async () => {
  const { rows } = await parseContent(await buildWorkbook([TITLES, ['Sal', 'kg', null, 1.125]]));

  assert.equal(rows[0].minStock, 1.125);
});

for (const [number, expectedCode] of [
  [1e-7, 'too_many_decimals'],
  [1e21, 'out_of_range'],
]) {
  test(`a numeric cell of ${number} gives ${expectedCode}`, async () => {
    const { errors } = await parseContent(await buildWorkbook([TITLES, ['Sal', 'kg', null, number]]));

    assert.equal(errors[0].code, expectedCode);
  });
}

test('row numbers count title rows and blank rows', async () => {
  const { rows } = await parseContent(await buildWorkbook([[null], ['Lista'], TITLES, [null], SHEET[1]]));

  assert.equal(rows[0].rowNumber, 5);
});

test('an accent after 200 KB of plain text is decoded', async () => {
  const { rows } = await parseContent(`Produto;Unidade;Nota\nSal;kg;${'a'.repeat(300_000)}\nFeijão;kg`);

  assert.equal(rows[1].name, 'Feijão');
});

test('quoted cells stay whole throughout a 1 MB file', async () => {
  const names = Array.from({ length: 2000 }, (_, index) => `Sal; tipo ${index}`);
  const lines = names.map((name) => `"${name}";"kg";"${'nota\n'.repeat(100)}"\n`);

  const { rows } = await parseContent(`Produto;Unidade;Nota\n${lines.join('')}`);

  assert.deepEqual(
    rows.map(({ name }) => name),
    names,
  );
});

test('a cell that is merged over several rows applies to each of them', async () => {
  const sheet = [
    [null, 'Loja', 'Produto', 'Unidade'],
    [null, { value: 'Centro', rowSpan: 2 }, 'Sal', 'kg'],
    [null, null, 'Alho', 'kg'],
    [null, null, 'Arroz', 'kg'],
  ];

  const { rows } = await parseContent(await buildWorkbook([['Leia antes']], sheet));

  assert.deepEqual(
    rows.map(({ storeName }) => storeName),
    ['Centro', 'Centro', undefined],
  );
});

test("a workbook's failed formula is an error instead of a blank cell", async () => {
  const errorCellXml = '<c r="C2" t="e"><f>NA()</f><v>#N/A</v></c>';
  const bytes = await buildEditedWorkbook(SHEET, (xml) => xml.replace(/<c r="C2".*?<\/c>/, errorCellXml));

  const { errors } = await parseContent(bytes);

  assert.deepEqual(
    errors.map(({ rowNumber, field, code }) => [rowNumber, field, code]),
    [[2, 'shelfLifeMinutes', 'formula_error']],
  );
});

test('an apostrophe before an ordinary name is part of the name', async () => {
  assert.equal((await parseContent("Produto;Unidade\n'Nduja;kg")).rows[0].name, "'Nduja");
});

test('unknown columns are listed', async () => {
  assert.deepEqual((await parseContent('Código;Produto;Unidade\n7;Sal;kg')).ignoredColumnNames, ['Código']);
});

const ROW_ERROR_CASES = [
  ['Produto;Unidade;Validade\nArroz;kg;3', 'shelf_life_without_unit'],
  ['Produto;Unidade;Validade\nArroz;kg;10/03/2027', 'invalid_shelf_life'],
  ['Produto;Unidade;Validade\nArroz;kg;3 m', 'invalid_shelf_life'],
  ['Produto;Unidade;Estoque ideal\nSal;kg;1.250', 'ambiguous_number'],
  ['Produto;Unidade;Estoque ideal\nSal;kg;-1', 'out_of_range'],
  ['Produto;Unidade;Estoque ideal\nSal;kg;1.20E+02', 'scientific_notation'],
  ['Produto;Unidade;Preço\nSal;kg;5,90E+00', 'scientific_notation'],
  ['Produto;Unidade\nSal;', 'required'],
  ['Produto;Unidade;Fornecedor\nSal;kg;#N/D', 'formula_error'],
  ['Produto;Unidade\nSal;um nome de unidade comprido', 'too_long'],
  ['Produto,Unidade,Preço\nSal,kg,5,90', 'extra_comma'],
  ['Produto,Unidade,Preço,Embalagem\nSal,kg,5,90,', 'extra_comma'],
  ['Produto;Unidade\nSal;grosso;kg', 'extra_cells'],
  ['Produto;Grupo\nSal;Secos', 'missing_column'],
  ['Produto;Unidade;Preço;Preço\nSal;kg;1;2', 'duplicate_column'],
];
for (const [text, expectedCode] of ROW_ERROR_CASES) {
  test(`${JSON.stringify(text)} gives ${expectedCode}`, async () => {
    const { errors } = await parseContent(text);

    assert.deepEqual(
      errors.map(({ code }) => code),
      [expectedCode],
    );
  });
}

const REJECTION_CASES = [
  ['an .xls file', buildInput('binary', 'Produtos.XLS'), 'import_unsupported_format'],
  ['a truncated workbook', buildInput((await buildWorkbook(SHEET)).subarray(0, 500), 'a.xlsx'), 'import_unreadable'],
  ['an empty file', buildInput(''), 'import_header_missing'],
  ['two sheets of products', buildInput(await buildWorkbook(SHEET, SHEET)), 'import_several_sheets'],
  ['an unclosed quote', buildInput('Produto;Unidade\n"Sal;kg\nAlho;kg'), 'import_invalid_quotes'],
  ['a row of a million cells', buildInput(`Produto;Unidade\nSal${';'.repeat(1_000_000)}`), 'import_row_too_long'],
  ['a row of 16,385 cells', buildInput(`Produto;Unidade\nSal;kg${';'.repeat(16_383)}`), 'import_row_too_long'],
  ['a row of misplaced quotes', buildInput(`Produto;Unidade\n${'"a\n'.repeat(300_000)}`), 'import_row_too_long'],
  ['20,001 rows', buildInput(`Produto;Unidade${'\nSal;kg'.repeat(20_001)}`), 'import_too_many_rows'],
];
for (const [description, input, code] of REJECTION_CASES) {
  test(`${description} is rejected with ${code}`, () => assert.rejects(parseSpreadsheet(input), { status: 400, code }));
}
