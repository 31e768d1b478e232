import buildPath from '../../utils/buildPath';

const PAGE_SIZE = 50;

export const getLabelSource = (labelId) => ({ path: `/labels/${labelId}`, isDocument: true });

export function getRecentLabelsSource(storeId) {
  return { path: buildPath('/labels', { store: storeId, limit: PAGE_SIZE }), isPaged: true };
}

/** Open labels are fetched whole, so that their containers can be counted. */
export function getLabelSearchSource(companyId, { text, isOpenOnly }) {
  const parameters = { company: companyId, text, ...(isOpenOnly ? { status: 'open' } : { limit: PAGE_SIZE }) };
  return { path: buildPath('/labels/search', parameters), isPaged: !isOpenOnly };
}
