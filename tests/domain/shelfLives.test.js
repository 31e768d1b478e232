import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyCompanyEdit,
  createOverride,
  createProductFormSchema,
  matchGroupName,
  normalizeShelfLives,
  planProductEdit,
  resolveStoreProduct,
} from '@prumo/domain/products';

const PRODUCT = {
  id: 'salmon',
  name: 'Salmão',
  unit: 'kg',
  groupName: null,
  minStock: 2,
  targetStock: 10,
  storageShelfLives: { chilled: 3, frozen: 30 },
  defaultStorageMethod: 'chilled',
  shelfLifeMinutes: 3,
  isStockedByDefault: true,
};

/** Submits the form of a store that has `ownShelfLives`, after the user has changed `fields`. */
function submitForm({ role = 'owner', ownShelfLives = {}, ...fields }) {
  const subject = {
    product: PRODUCT,
    override: { ...createOverride('salmon', 'centro'), storageShelfLives: ownShelfLives },
  };
  const shownValues = resolveStoreProduct(subject.product, subject.override);
  const values = { ...shownValues, isCompanyWide: true, clearsUnitValues: null, ...fields };
  const { data, error } = createProductFormSchema(subject, role).safeParse(values);
  const issues = error?.issues.map(({ path, params }) => `${path.join('.')}: ${params.reason}`) ?? [];
  return { issues, ...(data && planProductEdit(subject, data)) };
}

test("changing only frozen for all stores keeps the store's chilled value its own", () => {
  const { product, override } = submitForm({
    ownShelfLives: { chilled: 5 },
    storageShelfLives: { chilled: 5, frozen: 20 },
  });

  assert.deepEqual(
    [product.storageShelfLives, override.storageShelfLives],
    [{ chilled: 3, frozen: 20 }, { chilled: 5 }],
  );
});

test("choosing all stores without another change makes the store's values the company's", () => {
  const { product, override } = submitForm({ ownShelfLives: { chilled: 2 } });

  assert.deepEqual([product.shelfLifeMinutes, override.storageShelfLives], [2, {}]);
});

test('a store shelf life leaves the company unchanged', () => {
  const { product, override } = submitForm({ isCompanyWide: false, storageShelfLives: { chilled: 2, frozen: 30 } });

  assert.deepEqual([product, override.storageShelfLives], [PRODUCT, { chilled: 2 }]);
});

test("stock levels are the store's own, also when shelf lives are saved for all stores", () => {
  const { product, override } = submitForm({ targetStock: 30 });

  assert.deepEqual([product.targetStock, override.targetStock], [10, 30]);
});

test('another default method brings its own shelf life', () => {
  assert.equal(submitForm({ defaultStorageMethod: 'frozen' }).product.shelfLifeMinutes, 30);
});

test('levels typed after clearing those of the previous unit are saved for the store', () => {
  const { product, override } = submitForm({ unit: 'cx', clearsUnitValues: true, minStock: null, targetStock: 10 });

  assert.deepEqual([product.targetStock, override.targetStock], [0, 10]);
});

for (const [fields, expectedIssues] of [
  [{ minStock: 8, targetStock: 2 }, ['minStock: minimum_above_target']],
  [{ minStock: 8, targetStock: null }, []],
  [{ unit: 'cx' }, ['clearsUnitValues: unit_change_unanswered']],
  [{ unit: 'Kg' }, []],
  [{ defaultStorageMethod: 'room' }, ['defaultStorageMethod: default_shelf_life_blank']],
  [{ isCompanyWide: false, storageShelfLives: { chilled: 3 } }, ['storageShelfLives.frozen: company_shelf_life_blank']],
  [
    { role: 'manager', storageShelfLives: { chilled: 30, frozen: 30 } },
    ['storageShelfLives.chilled: owner_extends_shelf_life'],
  ],
  [
    { role: 'manager', isCompanyWide: false, storageShelfLives: { chilled: 3, frozen: 31 } },
    ['storageShelfLives.frozen: owner_extends_shelf_life'],
  ],
  [{ role: 'manager', ownShelfLives: { chilled: 5 } }, ['storageShelfLives.chilled: owner_extends_shelf_life']],
  [{ role: 'manager', isCompanyWide: false, ownShelfLives: { chilled: 5 }, targetStock: 20 }, []],
]) {
  test(`the product form with ${JSON.stringify(fields)} gives ${expectedIssues[0] ?? 'no error'}`, () => {
    assert.deepEqual(submitForm(fields).issues, expectedIssues);
  });
}

/** Returns what a store with `ownFields` prints after the company's shelf lives go from `previousFields` to `fields`. */
function resolveAfterCompanyEdit(ownFields, previousFields, fields) {
  const [previousProduct, product] = [previousFields, fields].map((shelfLives) =>
    normalizeShelfLives({ storageShelfLives: {}, ...shelfLives }),
  );
  const override = { ...createOverride('salmon', 'centro'), ...ownFields };
  return resolveStoreProduct(product, applyCompanyEdit(override, previousProduct, product));
}

test("cutting the company's general shelf life removes a store's method that stood in for it", () => {
  const ownFields = { storageShelfLives: { chilled: 4 }, defaultStorageMethod: 'chilled' };

  const storeProduct = resolveAfterCompanyEdit(ownFields, { shelfLifeMinutes: 5 }, { shelfLifeMinutes: 2 });

  assert.equal(storeProduct.shelfLifeMinutes, 2);
});

test("cutting the company's general shelf life keeps a store's method that an owner set beyond it", () => {
  const ownFields = { storageShelfLives: { frozen: 90 } };

  const storeProduct = resolveAfterCompanyEdit(ownFields, { shelfLifeMinutes: 5 }, { shelfLifeMinutes: 2 });

  assert.deepEqual(storeProduct.storageShelfLives, { frozen: 90 });
});

test("adding a short method for the company keeps a store's other method", () => {
  const storeProduct = resolveAfterCompanyEdit(
    { storageShelfLives: { chilled: 3 } },
    { storageShelfLives: { frozen: 90 } },
    { storageShelfLives: { frozen: 90, room: 1 } },
  );

  assert.equal(storeProduct.storageShelfLives.chilled, 3);
});

test('a group typed without its accents or case joins the existing group', () => {
  assert.equal(matchGroupName('hortifruti', ['Carnes', 'Hortifrúti']), 'Hortifrúti');
});

test('normalizeShelfLives leaves a shorter thawing value aside when it infers the default method', () => {
  const storageShelfLives = { chilled: 2880, frozen: 43_200, thawing: 1440 };

  const { defaultStorageMethod, shelfLifeMinutes } = normalizeShelfLives({ storageShelfLives, shelfLifeMinutes: 0 });

  assert.deepEqual([defaultStorageMethod, shelfLifeMinutes], ['chilled', 2880]);
});
