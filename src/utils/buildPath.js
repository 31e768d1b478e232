/** Returns `pathname` with a query string of the `parameters` that are not null, undefined or empty. */
export default function buildPath(pathname, parameters) {
  const query = Object.entries(parameters)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return query ? `${pathname}?${query}` : pathname;
}
