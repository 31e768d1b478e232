import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLabelLayout, DIE_CUT_LIMITS, encodeLabelJob, PRINTER_LANGUAGES } from '@prumo/domain/labels';
import fc from 'fast-check';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { renderZpl } from '../../dev/fakes/renderZpl.js';
import {
  buildFullLabel,
  describePrinter,
  LABEL,
  listPrinters,
  PRINT_OPTIONS,
  TEXT_FIELD_NAMES,
} from '../support/labels.js';

const LONG_LABEL = buildFullLabel('Escondidinho de carne-seca com purê de mandioca e requeijão '.repeat(3));
const WIDE_LABEL = buildFullLabel('W'.repeat(200));
const EXPECTED_DATE_LINES = {
  'pt-BR': ['Preparo: 01/03/2026 10:00', '04/03/2026 10:00', 'V.orig.: 28/12/2026'],
  en: ['Prepared: 2026-03-01 10:00', '2026-03-04 10:00', 'Mfr exp: 2026-12-28'],
};

const textArbitrary = fc.string({ unit: fc.constantFrom(...'Wmaeiã- '), minLength: 1, maxLength: 120, size: 'max' });
const labelArbitrary = fc.record(Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, textArbitrary])));

const listTextElements = (layout) => layout.elements.filter((element) => element.type === 'text');

async function renderLabels(labels, printer) {
  const images = await renderZpl(Buffer.from(encodeLabelJob(labels, printer, PRINT_OPTIONS)).toString());
  return images.map((image) => PNG.sync.read(Buffer.from(image, 'base64')));
}

/** Returns the distance in dots from the image's nearest edge to any black dot. */
function measureBlankMargin({ width, height, data }) {
  let margin = Infinity;
  for (let index = 0; index < width * height; index += 1) {
    const [x, y] = [index % width, Math.floor(index / width)];
    if (data[index * 4] < 128) margin = Math.min(margin, x, y, width - 1 - x, height - 1 - y);
  }
  return margin;
}

for (const printer of PRINTER_LANGUAGES.flatMap(listPrinters)) {
  test(`${describePrinter(printer)}: long text truncates no date`, () => {
    for (const [locale, expectedLines] of Object.entries(EXPECTED_DATE_LINES)) {
      const elements = listTextElements(buildLabelLayout(LONG_LABEL, printer, { ...PRINT_OPTIONS, locale }));

      const missingLines = expectedLines.filter((line) => !elements.some(({ text }) => text.includes(line)));

      assert.deepEqual(missingLines, []);
    }
  });
}

for (const printer of ['zpl', 'tspl', 'escpos'].flatMap(listPrinters)) {
  test(`${describePrinter(printer)}: the expiry has the largest font`, () => {
    const elements = listTextElements(buildLabelLayout(LABEL, printer, { ...PRINT_OPTIONS, locale: 'en' }));
    const getArea = ({ font }) => font.width * font.height;

    const largestElements = elements.filter((element) => getArea(element) === Math.max(...elements.map(getArea)));

    assert.deepEqual(
      largestElements.map(({ name }) => name),
      ['expiresAt'],
    );
  });
}

for (const printer of ['zpl', 'tspl'].flatMap(listPrinters)) {
  test(`${describePrinter(printer)}: no text makes rows overlap or leave the label`, () => {
    const property = fc.property(labelArbitrary, (fields) => {
      const { elements, height } = buildLabelLayout({ ...LONG_LABEL, ...fields }, printer, PRINT_OPTIONS);
      return elements.every((element, index) => element.y + element.height <= (elements[index + 1]?.y ?? height - 8));
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });
}

for (const printer of listPrinters('zpl')) {
  test(`${describePrinter(printer)}: the rendered QR code decodes to the label id and copy number`, async () => {
    const images = await renderLabels([LABEL, { ...LONG_LABEL, copyCount: 200, copyNumbers: [200] }], printer);

    const codes = images.map(({ data, width, height }) => jsQR(new Uint8ClampedArray(data), width, height)?.data);

    assert.deepEqual(codes, [LABEL.id, `${LABEL.id}/200`]);
  });

  test(`${describePrinter(printer)}: rendered long text stays 1 mm from every edge`, async () => {
    const images = await renderLabels([LONG_LABEL, WIDE_LABEL], printer);

    assert.deepEqual(
      images.map((image) => measureBlankMargin(image) >= printer.dpi / 25.4),
      [true, true],
    );
  });
}

test('a roll prints a long name whole, wrapped at spaces', () => {
  const layout = buildLabelLayout(LONG_LABEL, { language: 'escpos', widthMm: 58 }, PRINT_OPTIONS);

  const lines = layout.elements.filter(({ style }) => style === 'title').map(({ text }) => text);

  assert.equal(lines.join(' '), LONG_LABEL.productName.trim());
});

test("dates use the store's time zone", () => {
  const layout = buildLabelLayout(LABEL, listPrinters('zpl')[0], { locale: 'pt-BR', timezone: 'America/Manaus' });

  assert.equal(layout.elements.find(({ style }) => style === 'expiry').text, '04/03/2026 09:00');
});

for (const printer of ['zpl', 'tspl']
  .flatMap(listPrinters)
  .filter(({ widthMm, heightMm }) => widthMm === 60 && heightMm === 40)) {
  test(`${describePrinter(printer)}: a name of 66 characters prints whole beside brand, lot and manufacturer's date`, () => {
    const productName = 'Massa fresca de lasanha com espinafre e ricota defumada SEM GLÚTEN';
    const label = {
      ...LABEL,
      productName,
      storageMethod: 'chilled',
      brand: 'Serra Azul',
      lot: 'L0412',
      manufacturerExpiryDate: '2026-12-28',
    };

    const lines = listTextElements(buildLabelLayout(label, printer, PRINT_OPTIONS)).map(({ text }) => text);

    assert.match(lines.join(' '), new RegExp(`^${productName} .*Serra Azul.*L0412.*28/12/2026.*Ana`));
  });
}

for (const [heightMm, expectedModuleSize] of [
  [30, 3],
  [25, 2],
]) {
  test(`a label of 50x${heightMm} has QR modules of ${expectedModuleSize} dots, the largest that fit`, () => {
    const printer = { language: 'zpl', dpi: 203, widthMm: 50, heightMm };

    const { qrCode } = buildLabelLayout({ ...LABEL, storageMethod: 'chilled' }, printer, PRINT_OPTIONS);

    assert.equal(qrCode.moduleSize, expectedModuleSize);
  });
}

test('a name that does not fit the smallest text is reported and ends with an ellipsis', () => {
  const printer = { language: 'zpl', dpi: 203, widthMm: 40, heightMm: 25 };

  const { elements, isNameTruncated } = buildLabelLayout(LONG_LABEL, printer, PRINT_OPTIONS);

  assert.equal(isNameTruncated, true);
  assert.match(elements.findLast(({ style }) => style === 'title').text, /\.\.\.$/);
});

for (const [fields, expectedText] of [
  [{}, 'Prepared: 2026-03-01 10:00'],
  [{ handling: 'opened' }, 'Opened: 2026-03-01 10:00'],
  [{ storageMethod: 'thawing' }, 'Thawing since: 2026-03-01 10:00'],
  [{ storageMethod: 'thawing', handling: 'portioned' }, 'Portioned: 2026-03-01 10:00'],
]) {
  test(`a label with ${JSON.stringify(fields)} says "${expectedText}""`, () => {
    const layout = buildLabelLayout({ ...LABEL, ...fields }, listPrinters('zpl')[0], {
      ...PRINT_OPTIONS,
      locale: 'en',
    });

    assert.equal(layout.elements.find(({ name }) => name === 'preparedAt').text, expectedText);
  });
}

test('every die-cut size has a layout for the longest content', () => {
  const printerArbitrary = fc.record({
    language: fc.constantFrom('zpl', 'tspl'),
    dpi: fc.constantFrom(203, 300),
    widthMm: fc.integer(DIE_CUT_LIMITS.widthMm),
    heightMm: fc.integer(DIE_CUT_LIMITS.heightMm),
  });
  const property = fc.property(printerArbitrary, fc.constantFrom('pt-BR', 'en'), (printer, locale) => {
    const { elements, height } = buildLabelLayout({ ...WIDE_LABEL, storageMethod: 'thawing' }, printer, {
      ...PRINT_OPTIONS,
      locale,
    });
    return elements.every((element) => element.y + element.height <= height);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
