import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { parseSpreadsheet } from '../../server/modules/imports/spreadsheets/parseSpreadsheet.js';

const COMMON_NAMES = ['Feijão', 'Café', 'Açaí', 'Pêssego', 'Maçã', 'Tânia', 'Jéssica', 'Pão francês'];
const UNUSUAL_NAMES =
  `Maracujá, Água, Jiló, Limões, Jalapeño, Frango à moda, Carne de 2ª, Álcool 70°, SEBASTIÃO, ALMOÇO,
  Hellmann’s, D´Ávila, Molho – tomate, Frango ½, Filtro nº 103, Oreo™, Nutella® 3kg, Müsli, Crème brûlée, Bœuf,
  Molho “especial”, Æbleskiver, Vale de 5€`.split(/,\s+/);

const encodeCsv = (names, encoding) =>
  iconv.encode(['Produto;Unidade', ...names.map((name) => `${name};kg`)].join('\r'), encoding);

const parseCsv = (bytes) => parseSpreadsheet({ kind: 'products', bytes, fileName: 'file.csv' });

async function listErrorCodes(bytes) {
  const { errors } = await parseCsv(bytes);
  return errors.map(({ code }) => code);
}

for (const encoding of ['macintosh', 'cp850']) {
  for (const name of COMMON_NAMES) {
    test(`${name} in ${encoding} is reported as garbled`, async () => {
      assert.deepEqual(await listErrorCodes(encodeCsv([name], encoding)), ['garbled_text']);
    });
  }

  for (const title of ['Função', 'FUNÇÃO']) {
    test(`the column title ${title} in ${encoding} is reported instead of ignored`, async () => {
      const bytes = iconv.encode(`Nome;${title};Lojas\rAna;Gerente;Centro`, encoding);

      const { errors } = await parseSpreadsheet({ kind: 'members', bytes, fileName: 'file.csv' });

      assert.deepEqual(
        errors.map(({ rowNumber, code }) => [rowNumber, code]),
        [[1, 'garbled_text']],
      );
    });
  }
}

for (const name of [...COMMON_NAMES, ...UNUSUAL_NAMES]) {
  test(`${name} in Windows-1252 is read`, async () => {
    const { rows } = await parseCsv(encodeCsv([name], 'windows-1252'));

    assert.deepEqual(
      rows.map((row) => row.name),
      [name],
    );
  });
}

test('a UTF-8 row in a Windows-1252 file is reported as garbled', async () => {
  const bytes = Buffer.concat([encodeCsv(['Feijão'], 'utf-8'), iconv.encode('\rLimão;kg', 'windows-1252')]);

  assert.deepEqual(await listErrorCodes(bytes), ['garbled_text']);
});
