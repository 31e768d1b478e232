import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyProduct,
  choosePrinter,
  computeExpiresAt,
  createDraftSchema,
  createProductDraft,
  findDraftProblem,
  getLabelStatus,
  getModelDefaults,
  listLabelStorageChoices,
  listPickerRows,
  listSubnetHosts,
  parseStatusReply,
  PRINTER_MODELS,
  printerSchema,
  resolveDraft,
  sortProductsByUsage,
} from '@prumo/domain/labels';
import { LABEL } from '../support/labels.js';

const TIMEZONE = 'America/Sao_Paulo';
const THREE_DAYS = { preparedAt: '2026-03-01T13:00:00.000Z', shelfLifeMinutes: 4320 };
const PRODUCT = {
  id: LABEL.id,
  name: 'Molho',
  shelfLifeMinutes: 4320,
  defaultStorageMethod: null,
  storageShelfLives: { frozen: 43_200 },
};

function listDraftIssues(fields) {
  const getNow = () => new Date('2026-03-02T10:00:00Z');
  const schema = createDraftSchema({ product: PRODUCT, timezone: TIMEZONE, getNow });
  const { error } = schema.safeParse({ ...applyProduct(createProductDraft(PRODUCT), PRODUCT), ...fields });
  return error?.issues.map((issue) => issue.params.reason) ?? [];
}

const parseHost = (host) => printerSchema.safeParse({ name: 'Cozinha', host, ...getModelDefaults('zebra') }).data?.host;

test('computeExpiresAt adds shelfLifeMinutes to preparedAt', () => {
  assert.equal(computeExpiresAt(THREE_DAYS, TIMEZONE), '2026-03-04T13:00:00.000Z');
});

test("a manufacturer's expiry of tomorrow ends the label tomorrow, in the store's time zone", () => {
  const label = { ...THREE_DAYS, manufacturerExpiryDate: '2026-03-02' };

  assert.equal(computeExpiresAt(label, 'America/Manaus'), '2026-03-03T03:59:00.000Z');
});

test("a later manufacturer's expiry does not extend the shelf life", () => {
  const label = { ...THREE_DAYS, manufacturerExpiryDate: '2026-12-31' };

  assert.equal(computeExpiresAt(label, TIMEZONE), '2026-03-04T13:00:00.000Z');
});

test('a draft without preparedAt is prepared in the minute of printing', () => {
  const label = resolveDraft(applyProduct(createProductDraft(PRODUCT), PRODUCT), '2026-03-01T13:00:42.500Z', TIMEZONE);

  assert.equal(label.preparedAt, '2026-03-01T13:00:00.000Z');
});

for (const [fields, expectedReasons] of [
  [{ shelfLifeMinutes: 60 }, []],
  [{ shelfLifeMinutes: 4321 }, ['shelf_life_extended']],
  [{ shelfLifeMinutes: 43_200, storageMethod: 'frozen' }, []],
  [{ preparedAt: '2026-03-02T10:01:00Z' }, ['future_preparation']],
  [{ manufacturerExpiryDate: '2026-03-01' }, ['manufacturer_expired']],
  [{ manufacturerExpiryDate: '2026-03-02' }, []],
]) {
  test(`a draft with ${JSON.stringify(fields)} is ${expectedReasons[0] ?? 'valid'}`, () => {
    assert.deepEqual(listDraftIssues(fields), expectedReasons);
  });
}

for (const [now, counts, expectedStatus] of [
  ['2026-03-03T12:59:00.000Z', {}, 'valid'],
  ['2026-03-03T13:00:00.000Z', {}, 'expiring'],
  ['2026-03-04T13:00:00.000Z', { usedCount: 1 }, 'expired'],
  ['2026-03-04T13:00:00.000Z', { usedCount: 2 }, 'used'],
  ['2026-03-04T13:00:00.000Z', { discardedCount: 2 }, 'discarded'],
]) {
  test(`a label of 2 copies with ${JSON.stringify(counts)} is ${expectedStatus} at ${now}`, () => {
    const label = { ...LABEL, copyCount: 2, usedCount: 0, discardedCount: 0, ...counts };

    assert.equal(getLabelStatus(label, now), expectedStatus);
  });
}

test('products sort by usage, then by name', () => {
  const products = ['Feijão', 'Açaí', 'Molho', 'Vinagrete'].map((name) => ({ id: name, name }));
  const labels = ['Vinagrete', 'Molho', 'Vinagrete'].map((productId) => ({ productId }));

  const names = sortProductsByUsage(products, labels).map((product) => product.name);

  assert.deepEqual(names, ['Vinagrete', 'Molho', 'Açaí', 'Feijão']);
});

for (const host of [' 192.168.0.50 ', '192,168,0,50', '192.168.000.050', '192. 168. 0. 50']) {
  test(`printer host "${host}" becomes 192.168.0.5"`, () => assert.equal(parseHost(host), '192.168.0.50'));
}

for (const host of ['192.168.0', '192.168.0.256', '192.168.0.50:9100', 'cozinha']) {
  test(`printer host "${host}" is rejecte"`, () => assert.equal(parseHost(host), undefined));
}

test("each model's defaults are valid settings", () => {
  for (const model of PRINTER_MODELS) {
    assert.ok(printerSchema.safeParse({ name: model, host: '192.0.2.50', ...getModelDefaults(model) }).success, model);
  }
});

test('choosePrinter returns the default printer when the preferred one is deleted', () => {
  assert.equal(choosePrinter([{ id: 'bar' }, { id: 'kitchen', isDefault: true }], 'deleted').id, 'kitchen');
});

const buildZplReply = (first, second) => `\x02${first}\x03\r\n\x02${second}\x03\r\n\x021234,0\x03\r\n`;

for (const [language, reply, expectedStatus] of [
  ['zpl', buildZplReply('030,0,0,0320', '000,0,0,0,0,2'), 'ready'],
  ['zpl', buildZplReply('030,1,1,0320', '000,0,0,0,0,2'), 'paper_out'],
  ['zpl', buildZplReply('030,0,1,0320', '000,0,0,0,0,2'), 'paused'],
  ['zpl', buildZplReply('030,0,1,0320', '000,0,1,0,0,2'), 'cover_open'],
  ['zpl', buildZplReply('030,0,0,0320', '001,0,0,1,1,2'), 'ribbon_out'],
  ['zpl', '\x02030,0,0,0320\x03\r\n\x02000,0', null],
  ['escpos', '\x12\x12', 'ready'],
  ['escpos', '\x12\x1e', 'ready'],
  ['escpos', '\x12\x72', 'paper_out'],
  ['escpos', '\x16\x12', 'cover_open'],
  ['escpos', '\x52\x12', 'fault'],
  ['escpos', '\x12', null],
  ['escpos', '\xff\xff', null],
  ['tspl', '\x00', 'ready'],
  ['tspl', '\x20', 'ready'],
  ['tspl', '\x05', 'cover_open'],
  ['tspl', '\x04', 'paper_out'],
  ['tspl', '\x02', 'fault'],
  ['tspl', '', null],
]) {
  test(`${language} status reply ${JSON.stringify(reply)} is ${expectedStatus ?? 'incomplete'}`, () => {
    assert.equal(parseStatusReply({ language }, Buffer.from(reply, 'latin1')), expectedStatus);
  });
}

test('a product with only a general shelf life offers no storage method', () => {
  assert.deepEqual(listLabelStorageChoices({ ...PRODUCT, storageShelfLives: {} }), [null]);
});

test("a typed shelf life is cut to the product's current one", () => {
  assert.equal(
    applyProduct({ ...createProductDraft(PRODUCT), shelfLifeMinutes: 9000 }, PRODUCT).shelfLifeMinutes,
    4320,
  );
});

for (const [draftFields, productFields, expectedProblem] of [
  [{}, {}, null],
  [{}, { isStocked: false }, 'product_removed'],
  [{ storageMethod: 'room', shelfLifeMinutes: 60 }, {}, 'shelf_life_removed'],
  [{ manufacturerExpiryDate: '2026-03-01' }, {}, 'manufacturer_expired'],
]) {
  test(`a draft with ${JSON.stringify({ ...draftFields, ...productFields })} has the problem ${expectedProblem}`, () => {
    const draft = { ...createProductDraft(PRODUCT), ...draftFields };
    const product = { ...PRODUCT, isStocked: true, ...productFields };

    assert.equal(findDraftProblem(draft, product, '2026-03-02T10:00:00.000Z', TIMEZONE), expectedProblem);
  });
}

for (const [filter, expectedNames] of [
  [{ query: '', groupName: null }, ['Molho', 'Picanha']],
  [{ query: '', groupName: 'Carnes' }, ['Picanha']],
  [{ query: 'alcool', groupName: 'Carnes' }, ['Álcool']],
]) {
  test(`the picker lists ${expectedNames} for ${JSON.stringify(filter)}`, () => {
    const products = [
      { id: 'alcohol', name: 'Álcool', shelfLifeMinutes: 0 },
      { id: 'sauce', name: 'Molho', shelfLifeMinutes: 60 },
      { id: 'beef', name: 'Picanha', shelfLifeMinutes: 60, groupName: 'Carnes' },
    ];

    const names = listPickerRows(products, [], filter).map(({ draft }) => draft.productName);

    assert.deepEqual(names, expectedNames);
  });
}

for (const [size, expectedPaths] of [
  [{ widthMm: 104, heightMm: 25 }, []],
  [{ widthMm: 39, heightMm: 101 }, ['widthMm', 'heightMm']],
]) {
  test(`the die-cut size ${size.widthMm}x${size.heightMm} has errors in [${expectedPaths}]`, () => {
    const { error } = printerSchema.safeParse({
      name: 'Cozinha',
      host: '192.0.2.50',
      ...getModelDefaults('zebra'),
      ...size,
    });

    assert.deepEqual(error?.issues.flatMap(({ path }) => path) ?? [], expectedPaths);
  });
}

test('listSubnetHosts leaves out the network, broadcast and own addresses', () => {
  const hosts = listSubnetHosts({ ipAddress: '192.0.2.10', subnetMask: '255.255.255.248' });

  assert.deepEqual(hosts, ['192.0.2.9', '192.0.2.11', '192.0.2.12', '192.0.2.13', '192.0.2.14']);
});

test('listSubnetHosts narrows a /8 to 1,024 addresses, the nearest first', () => {
  const hosts = listSubnetHosts({ ipAddress: '10.7.6.5', subnetMask: '255.0.0.0' });

  assert.deepEqual([hosts.length, hosts[0], hosts.at(-1)], [1021, '10.7.6.0', '10.7.7.254']);
});
