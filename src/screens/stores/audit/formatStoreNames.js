const MAX_LISTED_NAME_COUNT = 4;

/** Joins `storeNames`, shortening a long list to "A, B, C, D and 12 more". */
export default function formatStoreNames(t, storeNames) {
  const names = storeNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const hiddenCount = storeNames.length - MAX_LISTED_NAME_COUNT;
  return hiddenCount > 0 ? t('stores.namesAndMore', { names, hiddenCount }) : names;
}
