import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { parseSpreadsheet } from '../../server/modules/imports/spreadsheets/parseSpreadsheet.js';

const splitNames = (text) => text.split(/,\s+/);

const COMMON_NAMES = splitNames(
  `Feijão, Café, Açaí, Pêssego, Maçã, Tânia, Jéssica, Pão francês, Líquido, Óleo, Água, Chá, Jiló, Limões, Músculo,
  Luís, Mário, Ítalo, Eloá Costa, Antônio, Bistrô, Balneário, Jalapeño, Frango à moda, Carne de 2ª, 1º andar, JOÃO,
  SEBASTIÃO, FEIJÃO, CAMARÃO, SIMÕES, CLÁUDIO, FÍGADO, RÚCULA, LEITE EM PÓ, ALMOÇO, FRANGO À MODA`,
);
const UNUSUAL_NAMES = splitNames(
  `Álcool 70°, Hellmann’s, Nonna’s, Caixa d’água, Sant’Anna, D´Ávila, Molho – tomate, Frango ½, Filtro nº 103, Oreo™,
  Nutella® 3kg, Müsli, Crème brûlée, CRÈME BRÛLÉE, Bœuf, Mini éclair, Molho “especial”, Pudim ‘da vó’, Vale de 5€,
  Bebidas › Sucos, Outros…, Zé, GARÇOM, PÇ, Pç`,
);
const NAME_WITH_SYMBOLS = 'Æbleskiver †Ž© ‹寿司›';
const LONG_ASCII_TEXT = `Produto;Unidade;Nota${`\nSal;kg;${'a'.repeat(1000)}`.repeat(300)}`;

const encodeCsv = (name, encoding) => iconv.encode(`Produto;Unidade\r${name};kg`, encoding);
const parseFile = (bytes, kind = 'products') => parseSpreadsheet({ kind, bytes, fileName: 'file' });

async function readLastName(bytes) {
  const { rows } = await parseFile(bytes);
  return rows.at(-1)?.name;
}

async function listErrorCodes(...parameters) {
  const { errors } = await parseFile(...parameters);
  return errors.map(({ code }) => code);
}

for (const encoding of ['macintosh', 'cp850']) {
  for (const name of COMMON_NAMES) {
    test(`${name} in ${encoding} is reported as garbled`, async () => {
      assert.deepEqual(await listErrorCodes(encodeCsv(name, encoding)), ['garbled_text']);
    });
  }

  for (const title of ['Estoque mínimo', 'Preço', 'PREÇO']) {
    test(`the column title ${title} in ${encoding} is reported instead of ignored`, async () => {
      const bytes = iconv.encode(`Produto;Unidade;${title}\rSal;kg;2`, encoding);

      assert.deepEqual(await listErrorCodes(bytes), ['garbled_text']);
    });
  }

  test(`a role in ${encoding} is reported as garbled instead of unknown`, async () => {
    const bytes = iconv.encode('Nome;Role\rAna;Funcionária', encoding);

    assert.deepEqual(await listErrorCodes(bytes, 'members'), ['garbled_text']);
  });

  test(`an ASCII file in ${encoding} is read`, async () => {
    assert.equal(await readLastName(encodeCsv('Sal', encoding)), 'Sal');
  });
}

for (const name of [...COMMON_NAMES, ...UNUSUAL_NAMES]) {
  test(`${name} in Windows-1252 is read`, async () => {
    assert.equal(await readLastName(encodeCsv(name, 'windows-1252')), name);
  });
}

test('no-break spaces in Windows-1252 are read as spaces', async () => {
  const bytes = iconv.encode('Produto;Unidade;Preço\nLeite\u00a0integral\u00a0;L;R$\u00a05,90', 'windows-1252');

  assert.equal(await readLastName(bytes), 'Leite integral');
});

for (const encoding of ['utf-8', 'utf-16']) {
  test(`a name in ${encoding} can have any symbol`, async () => {
    assert.equal(await readLastName(encodeCsv(NAME_WITH_SYMBOLS, encoding)), NAME_WITH_SYMBOLS);
  });
}

test('a name in a workbook can have any symbol', async () => {
  const sheet = [
    ['Produto', 'Unidade'],
    [NAME_WITH_SYMBOLS, 'kg'],
  ];

  assert.equal(await readLastName(await writeExcelFile(sheet).toBuffer()), NAME_WITH_SYMBOLS);
});

test('an unknown column title in UTF-8 can have any symbol', async () => {
  assert.deepEqual(await listErrorCodes(Buffer.from('Produto;Unidade;Nota †\nSal;kg')), []);
});

for (const encoding of ['utf-8', 'windows-1252']) {
  test(`a first accent after 300 KB in ${encoding} is read`, async () => {
    assert.equal(await readLastName(iconv.encode(`${LONG_ASCII_TEXT}\nFeijão;kg`, encoding)), 'Feijão');
  });

  test(`an only accent at the end of a file in ${encoding} is read`, async () => {
    assert.equal(await readLastName(iconv.encode('Unidade;Produto\nkg;Café', encoding)), 'Café');
  });

  test(`a title in ${encoding} that starts like a bitmap file is read as text`, async () => {
    assert.equal(await readLastName(iconv.encode('BM Grill\nProduto;Unidade\nFeijão;kg', encoding)), 'Feijão');
  });
}

test('a UTF-8 row in a Windows-1252 file is reported as garbled', async () => {
  const bytes = Buffer.concat([encodeCsv('Feijão', 'utf-8'), iconv.encode('\rLimão;kg', 'windows-1252')]);

  assert.deepEqual(await listErrorCodes(bytes), ['garbled_text']);
});

for (const name of ['FeijÃ£o', 'Feij\ufffdo']) {
  test(`${name}, which was damaged before it was saved as UTF-8, is reported as an invalid character`, async () => {
    assert.deepEqual(await listErrorCodes(encodeCsv(name, 'utf-8')), ['invalid_character']);
  });
}

test('a binary file is rejected with import_header_missing', async () => {
  await assert.rejects(parseFile(Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a])), {
    code: 'import_header_missing',
  });
});
