import { randomUUID } from 'node:crypto';
import { pressControls, setOnline, waitForText } from '../../../tests/support/preview.js';
import { createSupplier, fetchLatestShoppingList, submitCount } from '../../demo/inventory.js';
import { buildScenes, createFillStep, goOffline, openHome, openMoreTab, switchToPortuguese } from '../steps.js';

const OPEN_INVENTORY = [openHome, 'Inventory'];
const OPEN_PRODUCTS = [openMoreTab, 'Products'];
const OPEN_SUBMITTED_COUNT = [...OPEN_INVENTORY, /Submitted on/];
const OPEN_SHOPPING_LIST = [...OPEN_INVENTORY, 'Shopping', /To order/];
const OPEN_SHOPPING_LINE = [...OPEN_SHOPPING_LIST, /^Cebola/];
const SEND_ORDER = [...OPEN_SHOPPING_LIST, goOffline, /^Send order to Atacado/];
const OPEN_SUPPLIERS = [...OPEN_INVENTORY, 'Suppliers'];
const OPEN_SUPPLIER = [...OPEN_SUPPLIERS, /^Frigorífico/];
const NAME_NEW_SUPPLIER = ['Add supplier', createFillStep({ Name: 'Boa Safra' })];
const LIMIT_SERVED_STORES = [...OPEN_SUPPLIER, 'Edit supplier', 'Serves all stores'];

const createQuantityStep = (name, text) => (page) => page.getByRole('textbox', { name }).fill(text);
const START_COUNT = [
  'Inventory',
  'Start count',
  // Online, these quantities would be in the count of each later scene.
  goOffline,
  createQuantityStep(/^Alface/, '4'),
  createQuantityStep(/^Arroz/, '1250,75'),
];

const goOnline = (page) => setOnline(page, true);
const refreshLists = (page) => page.evaluate(() => window.adapters.appState.setForeground(true));

function createFullStockCountStep(storeName) {
  return async (_page, { team: { owner, stores } }) => {
    const store = stores.find(({ name }) => name === storeName);
    const { items: products } = await owner.get(`/products?store=${store.id}`);
    const lines = products.map(({ id, targetStock }) => ({ productId: id, qty: targetStock }));
    await submitCount(owner, store, lines, { weekStart: '2026-03-16' });
  };
}

async function openDeletedSupplier(page, { team: { owner, company } }) {
  const { id, name, version } = await createSupplier(owner, company);
  await pressControls(page, 'Inventory', 'Suppliers', new RegExp(`^${name}`));
  await owner.delete(`/suppliers/${id}`, { writeId: randomUUID(), baseVersion: version });
  await refreshLists(page);
}

/** Reopening a count deletes its shopping list. */
async function openDeletedShoppingList(page, { team: { owner, stores } }) {
  const store = stores.find(({ name }) => name === 'Pinheiros');
  const { countId } = await fetchLatestShoppingList(owner, store);
  await pressControls(page, /^Pinheiros/, 'Inventory', 'Shopping', /To order/);
  await owner.post(`/inventory-counts/${countId}/reopen`, { writeId: randomUUID(), baseVersion: 1 });
  await refreshLists(page);
}

export default [
  ...buildScenes(
    { dataset: ['empty', 'long'], login: 'owner' },
    {
      counts: OPEN_INVENTORY,
      products: OPEN_PRODUCTS,
      shopping: [...OPEN_INVENTORY, 'Shopping'],
      suppliers: OPEN_SUPPLIERS,
    },
  ),
  ...buildScenes({ dataset: 'empty', login: 'staff' }, { 'counts-staff': ['Inventory'] }),
  ...buildScenes(
    { dataset: 'empty', login: 'owner' },
    {
      'product-form': ['Inventory', 'Add item'],
      'supplier-form': [...OPEN_SUPPLIERS, 'Add supplier'],
      supplier: [...OPEN_SUPPLIERS, 'Add supplier', goOffline, createFillStep({ Name: 'Boa Safra' }), 'Save'],
      'supplier-deleted': [openDeletedSupplier],
      'supplier-duplicate': [
        ...OPEN_SUPPLIERS,
        goOffline,
        ...NAME_NEW_SUPPLIER,
        'Save',
        (page) => waitForText(page, /no items yet/),
        'Back',
        ...NAME_NEW_SUPPLIER,
      ],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      count: [...START_COUNT, createQuantityStep(/^Alho/, '1.234')],
      'count-sum': [...START_COUNT, createQuantityStep(/^Alface/, '12+3,5')],
      'count-group': [...START_COUNT, 'Carnes'],
      'count-confirmation': [...START_COUNT, switchToPortuguese, 'Concluir contagem'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'manager' },
    {
      'count-submitted': OPEN_SUBMITTED_COUNT,
      'count-history': [...OPEN_INVENTORY, 'All counts'],
      'count-past': [...OPEN_INVENTORY, 'All counts', /Submitted on/],
      'shopping-history': [...OPEN_INVENTORY, 'Shopping', 'All shopping lists'],
      'count-reopening': [...OPEN_SUBMITTED_COUNT, switchToPortuguese, 'Reabrir contagem'],
      'product-form-shared': [...OPEN_PRODUCTS, /^Alface/],
      'shopping-list': OPEN_SHOPPING_LIST,
      'shopping-list-sent': SEND_ORDER,
      'shopping-list-recounting': [
        ...SEND_ORDER,
        'Back',
        'Count',
        /Submitted on/,
        'Reopen count',
        'Reopen',
        'Back',
        'Shopping',
        /Count reopened/,
      ],
      'shopping-list-ordered': [...OPEN_INVENTORY, 'Shopping', /Ordered/],
      'shopping-confirmation': [...OPEN_SHOPPING_LIST, switchToPortuguese, 'Marcar pedido como feito'],
      'shopping-products': [...OPEN_SHOPPING_LIST, 'Add item'],
      'shopping-line': OPEN_SHOPPING_LINE,
      'shopping-line-suppliers': [...OPEN_SHOPPING_LINE, 'Supplier'],
      'price-form-shared': [...OPEN_SUPPLIER, /^Picanha/],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      'product-form': [...OPEN_PRODUCTS, /^Alface/],
      'product-unit-change': [...OPEN_PRODUCTS, /^Alface/, 'box'],
      'products-extended': [...OPEN_PRODUCTS, /longer than the company/],
      'product-deletion': [...OPEN_PRODUCTS, /^Alface/, switchToPortuguese, 'Excluir'],
      'shopping-list-without-lines': [
        createFullStockCountStep('Manaus'),
        /^Manaus/,
        'Inventory',
        'Shopping',
        /No items/,
      ],
      'counts-late-quantity': [/^Pinheiros/, 'Inventory'],
      'shopping-list-late-quantity': [/^Pinheiros/, 'Inventory', 'Shopping', /To order/],
      'shopping-list-deleted': [openDeletedShoppingList],
      supplier: OPEN_SUPPLIER,
      'supplier-form': LIMIT_SERVED_STORES,
      'supplier-deletion': [...OPEN_SUPPLIER, 'Edit supplier', switchToPortuguese, 'Excluir'],
      'supplier-stores': [...LIMIT_SERVED_STORES, 'Stores served'],
      'price-form': [...OPEN_SUPPLIER, /^Picanha/],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner', isScrolled: true },
    {
      'product-form-end': [
        ...OPEN_PRODUCTS,
        /^Alface/,
        'Shelf life by storage method',
        createFillStep({ Frozen: '20' }),
      ],
      'shopping-list-end': OPEN_SHOPPING_LIST,
    },
  ),
  // Last, because it submits the count that earlier scenes start.
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      'count-conflict': [
        ...START_COUNT,
        'Submit count',
        'Submit',
        createFullStockCountStep('Centro'),
        goOnline,
        (page) => waitForText(page, /arrived after the count was submitted/),
      ],
    },
  ),
];
