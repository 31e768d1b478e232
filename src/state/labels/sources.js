const RECENT_PAGE_SIZE = 50;

/** The store's labels with copies that are neither used nor discarded, until 7 days after they expire. */
export const getOpenLabelsSource = (storeId) => ({ path: `/labels?store=${storeId}&status=open`, storeId });

export function getRecentLabelsSource(storeId) {
  return { path: `/labels?store=${storeId}&limit=${RECENT_PAGE_SIZE}`, storeId, isPaged: true };
}

export const getLabelSource = (labelId) => ({ path: `/labels/${labelId}`, isDocument: true });
export const getLabelUsageSource = (storeId) => ({ path: `/labels/usage?store=${storeId}`, storeId });
export const getPrintersSource = (storeId) => ({ path: `/printers?store=${storeId}`, storeId });

/** The id of the printer that this phone uses instead of the store's default. */
export const getPreferredPrinterSource = (storeId) => ({ key: `printer:${storeId}`, storeId, isDocument: true });
