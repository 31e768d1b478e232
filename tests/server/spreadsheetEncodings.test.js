import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { parseSpreadsheet } from '../../server/modules/imports/spreadsheets/parseSpreadsheet.js';

const splitNames = (text) => text.split(/,\s+/);

const COMMON_NAMES = splitNames(
  `Feijão, Café, Açaí, Pêssego, Maçã, Tânia, Jéssica, Pão francês, Líquido, Óleo, Água, Chá, Jiló, Limões, Músculo,
  Luís, Érica, Mário, Ítalo, Eloá Costa, Antônio, Bistrô, Balneário, Jalapeño, JOÃO,
  SEBASTIÃO, FEIJÃO, CAMARÃO, CLÁUDIO, FÍGADO, RÚCULA, MUÇARELA`,
);
const AMBIGUOUS_NAMES = splitNames('Frango à moda, Carne de 2ª, 1º andar, LEITE EM PÓ, ALMOÇO, SIMÕES, LEÃO, CAFÉ');
const SYMBOLS = [...'‘’“”…–—•·°ºª½¼¾²³®™©€´«»×±§\u00a0'];
const UNUSUAL_NAMES = splitNames(
  `Álcool 70°, Hellmann’s, Nonna’s, Caixa d’água, Sant’Anna, D´Ávila, Molho – tomate, Frango ½, Filtro nº 103, Oreo™,
  Nutella® 3kg, Müsli, Crème brûlée, CRÈME BRÛLÉE, Bœuf, Mini éclair, Molho “especial”, Pudim ‘da vó’, Vale de 5€,
  Bebidas › Sucos, Outros…, Zé, GARÇOM, PÇ, Pç, MARÇO, CAFé, FEIJãO, Coca–Cola, KIT · FESTA`,
);
const NAME_WITH_SYMBOLS = 'Æbleskiver †Ž© ‹寿司›';
const LONG_ASCII_TEXT = `Produto;Unidade;Nota${`\nSal;kg;${'a'.repeat(1000)}`.repeat(300)}`;

const encodeCsv = (name, encoding) => iconv.encode(`Produto;Unidade\r${name};kg`, encoding);
const parseFile = (bytes) => parseSpreadsheet({ kind: 'products', bytes, fileName: 'file' });

async function readLastName(bytes) {
  const { rows } = await parseFile(bytes);
  return rows.at(-1)?.name;
}

async function listErrorCodes(bytes) {
  const { errors } = await parseFile(bytes);
  return errors.map(({ code }) => code);
}

const AMBIGUOUS_ERROR = { code: 'import_ambiguous_encoding' };

for (const encoding of ['macintosh', 'cp850']) {
  test(`a file in ${encoding} is rejected whichever common name is its only accent`, async () => {
    for (const name of [...COMMON_NAMES, ...AMBIGUOUS_NAMES]) {
      await assert.rejects(parseFile(encodeCsv(name, encoding)), AMBIGUOUS_ERROR, name);
    }
  });

  test(`a file in ${encoding} is rejected whichever symbol is its only character beyond ASCII`, async () => {
    const encodableSymbols = SYMBOLS.filter(
      (symbol) => iconv.decode(iconv.encode(symbol, encoding), encoding) === symbol,
    );
    for (const name of encodableSymbols.flatMap((symbol) => [
      `Kit ${symbol} festa`,
      `OUTROS${symbol}`,
      `2${symbol}kg`,
    ])) {
      await assert.rejects(parseFile(encodeCsv(name, encoding)), AMBIGUOUS_ERROR, name);
    }
  });

  test(`a file in ${encoding} is rejected although one of its symbols reads as an accent`, async () => {
    await assert.rejects(parseFile(encodeCsv('Kit · Feijão e café', encoding)), AMBIGUOUS_ERROR);
  });

  test(`a column title in ${encoding} is rejected instead of ignored`, async () => {
    const bytes = iconv.encode('Produto;Unidade;Estoque mínimo\rSal;kg;2', encoding);

    await assert.rejects(parseFile(bytes), AMBIGUOUS_ERROR);
  });

  test(`an ASCII file in ${encoding} is read`, async () => {
    assert.equal(await readLastName(encodeCsv('Sal', encoding)), 'Sal');
  });
}

test('a file in Windows-1252 is read whichever common name is its only accent', async () => {
  for (const name of COMMON_NAMES) assert.equal(await readLastName(encodeCsv(name, 'windows-1252')), name);
});

test('a file in Windows-1252 whose only accent is in the title PREÇO is read', async () => {
  assert.equal(await readLastName(iconv.encode('PRODUTO;UNIDADE;PREÇO\nSAL;KG;2', 'windows-1252')), 'SAL');
});

test('unusual names in Windows-1252 are read beside a certain accent', async () => {
  const names = ['Feijão', ...AMBIGUOUS_NAMES, ...UNUSUAL_NAMES];

  const { rows } = await parseFile(encodeCsv(names.join(';kg\r'), 'windows-1252'));

  assert.deepEqual(
    rows.map((row) => row.name),
    names,
  );
});

test('a file in Windows-1252 whose only accent can be a misread one is rejected', async () => {
  await assert.rejects(parseFile(encodeCsv('Lu’s', 'windows-1252')), AMBIGUOUS_ERROR);
});

test('no-break spaces in Windows-1252 are read as spaces', async () => {
  const bytes = iconv.encode('Produto;Unidade;Preço\nLeite\u00a0integral\u00a0;L;R$\u00a05,90', 'windows-1252');

  assert.equal(await readLastName(bytes), 'Leite integral');
});

for (const encoding of ['utf-8', 'utf-16le', 'utf-16be']) {
  test(`a name in ${encoding} can have any symbol`, async () => {
    assert.equal(await readLastName(encodeCsv(NAME_WITH_SYMBOLS, encoding)), NAME_WITH_SYMBOLS);
  });
}

for (const encoding of ['utf-16le', 'utf-16be']) {
  test(`a file in ${encoding} is read after its byte order mark`, async () => {
    const bytes = iconv.encode('Produto;Unidade\nFeijão;kg', encoding, { addBOM: true });

    assert.equal(await readLastName(bytes), 'Feijão');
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

test('a UTF-8 row in a Windows-1252 file is rejected', async () => {
  const bytes = Buffer.concat([encodeCsv('Feijão', 'utf-8'), iconv.encode('\rLimão;kg', 'windows-1252')]);

  await assert.rejects(parseFile(bytes), AMBIGUOUS_ERROR);
});

test('a UTF-8 file with one invalid byte is rejected whichever common name is its only accent', async () => {
  for (const name of [...COMMON_NAMES, ...AMBIGUOUS_NAMES]) {
    const bytes = Buffer.concat([encodeCsv(name, 'utf-8'), Buffer.from([0x96])]);

    await assert.rejects(parseFile(bytes), AMBIGUOUS_ERROR, name);
  }
});

for (const name of ['FeijÃ£o', 'AntÃ´nio', 'Ã“leo', 'Hellmannâ€™s', 'Feij\ufffdo']) {
  test(`${name}, which was damaged before it was saved as UTF-8, is reported as an invalid character`, async () => {
    assert.deepEqual(await listErrorCodes(encodeCsv(name, 'utf-8')), ['invalid_character']);
  });
}

test('a binary file is rejected with import_header_missing', async () => {
  await assert.rejects(parseFile(Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a])), {
    code: 'import_header_missing',
  });
});
