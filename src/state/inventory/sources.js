// The working set has only recent counts and lists. These sources have all of them, for reading.
// A count or a list can have thousands of lines, so pages are short.
const PAGE_SIZE = 6;

export const getCountsSource = (storeId) => ({
  path: `/inventory-counts?store=${storeId}&limit=${PAGE_SIZE}`,
  isPaged: true,
});

export const getShoppingListsSource = (storeId) => ({
  path: `/shopping-lists?store=${storeId}&limit=${PAGE_SIZE}`,
  isPaged: true,
});
