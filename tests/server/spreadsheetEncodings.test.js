import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { parseSpreadsheet } from '../../server/modules/imports/spreadsheets/parseSpreadsheet.js';

const REJECTION = { status: 400, code: 'import_unsupported_encoding' };

// Each name is the only accented text of its file, which gives the rule the least to go by.
const ACCENTED_NAMES = `Feijão, Café, Açaí, Maracujá, Água, Óleo, Jiló, Limões, Pêssego, Rúcula, Jalapeño, Lívia, Luís,
  Fábio, Antônio, Ícaro, Álcool 70°, PÃO, JOÃO, MAÇÃ, MARACUJÁ, LÍQUIDO, PORÇÕES,
  AÇÚCAR, LEITE EM PÓ, SEBASTIÃO, JOSÉ, Tânia, Thaís, Cauã`.split(/,\s+/);
const NAMES_WITH_SYMBOLS = ['D’Ávila', 'Frango ½', 'Filtro nº 103', 'Nutella® 3kg', 'Müsli', 'Crème brûlée'];
// Their bytes also spell a plausible name in another code page: ALMOÃO, Hellmannís, LIMÍES, Frango Ó moda.
const AMBIGUOUS_NAMES = `ALMOÇO, Hellmann’s, LIMÕES, Frango à moda, Carne de 2ª, Oreo™, Molho – tomate,
  Molho “especial”`.split(/,\s+/);

const encodeCsv = (names, encoding) =>
  iconv.encode(['Produto;Unidade', ...names.map((name) => `${name};kg`)].join('\r'), encoding);

async function parseNames(bytes) {
  const { rows } = await parseSpreadsheet({ kind: 'products', bytes, fileName: 'file.csv' });
  return rows.map(({ name }) => name);
}

for (const encoding of ['macintosh', 'cp850']) {
  for (const name of [...ACCENTED_NAMES, 'LIMÕES', 'Frango à moda', 'Carne de 2ª']) {
    test(`${name} in ${encoding} is rejected`, () =>
      assert.rejects(parseNames(encodeCsv([name], encoding)), REJECTION));
  }
}

for (const name of [...ACCENTED_NAMES, ...NAMES_WITH_SYMBOLS]) {
  test(`${name} in Windows-1252 is read`, async () => {
    assert.deepEqual(await parseNames(encodeCsv([name], 'windows-1252')), [name]);
  });
}

for (const name of AMBIGUOUS_NAMES) {
  test(`${name} alone in Windows-1252 is rejected`, () =>
    assert.rejects(parseNames(encodeCsv([name], 'windows-1252')), REJECTION));

  test(`${name} in Windows-1252 is read beside an accent that tells the code page`, async () => {
    assert.deepEqual(await parseNames(encodeCsv([name, 'Feijão'], 'windows-1252')), [name, 'Feijão']);
  });
}

test('a name in Mac Roman whose bytes are a Portuguese accent in Windows-1252 does not admit the file', () =>
  assert.rejects(parseNames(encodeCsv(['McÁfee', 'Tânia', 'Luís'], 'macintosh')), REJECTION));

for (const encoding of ['utf-8', 'utf-16']) {
  test(`any symbol is read from ${encoding}`, async () => {
    assert.deepEqual(await parseNames(encodeCsv(['Æble‹s›'], encoding)), ['Æble‹s›']);
  });
}

test('a file that mixes UTF-8 and Windows-1252 is rejected', async () => {
  const bytes = Buffer.concat([encodeCsv(['Feijão'], 'utf-8'), iconv.encode('\rLimão;kg', 'windows-1252')]);

  await assert.rejects(parseNames(bytes), REJECTION);
});
