/** Returns the only one of `stores`, or the one with `storeId`. Undefined stands for all stores. */
export function findShownStore(stores, storeId) {
  return stores.length === 1 ? stores[0] : stores.find(({ id }) => id === storeId);
}

export function hasSeveralCompanies(stores) {
  return stores.some((store) => store.companyId !== stores[0].companyId);
}

export function buildStoreOptions(stores) {
  const showsCompany = hasSeveralCompanies(stores);
  return stores.map((store) => ({
    value: store.id,
    label: store.name,
    ...(showsCompany && { description: store.companyName }),
  }));
}
