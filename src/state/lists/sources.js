// A source describes one unbounded query, such as History, whose response is cached for reading only:
//   path        The API path that fills it.
//   key         Its cache key; defaults to `path`.
//   isPaged     Fetch one page at a time. Otherwise a refresh fetches every page.
//   readLimit   Read only this many cached items until the user asks for more.
//   isDocument  The response is one object rather than `{items, nextCursor}`.

export function getListKey(source) {
  return source.key ?? source.path;
}
