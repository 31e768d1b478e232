import { randomUUID } from 'node:crypto';
import { getCountWeekStart } from '@prumo/domain/inventory';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { DEMO_INGREDIENTS, DEMO_PREPARATIONS } from './products.js';

const DEMO_SUPPLIERS = [
  { name: 'Hortifrúti Boa Safra', categories: ['produce'] },
  { name: 'Frigorífico Serra Azul', categories: ['meat'], taxId: '11444777000161' },
  { name: 'Atacado Bom Preço', categories: ['grocery', 'meat', 'produce'] },
];
const DEMO_PACK_SIZES = { 'Arroz agulhinha': 5, 'Leite integral': 12, 'Óleo de soja': 18 };

export function createProduct(creator, company, fields = {}) {
  const defaults = { name: 'Molho de tomate', unit: 'kg', shelfLifeMinutes: 4320, minStock: 2, targetStock: 10 };
  return creator.post('/products', { id: randomUUID(), companyId: company.id, ...defaults, ...fields });
}

export function createSupplier(creator, company, fields = {}) {
  const supplier = { id: randomUUID(), companyId: company.id, name: 'Atacado Bom Preço', prices: [], ...fields };
  return creator.post('/suppliers', supplier);
}

/** Builds the body of a submitted count, by default for the week in which tests start. */
export function buildCount(store, lines, fields = {}) {
  return { id: randomUUID(), storeId: store.id, weekStart: '2026-03-02', status: 'submitted', lines, ...fields };
}

export function submitCount(submitter, store, lines, fields) {
  return submitter.post('/inventory-counts', buildCount(store, lines, fields));
}

/** Adds `quantities`, each `{productId, qty, unit, countedAt}`, to the store's count of `weekStart`. */
export function addCountLines(author, store, quantities, weekStart = '2026-03-02') {
  const lines = quantities.map((quantity) => ({ id: randomUUID(), ...quantity }));
  return author.post('/inventory-counts/lines', { storeId: store.id, weekStart, lines });
}

export async function fetchLatestShoppingList(reader, store) {
  return (await reader.get(`/shopping-lists?store=${store.id}`)).items[0];
}

async function createDemoSuppliers({ owner, company }, ingredients) {
  for (const [supplierIndex, { categories, ...fields }] of DEMO_SUPPLIERS.entries()) {
    const prices = ingredients
      .filter(({ category }) => categories.includes(category))
      .map(({ product, priceCents }, index) => ({
        productId: product.id,
        priceCents: priceCents + 30 * ((index + supplierIndex) % 4),
        packSize: DEMO_PACK_SIZES[product.name],
      }));
    await createSupplier(owner, company, { ...fields, prices });
  }
}

async function submitDemoCount({ clock, staffByStoreId }, store, ingredients, submittedAt) {
  clock.setTime(submittedAt);
  const dayOfMonth = new Date(submittedAt).getUTCDate();
  const lines = ingredients.map(({ product }, index) => ({
    productId: product.id,
    qty: Math.floor((product.targetStock * (2 + ((index * 4 + dayOfMonth) % 9))) / 10),
  }));
  const weekStart = getCountWeekStart(submittedAt, store.timezone);
  await submitCount(staffByStoreId[store.id], store, lines, { weekStart });
}

async function addDemoLateQuantity({ owner, stores, now }, { id: productId, unit }) {
  const store = stores.find(({ name }) => name === 'Pinheiros');
  const quantity = { productId, unit, qty: 7, countedAt: new Date(now).toISOString() };
  await addCountLines(owner, store, [quantity], getCountWeekStart(now, store.timezone));
}

/** Leaves this week's count to do in every store but Pinheiros, and each store's latest shopping list open. */
export async function loadDemoInventory(demo) {
  const { owner, company, stores, startedAt, now } = demo;
  const ingredients = [];
  for (const fields of DEMO_PREPARATIONS) await createProduct(owner, company, fields);
  for (const { fields, ...ingredient } of DEMO_INGREDIENTS) {
    ingredients.push({ ...ingredient, product: await createProduct(owner, company, fields) });
  }
  await createDemoSuppliers(demo, ingredients);

  for (const store of stores) {
    const laterInstants = [addMilliseconds(now, -7 * DAY_MS), ...(store.name === 'Pinheiros' ? [now] : [])];
    await submitDemoCount(demo, store, ingredients, startedAt);
    for (const submittedAt of laterInstants) {
      const previousList = await fetchLatestShoppingList(owner, store);
      await owner.put(`/shopping-lists/${previousList.id}`, { status: 'ordered' });
      await submitDemoCount(demo, store, ingredients, submittedAt);
    }
  }
  await addDemoLateQuantity(demo, ingredients[0].product);
}
