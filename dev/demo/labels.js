import { randomUUID } from 'node:crypto';
import { createProductDraft, getModelDefaults, resolveDraft } from '@prumo/domain/labels';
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
  ['Leite integral', 39, { storageMethod: 'chilled', brand: 'Serra Azul', lot: 'L0412' }],
  ['Pão de queijo', 26, { copyCount: 6 }],
  ['Vinagrete', 14, { copyCount: 2 }],
  ['Molho de tomate', 3, { copyCount: 4, quantity: '2 L' }],
  ['Frango desfiado', 1, { copyCount: 2, printed: false }],
];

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

async function loadStoreLabels({ clock, now }, staff, store) {
  const { items: products } = await staff.get(`/products?store=${store.id}`);
  for (const [productName, hourCount, { outcome, ...fields }] of DEMO_LABELS) {
    clock.setTime(addMilliseconds(now, -hourCount * HOUR_MS));
    const draft = createProductDraft(products.find((product) => product.name === productName));
    const label = await createLabel(staff, store, { ...resolveDraft(draft, clock.now(), store.timezone), ...fields });
    if (outcome) {
      clock.advanceTime((outcome === 'used' ? 48 : 73) * HOUR_MS);
      await createLabelOutcome(staff, label, { outcome });
    }
  }
}

export async function loadDemoLabels(demo) {
  const { owner, stores, staffByStoreId } = demo;
  const [centro, pinheiros, manaus] = stores;
  await createPrinter(owner, centro);
  await createPrinter(owner, centro, { name: 'Bar', model: 'epson', host: '192.0.2.51' });
  await createPrinter(owner, pinheiros, { model: 'zebra', heightMm: 60 });
  await createPrinter(owner, manaus, { model: 'tsc' });
  for (const store of stores) await loadStoreLabels(demo, staffByStoreId[store.id], store);
}
