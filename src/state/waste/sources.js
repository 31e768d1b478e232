// A `filter` is `{companyId, storeId, month}`. A null `storeId` covers the company's stores in scope.
import buildPath from '../../utils/buildPath';

function buildReportPath(pathname, { companyId, storeId, month }) {
  return buildPath(pathname, { ...(storeId ? { store: storeId } : { company: companyId }), month });
}

export const getWasteSummarySource = (filter) => ({
  path: buildReportPath('/waste/summary', filter),
  isDocument: true,
});
export const getWasteEntriesSource = (filter) => ({ path: buildReportPath('/waste', filter) });
