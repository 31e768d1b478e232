import buildPath from '../../utils/buildPath';

const PAGE_SIZE = 50;

export const getLabelSource = (labelId) => ({ path: `/labels/${labelId}`, isDocument: true });

export function getRecentLabelsSource(storeId) {
  return { path: buildPath('/labels', { store: storeId, limit: PAGE_SIZE }), isPaged: true };
}

export function getBacklogSource(storeId) {
  return { path: buildPath('/labels/backlog', { store: storeId }), isDocument: true };
}

export function getBacklogLabelsSource(storeId) {
  return { path: buildPath('/labels', { store: storeId, status: 'backlog', limit: PAGE_SIZE }), isPaged: true };
}

/** Open labels come in the API's largest pages, so that the first one usually gives the count of their containers. */
export function getLabelSearchSource(companyId, { text, isOpenOnly }) {
  const parameters = { company: companyId, text, ...(isOpenOnly ? { status: 'open' } : { limit: PAGE_SIZE }) };
  return { path: buildPath('/labels/search', parameters), isPaged: true };
}
