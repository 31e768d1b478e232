/** The overrides, in all of the company's stores, with a shelf life that is longer than the company's. */
export const getExtendedOverridesSource = (companyId) => ({
  path: `/products/extended-shelf-lives?company=${companyId}`,
});
