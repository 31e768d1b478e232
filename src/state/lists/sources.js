// A source describes one cached list of records that have an `id`:
//   path        The API path that fills it. A source without one is stored on this phone only.
//   key         Its cache key; defaults to `path`.
//   storeId     The store that its data belongs to, if there is one.
//   isPaged     Fetch one page at a time. Otherwise a refresh fetches every page.
//   readLimit   Read only this many cached records until the user asks for more. For lists without local writes.
//   isDocument  The response is one object rather than `{items, nextCursor}`.

const DOCUMENT_ID = 'document';

export function getListKey(source) {
  return source.key ?? source.path;
}

export function toDocumentRecord(document) {
  return { id: DOCUMENT_ID, document };
}

function buildChange(source, id, record) {
  return { listKey: getListKey(source), storeId: source.storeId ?? null, id, record };
}

/** Builds the change that adds `record` to `source`, or replaces the record with its id. */
export function putRecord(source, record) {
  return buildChange(source, record.id, record);
}

export function putDocument(source, document) {
  return putRecord(source, toDocumentRecord(document));
}

export function removeRecord(source, id) {
  return buildChange(source, id, null);
}
