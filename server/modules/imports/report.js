import { groupBy } from '@prumo/domain/collections';
import { IMPORT_COLUMNS } from '@prumo/domain/imports';

export const MAX_LISTED_COUNT = 1000;
const MAX_LISTED_CHANGE_COUNT = 50;

/** Lists the errors in row order. One cell can fail the same rule for several stores, which is listed once. */
function listErrors({ kind, locale, file }, planErrors) {
  const defaultTitles = Object.fromEntries(IMPORT_COLUMNS[kind].map(({ field, names }) => [field, names[locale]]));
  const titles = { ...defaultTitles, ...file.columnTitles };
  const errors = [...file.errors, ...planErrors];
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

/** Collects the response from an import's plans. Its counts are complete, and its lists are cut at MAX_LISTED_COUNT. */
export function createReportBuilder(upload, stores) {
  const storesById = new Map(stores.map((store) => [store.id, store]));
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const listedItems = { created: [], updated: [] };
  const supplierNames = [];
  const planErrors = [];

  function addItem(item) {
    counts[item.status] += 1;
    if (counts[item.status] <= MAX_LISTED_COUNT) listedItems[item.status]?.push(describeItem(item, storesById));
  }

  return {
    addPlan({ items, newSuppliers = [] }) {
      for (const { name } of newSuppliers) supplierNames.push(name);
      for (const item of items) {
        for (const error of item.errors) planErrors.push(error);
        if (item.errors.length === 0) addItem(item);
      }
    },
    hasErrors: () => upload.file.errors.length + planErrors.length > 0,
    buildReport() {
      const errors = listErrors(upload, planErrors);
      return {
        createdCount: counts.created,
        updatedCount: counts.updated,
        unchangedCount: counts.unchanged,
        items: [...listedItems.updated, ...listedItems.created].slice(0, MAX_LISTED_COUNT),
        createdSupplierCount: supplierNames.length,
        createdSupplierNames: supplierNames.slice(0, MAX_LISTED_COUNT),
        ignoredColumnNames: upload.file.ignoredColumnNames,
        errorCount: errors.length + upload.file.omittedErrorCount,
        errors: errors.slice(0, MAX_LISTED_COUNT),
        isApplied: false,
      };
    },
  };
}
