import { groupBy } from '@prumo/domain/collections';
import { IMPORT_COLUMNS } from '@prumo/domain/imports';

const MAX_LISTED_COUNT = 1000;
const MAX_LISTED_CHANGE_COUNT = 50;

/** Lists the errors in row order. One cell can fail the same rule for several stores, which is listed once. */
function listErrors({ kind, locale, file }, plan) {
  const defaultTitles = Object.fromEntries(IMPORT_COLUMNS[kind].map(({ field, names }) => [field, names[locale]]));
  const titles = { ...defaultTitles, ...file.columnTitles };
  const errors = [...file.errors, ...plan.items.flatMap((item) => item.errors)];
  const errorGroups = groupBy(errors, ({ rowNumber, field, code }) => `${rowNumber}:${field}:${code}`);
  return [...errorGroups.values()]
    .map(([{ rowNumber, field, code, details }]) => ({ rowNumber, columnName: titles[field] ?? null, code, details }))
    .sort((left, right) => left.rowNumber - right.rowNumber);
}

/** A company's edit can remove values of a store out of scope, which the caller must not see. */
function describeItem({ name, unit, email, status, changes }, storesById) {
  const visibleChanges = changes.filter(({ storeId }) => !storeId || storesById.has(storeId));
  return {
    name,
    unit,
    email,
    status,
    changeCount: visibleChanges.length,
    changes: visibleChanges
      .slice(0, MAX_LISTED_CHANGE_COUNT)
      .map(({ storeId, ...change }) => ({ ...change, storeName: storesById.get(storeId)?.name })),
  };
}

/** Builds the response for `plan`. Its counts are complete, and its lists are cut at MAX_LISTED_COUNT. */
export function buildReport(upload, plan, stores) {
  const storesById = new Map(stores.map((store) => [store.id, store]));
  const listItems = (status) => plan.items.filter((item) => item.status === status && item.errors.length === 0);
  const [createdItems, updatedItems, unchangedItems] = ['created', 'updated', 'unchanged'].map(listItems);
  const errors = listErrors(upload, plan);
  const { newSuppliers = [] } = plan;
  return {
    createdCount: createdItems.length,
    updatedCount: updatedItems.length,
    unchangedCount: unchangedItems.length,
    items: [...updatedItems, ...createdItems].slice(0, MAX_LISTED_COUNT).map((item) => describeItem(item, storesById)),
    createdSupplierCount: newSuppliers.length,
    createdSupplierNames: newSuppliers.slice(0, MAX_LISTED_COUNT).map(({ name }) => name),
    ignoredColumnNames: upload.file.ignoredColumnNames,
    errorCount: errors.length,
    errors: errors.slice(0, MAX_LISTED_COUNT),
    isApplied: false,
  };
}
