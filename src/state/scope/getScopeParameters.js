/** Returns the query parameters for `storeId`, or for the company's stores in scope when it is null. */
export default function getScopeParameters({ storeId, companyId }) {
  return storeId ? { store: storeId } : { company: companyId };
}
