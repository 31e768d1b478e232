import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeLabelJob, encodeStatusQuery, LANGUAGE_OPTIONS, PRINTER_LANGUAGES } from '@prumo/domain/labels';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { convertToPrintable, encodeText } from '../../domain/labels/codePages.js';
import {
  buildFullLabel,
  encodeLabel,
  LABEL,
  listPrinters,
  parseEscPos,
  PRINT_OPTIONS,
  TEXT_FIELD_NAMES,
} from '../support/labels.js';

const ACCENTED_LABEL = { ...LABEL, productName: 'Feijão Açaí 4 °C' };

for (const [language, { codePages }] of Object.entries(LANGUAGE_OPTIONS)) {
  for (const codePage of codePages) {
    const expectedText = codePage === 'ascii' ? 'Feijao Acai 4 C' : 'Feijão Açaí 4 °C';
    test(`${language} in ${codePage} prints "${expectedText}"`, () => {
      assert.ok(iconv.decode(encodeLabel(ACCENTED_LABEL, language, { codePage }), codePage).includes(expectedText));
    });
  }
}

for (const [language, printerFields, expectedCommand] of [
  ['zpl', {}, '^CI28'],
  ['tspl', {}, 'CODEPAGE 1252\r\n'],
  ['tspl', { codePage: 'cp850' }, 'CODEPAGE 850\r\n'],
  ['escpos', {}, '\x1bt\x02'],
  ['escpos', { codePage: 'windows1252' }, '\x1bt\x10'],
  ['escpos', { codePage: 'cp860', model: 'elgin_receipt' }, '\x1bt\x04'],
]) {
  test(`${language} with ${JSON.stringify(printerFields)} selects its code page`, () => {
    assert.ok(encodeLabel(LABEL, language, printerFields).includes(expectedCommand));
  });
}

for (const codePage of ['cp850', 'cp860', 'windows1252', 'utf8']) {
  test(`the ${codePage} table agrees with iconv-lite`, () => {
    const allCharacters = Array.from({ length: 0x2600 }, (_value, code) => String.fromCharCode(code)).join(' ');
    const text = convertToPrintable(allCharacters, codePage);

    assert.equal(iconv.decode(Buffer.from(encodeText(text, codePage), 'latin1'), codePage), text);
  });
}

for (const [text, codePage, expectedText] of [
  ['Feija\u0303o', 'cp850', 'Feijão'],
  ['Molho “da casa” – d’água…', 'cp850', `Molho "da casa" - d'água...`],
  ['Pizza 🍕\r\n\tdoce', 'utf8', 'Pizza doce'],
  ['1½ kg, 2ª', 'ascii', '1 1/2 kg, 2a'],
  ['Shōyu 醤', 'cp850', 'Shoyu ?'],
]) {
  test(`${JSON.stringify(text)} prints as ${expectedText} in ${codePage}`, () => {
    assert.equal(convertToPrintable(text, codePage), expectedText);
  });
}

test('ESC/POS parses back into the lines of the label', () => {
  const { text } = parseEscPos(
    encodeLabel({ ...LABEL, storageMethod: 'frozen', lot: 'A7' }, 'escpos', { widthMm: 58 }),
  );

  assert.deepEqual(text.trim().split('\n'), [
    'Açaí',
    'Congelado',
    '--------------------------------',
    'Preparo: 01/03/2026 10:00',
    'VALIDADE',
    '04/03/2026 10:00',
    '--------------------------------',
    'Lote: A7',
    'Resp.: Ana',
    'Centro',
  ]);
});

test('ESC/POS ends with a QR code of the label id and a cut', () => {
  const [store, print, cut] = parseEscPos(encodeLabel(LABEL, 'escpos')).commands.slice(-3);

  assert.deepEqual([store.name, print.name, cut.name], ['qrcodeStore', 'qrcodePrint', 'cut']);
  assert.equal(Buffer.from(store.data.slice(8)).toString(), LABEL.id);
});

test('a Bematech job switches to ESC/POS and back', () => {
  assert.match(encodeLabel(LABEL, 'escpos', { model: 'bematech' }).toString('hex'), /^1df92001.*1df91f31$/);
});

test('the Bematech status query has no STX, which clears the print buffer in ESC/Bema', () => {
  assert.deepEqual([...encodeStatusQuery({ language: 'escpos', model: 'bematech' })], [0x10, 0x04, 0x04]);
});

test('a label on an 80 mm roll fits the 42 columns of the narrowest printer', () => {
  const { text } = parseEscPos(encodeLabel(buildFullLabel('Molho de tomate '.repeat(9)), 'escpos', { widthMm: 80 }));

  assert.equal(Math.max(...text.split('\n').map((line) => line.length)), 42);
});

for (const language of PRINTER_LANGUAGES) {
  test(`${language} prints copyCount numbered copies of each label`, () => {
    const labels = [
      { ...LABEL, productName: 'Molho', copyCount: 2 },
      { ...LABEL, productName: 'Farofa' },
    ];

    const bytes = encodeLabelJob(labels, listPrinters(language)[0], PRINT_OPTIONS);

    assert.deepEqual(
      Buffer.from(bytes)
        .toString('latin1')
        .match(/#\d|Centro/g),
      ['#1', 'Centro', '#2', 'Centro', 'Centro'],
    );
  });
}

// Each grammar matches one whole label with only the encoder's own commands, and with users' text in data positions.
const ZPL_DATA = String.raw`\^FH\^FD(?:[^\^~_\\\x00-\x1f\x7f]|_5E|_5F|_7E)*\^FS\n`;
const ZPL_GRAMMAR = new RegExp(
  String.raw`^\^XA\^CI28\^PW\d+\^LL\d+\^LH0,0\n(?:\^FO\d+,\d+(?:\^GB[\d,]+\^FS\n|\^A0N,\d+,\d+${ZPL_DATA}))+` +
    String.raw`\^BY2,3,10\^FO\d+,\d+\^BQN,2,\d${ZPL_DATA}\^PQ1\^XZ\n$`,
);
const TSPL_DATA = String.raw`"(?:(?!~!)[^"\\\x00-\x1f\x7f]|\\\["\])*"\r\n`;
const TSPL_GRAMMAR = new RegExp(
  String.raw`^SIZE \d+ mm,\d+ mm\r\nGAP 2 mm,0 mm\r\nDIRECTION 1\r\nCODEPAGE \d+\r\nCLS\r\n` +
    String.raw`(?:BAR [\d,]+\r\n|TEXT \d+,\d+,"\d",0,\d,\d,${TSPL_DATA})+` +
    String.raw`QRCODE \d+,\d+,M,\d,A,0,M2,S7,${TSPL_DATA}PRINT 1\r\n$`,
);
const TEXT_GRAMMAR = /^(?:\| [^^~\x00-\x1f\x7f]*\r\n)+(?:\r\n){5}$/;
const ESCPOS_GRAMMAR =
  /^initialize characterCodeTable (?:textSize textBold )+qrcodeModel qrcodeCellSize qrcodeCorrection\w* qrcodeStore qrcodePrint cut$/;

const GRAMMAR_ASSERTIONS = {
  zpl: (bytes) => assert.match(bytes.toString('latin1'), ZPL_GRAMMAR),
  tspl: (bytes) => assert.match(bytes.toString('latin1'), TSPL_GRAMMAR),
  text: (bytes) => assert.match(bytes.toString('latin1'), TEXT_GRAMMAR),
  escpos(bytes) {
    const { commands, text } = parseEscPos(bytes, 'latin1');
    assert.match(commands.map(({ name }) => name).join(' '), ESCPOS_GRAMMAR);
    assert.doesNotMatch(text, /[\x00-\x09\x0b-\x1f\x7f]/);
    assert.equal(text.match(/\n/g).length - 4, commands.filter(({ name }) => name === 'textSize').length);
  },
};

// prettier-ignore
const COMMAND_FRAGMENTS = [
  '^XZ', '^XA^PQ99', '^FS', '~JR', '~HS', '_5E', '_', '\\&', '＾XZ', '～JR', '＂', '＼', '"', '”', '\\', '\\["]', '~!T',
  '~\u200b!T', '"\r\nPRINT 99\r\n', 'CLS', '\n', '\u2028', '\x85', '\x1b@', '\x1bp\0', '\x1dV\0', '\x10\x04\x01', '←@',
  '↔V', '•', '◙', '\ud800',
];
const commandTextArbitrary = fc
  .array(
    fc.oneof(fc.constantFrom(...COMMAND_FRAGMENTS), fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' })),
  )
  .map((fragments) => fragments.join(''));
const fieldsArbitrary = fc.record(
  Object.fromEntries(['id', ...TEXT_FIELD_NAMES].map((name) => [name, commandTextArbitrary])),
);

for (const language of PRINTER_LANGUAGES) {
  test(`no text in any field becomes a ${language} command`, () => {
    const printerArbitrary = fc.constantFrom(...listPrinters(language));
    const codePageArbitrary = fc.constantFrom(...LANGUAGE_OPTIONS[language].codePages);

    const property = fc.property(fieldsArbitrary, printerArbitrary, codePageArbitrary, (fields, printer, codePage) => {
      GRAMMAR_ASSERTIONS[language](encodeLabel({ ...LABEL, ...fields }, language, { ...printer, codePage }));
    });

    fc.assert(property, { seed: 1, numRuns: 400 });
  });
}
