import buildPath from '../../utils/buildPath';

export function getDocumentsSource(storeId) {
  return { path: buildPath('/documents', { store: storeId }) };
}
