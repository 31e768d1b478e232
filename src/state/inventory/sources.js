// A count or a list can have thousands of lines, so pages are short.
const PAGE_SIZE = 6;

export const getCountsSource = (storeId) => ({
  path: `/inventory-counts?store=${storeId}&limit=${PAGE_SIZE}`,
  storeId,
  isPaged: true,
});

/** What this user typed in a count, as `{id: productId, text}`. It stays on the phone. */
export const getCountDraftSource = (storeId, weekStart) => ({ key: `countDraft/${storeId}/${weekStart}`, storeId });

export const getShoppingListsSource = (storeId) => ({
  path: `/shopping-lists?store=${storeId}&limit=${PAGE_SIZE}`,
  storeId,
  isPaged: true,
});

/** The suppliers of all of the user's stores in the company, so that an offline edit shows in each of them. */
export const getSuppliersSource = (companyId) => ({ path: `/suppliers?company=${companyId}` });
