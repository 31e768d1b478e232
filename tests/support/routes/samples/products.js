import { getModelDefaults } from '@prumo/domain/labels';
import writeExcelFile from 'write-excel-file/node';
import { UNRELATED_TAX_ID } from '../../invoiceTeam.js';
import { TEST_START_TIME } from '../../team.js';
import { FIRST_PAGE } from '../requests.js';

const STOCK_FIELDS = {
  shelfLifeMinutes: 1440,
  storageShelfLives: { chilled: 1440, room: 240 },
  defaultStorageMethod: 'chilled',
  minStock: 1,
  targetStock: 5,
};
const PRODUCT_FIELDS = { name: 'Farofa', unit: 'cx', groupName: 'Guarnições', ...STOCK_FIELDS };
const LABEL_FIELDS = {
  productName: 'Farofa',
  preparedAt: TEST_START_TIME,
  expiresAt: '2026-03-04T10:00:00.000Z',
  printed: false,
  copyCount: 2,
  storageMethod: 'chilled',
  quantity: '2 kg',
  brand: 'Da casa',
  lot: 'L0302',
  manufacturerExpiryDate: '2026-04-01',
};
const WASTE_FIELDS = { reason: 'spoiled', quantity: 1.5, unit: 'kg', recordedAt: TEST_START_TIME };
const PRINTER_FIELDS = {
  ...getModelDefaults('zebra'),
  name: 'Bar',
  model: 'zebra',
  host: '192.0.2.51',
  port: 9100,
  answersStatus: true,
  isWifiOnly: false,
  isDefault: true,
};

const buildWorkbook = (...rows) => writeExcelFile(rows).toBuffer();
const PRODUCTS_FILE = await buildWorkbook(['Produto', 'Unidade', 'Fornecedor', 'Preço'], ['Fubá', 'kg', 'Moinho', 4.5]);
const MEMBERS_FILE = await buildWorkbook(['Nome', 'Lojas'], ['Davi Melo', 'Todas']);

function buildLabelSamples({ ids, newIds, edit }) {
  const storePage = { store: ids.store, ...FIRST_PAGE };
  const label = { id: newIds.label, productId: ids.product, ...LABEL_FIELDS };
  const portionLabel = { ...label, handling: 'portioned', sourceLabelId: ids.label, sourceCopyNumber: 3 };
  const product = { productId: ids.product, productName: 'Farofa' };
  const savedBatch = { name: 'Jantar', items: [{ ...product, storageMethod: 'chilled', copyCount: 4 }] };
  return {
    'GET /labels': { query: { ...storePage, status: 'open' } },
    'GET /labels/usage': { query: storePage },
    'GET /labels/backlog': { query: { store: ids.store } },
    'POST /labels/backlog/clear': { body: { storeId: ids.store } },
    'POST /labels': { body: { storeId: ids.store, ...label } },
    'POST /labels/batch': { body: { storeId: ids.store, labels: [portionLabel] } },
    'GET /labels/:id': { params: { id: ids.label } },
    'PUT /labels/:id': { params: { id: ids.label }, body: { printed: true } },
    'POST /labels/:id/outcomes': {
      params: { id: ids.label },
      body: { id: newIds.outcome, outcome: 'discarded', copyCount: 1, recordedAt: TEST_START_TIME },
    },
    'POST /labels/:id/outcomes/:outcomeId/undo': {
      params: { id: ids.label, outcomeId: ids.outcome },
      body: { undoneAt: TEST_START_TIME },
    },
    'POST /labels/outcomes': {
      body: {
        storeId: ids.store,
        outcomes: [{ id: newIds.outcome, labelId: ids.label, outcome: 'discarded', copyNumber: 2, ...WASTE_FIELDS }],
      },
    },
    'POST /labels/printed': { body: { storeId: ids.store, labels: [{ id: ids.label, printedCount: 2 }] } },
    'GET /labels/search': { query: { ...storePage, text: 'molho', status: 'open' } },
    'POST /label-batches': { body: { id: newIds.labelBatch, storeId: ids.store, ...savedBatch } },
    'PUT /label-batches/:id': { params: { id: ids.labelBatch }, body: { ...savedBatch, ...edit } },
    'DELETE /label-batches/:id': { params: { id: ids.labelBatch }, body: edit },
    'POST /waste': { body: { id: newIds.wasteEntry, storeId: ids.store, ...product, ...WASTE_FIELDS } },
    'DELETE /waste/:id': { params: { id: ids.wasteEntry } },
    'GET /waste': { query: { ...storePage, month: '2026-03' } },
    'GET /waste/summary': { query: { store: ids.store, month: '2026-03' } },
    'PUT /stores/:id/label-locale': { params: { id: ids.store }, body: { labelLocale: 'en' } },
    'GET /printers': { query: storePage },
    'POST /printers': { body: { id: newIds.printer, storeId: ids.store, ...PRINTER_FIELDS } },
    'PUT /printers/:id': { params: { id: ids.printer }, body: { ...PRINTER_FIELDS, ...edit } },
    'DELETE /printers/:id': { params: { id: ids.printer }, body: edit },
  };
}

function buildInventorySamples({ ids, newIds, edit }) {
  const storePage = { store: ids.store, ...FIRST_PAGE };
  const price = { productId: ids.product, storeId: ids.store, priceCents: 800, packSize: 12 };
  const supplier = { name: 'Feira Livre', taxId: UNRELATED_TAX_ID, storeIds: [ids.store], prices: [price] };
  const line = { productId: ids.product, qty: 2.5 };
  const count = { status: 'submitted', lines: [line] };
  const orderLine = { ...line, supplierId: ids.supplier, isSupplierManual: true, unitPriceCents: 850 };
  return {
    'GET /suppliers': { query: storePage },
    'POST /suppliers': { body: { id: newIds.supplier, companyId: ids.company, ...supplier } },
    'PUT /suppliers/:id': { params: { id: ids.supplier }, body: { ...supplier, ...edit } },
    'PUT /suppliers/:id/prices': {
      params: { id: ids.supplier },
      body: { ...price, basePriceCents: 850, writeId: edit.writeId },
    },
    'DELETE /suppliers/:id': { params: { id: ids.supplier }, body: edit },
    'GET /inventory-counts': { query: storePage },
    'POST /inventory-counts': {
      body: { id: newIds.draftCount, storeId: ids.store, weekStart: '2026-03-02', ...count },
    },
    'PUT /inventory-counts/:id': { params: { id: ids.draftCount }, body: { ...count, ...edit } },
    'POST /inventory-counts/:id/reopen': { params: { id: ids.count }, body: edit },
    'POST /inventory-counts/lines': {
      body: {
        storeId: ids.store,
        weekStart: '2026-02-23',
        lines: [{ id: newIds.countLine, ...line, unit: 'kg', countedAt: TEST_START_TIME }],
      },
    },
    'POST /inventory-counts/submit': {
      body: { storeId: ids.store, weekStart: '2026-02-23', submittedAt: TEST_START_TIME, writeId: edit.writeId },
    },
    'POST /inventory-counts/reopen': { body: { storeId: ids.store, weekStart: '2026-02-16', ...edit } },
    'PUT /shopping-lists/:id/lines': {
      params: { id: ids.shoppingList },
      body: { ...line, unit: 'kg', supplierId: ids.supplier, writeId: edit.writeId },
    },
    'POST /shopping-lists/:id/orders': {
      params: { id: ids.shoppingList },
      body: {
        lines: [{ ...orderLine, packSize: 2 }],
        orderedAt: TEST_START_TIME,
        closesList: true,
        writeId: edit.writeId,
      },
    },
    'POST /shopping-lists/:id/orders/cancel': {
      params: { id: ids.shoppingList },
      body: { productIds: [ids.product], orderedAt: TEST_START_TIME, writeId: edit.writeId },
    },
    'GET /shopping-lists': { query: storePage },
    'PUT /shopping-lists/:id': {
      params: { id: ids.shoppingList },
      body: { status: 'ordered', lines: [orderLine], ...edit },
    },
  };
}

function buildImportSamples({ ids }) {
  const query = { company: ids.company, mode: 'apply' };
  return {
    'POST /imports/products': { query, file: PRODUCTS_FILE },
    'GET /exports/products': { query: { company: ids.company } },
    'POST /imports/members': { query, file: MEMBERS_FILE },
    'GET /exports/members': { query: { company: ids.company } },
  };
}

export function buildProductSamples(context) {
  const { ids, newIds, edit } = context;
  return {
    'GET /products': { query: { store: ids.store, ...FIRST_PAGE } },
    'GET /products/extended-shelf-lives': { query: { company: ids.company, ...FIRST_PAGE } },
    'POST /products': { body: { id: newIds.product, companyId: ids.company, ...PRODUCT_FIELDS } },
    'PUT /products/:id': { params: { id: ids.product }, body: { ...PRODUCT_FIELDS, clearsUnitValues: true, ...edit } },
    'PUT /products/:id/stores/:storeId': {
      params: { id: ids.product, storeId: ids.store },
      body: { isStocked: true, ...STOCK_FIELDS, ...edit },
    },
    'DELETE /products/:id': { params: { id: ids.product }, body: edit },
    ...buildLabelSamples(context),
    ...buildInventorySamples(context),
    ...buildImportSamples(context),
  };
}
