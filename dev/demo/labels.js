import { MINUTES_PER_UNIT } from '@prumo/domain/products';
import { randomUUID } from 'node:crypto';
import {
  applyProduct,
  convertToBatchItems,
  createProductDraft,
  getModelDefaults,
  resolveDraft,
} from '@prumo/domain/labels';
import { addMilliseconds, HOUR_MS } from '@prumo/domain/time';

// Per label: product name, hours since preparation, and other fields. One with `outcome` is no longer open.
const DEMO_LABELS = [
  ['Molho de tomate', 220, { copyCount: 4, outcome: 'used' }],
  ['Pão de queijo', 196, { copyCount: 6, outcome: 'used' }],
  ['Molho de tomate', 148, { copyCount: 4, outcome: 'used' }],
  ['Feijão cozido', 124, { copyCount: 3, outcome: 'used' }],
  ['Frango desfiado', 100, { outcome: 'discarded' }],
  ['Pão de queijo', 98, { copyCount: 6, outcome: 'used' }],
  ['Molho de tomate', 69, { copyCount: 4, quantity: '2 L' }],
  ['Feijão cozido', 54, { copyCount: 3 }],
  ['Leite integral', 39, { storageMethod: 'chilled', handling: 'opened', brand: 'Serra Azul', lot: 'L0412' }],
  ['Pão de queijo', 26, { copyCount: 6 }],
  ['Vinagrete', 14, { copyCount: 2 }],
  ['Molho de tomate', 3, { copyCount: 4, quantity: '2 L' }],
  ['Frango desfiado', 1, { copyCount: 2, printed: false }],
];
// Per entry: product name, hours since it was discarded, reason and quantity.
const DEMO_WASTE = [
  ['Tomate italiano', 150, 'spoiled', 3.5],
  ['Picanha', 75, 'mistake', 0.8],
  ['Queijo muçarela', 30, 'expired', 1.2],
  ['Farofa da casa', 10, 'leftover', 2],
];
const DEMO_BATCH = {
  'Molho de tomate': 12,
  'Feijão cozido': 10,
  'Frango desfiado': 8,
  Vinagrete: 6,
  'Farofa da casa': 4,
};

/** Builds the fields of a printer. 192.0.2.0/24 is reserved for documentation, so the host is no real device. */
export function buildPrinter(store, { model = 'elgin_label', ...fields } = {}) {
  const defaults = { name: 'Cozinha', host: '192.0.2.50', port: 9100, answersStatus: true };
  return { id: randomUUID(), storeId: store.id, model, ...getModelDefaults(model), ...defaults, ...fields };
}

export function createPrinter(manager, store, fields) {
  return manager.post('/printers', buildPrinter(store, fields));
}

export function buildLabel(store, fields = {}) {
  return {
    id: randomUUID(),
    storeId: store.id,
    productName: 'Molho de tomate',
    preparedAt: '2026-03-01T13:00:00.000Z',
    expiresAt: '2026-03-04T13:00:00.000Z',
    printed: true,
    ...fields,
  };
}

export function createLabel(preparer, store, fields) {
  return preparer.post('/labels', buildLabel(store, fields));
}

export function createLabelOutcome(person, label, fields = {}) {
  return person.post(`/labels/${label.id}/outcomes`, { id: randomUUID(), outcome: 'used', ...fields });
}

export function createSavedBatch(person, store, fields = {}) {
  const items = [{ productName: 'Farofa', shelfLifeMinutes: 1440, copyCount: 2 }];
  return person.post('/label-batches', {
    id: randomUUID(),
    storeId: store.id,
    name: 'Preparo da manhã',
    items,
    ...fields,
  });
}

export function createWasteEntry(person, store, fields = {}) {
  const defaults = { productName: 'Molho de tomate', reason: 'spoiled', quantity: 2, unit: 'kg' };
  return person.post('/waste', { id: randomUUID(), storeId: store.id, ...defaults, ...fields });
}

async function loadStoreLabels({ clock, now }, staff, store) {
  const { items: products } = await staff.get(`/products?store=${store.id}`);
  const findProduct = (productName) => products.find((product) => product.name === productName);

  for (const [productName, hourCount, { outcome, ...fields }] of DEMO_LABELS) {
    clock.setTime(addMilliseconds(now, -hourCount * HOUR_MS));
    const product = findProduct(productName);
    const draft = applyProduct(createProductDraft(product), product);
    const label = await createLabel(staff, store, { ...resolveDraft(draft, clock.now(), store.timezone), ...fields });
    if (outcome) {
      clock.advanceTime((outcome === 'used' ? 48 : 73) * HOUR_MS);
      await createLabelOutcome(staff, label, { outcome, reason: 'expired' });
    }
  }
  for (const [productName, hourCount, reason, quantity] of DEMO_WASTE) {
    const { id: productId, unit } = findProduct(productName);
    clock.setTime(addMilliseconds(now, -hourCount * HOUR_MS));
    await createWasteEntry(staff, store, { productId, productName, reason, quantity, unit });
  }
  const drafts = Object.entries(DEMO_BATCH).map(([name, copyCount]) => ({
    ...createProductDraft(findProduct(name)),
    copyCount,
  }));
  await createSavedBatch(staff, store, { items: convertToBatchItems(drafts) });
}

export async function loadDemoLabels(demo) {
  const { owner, stores, staffByStoreId } = demo;
  const [centro, pinheiros, manaus] = stores;
  await createPrinter(owner, centro);
  await createPrinter(owner, centro, { name: 'Bar', model: 'epson', host: '192.0.2.51' });
  await createPrinter(owner, pinheiros, { model: 'zebra', heightMm: 60 });
  await createPrinter(owner, manaus, { model: 'tsc' });
  for (const store of stores) await loadStoreLabels(demo, staffByStoreId[store.id], store);

  const { items: products } = await owner.get(`/products?store=${manaus.id}`);
  const sauce = products.find((product) => product.name === 'Molho de tomate');
  await owner.put(`/products/${sauce.id}/stores/${manaus.id}`, { shelfLifeMinutes: 5 * MINUTES_PER_UNIT.days });
}
