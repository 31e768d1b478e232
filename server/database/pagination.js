import { idSchema } from '@prumo/domain/validation';
import { InvalidCursorError } from './errors.js';

const CURSOR_SEPARATOR = '_';
export const MAX_PAGE_CHILD_COUNT = 10_000;

/** Returns the sort values in `cursor`, parsed with `valueSchemas`, or one null per schema for the first page. */
export function parseCursor(cursor, valueSchemas) {
  if (!cursor) return valueSchemas.map(() => null);

  const values = cursor.split(CURSOR_SEPARATOR);
  return valueSchemas.map((schema, index) => {
    const result = schema.safeParse(values[index]);
    if (!result.success) throw new InvalidCursorError('cursor must be a nextCursor of this list');
    return result.data;
  });
}

/** Returns `{afterId, limit}` from the query of a list that is sorted by id. */
export function parseIdPage({ cursor, limit }) {
  const [afterId] = parseCursor(cursor, [idSchema]);
  return { afterId, limit };
}

/** Builds a list response from `rows`, which were selected with `LIMIT limit + 1`. */
export function buildPage(rows, limit, getSortValues = (row) => [row.id]) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? getSortValues(items.at(-1)).join(CURSOR_SEPARATOR) : null };
}

/**
 * Like `buildPage`, for `rows` that each embed `childCount` rows, such as lines. The page ends early at the row that
 * would exceed MAX_PAGE_CHILD_COUNT, but has at least one.
 */
export function buildNestedPage(rows, limit, getSortValues) {
  let childCount = 0;
  const fittingRows = rows.filter((row) => {
    childCount += row.childCount;
    return childCount <= MAX_PAGE_CHILD_COUNT;
  });
  return buildPage(rows, Math.min(limit, Math.max(1, fittingRows.length)), getSortValues);
}

/**
 * Builds the query for one page across the stores in $1. `storeRowsSql` selects the rows of `scope.store_id`, and
 * `pageSql` is ORDER BY and LIMIT on its output columns. It reads one page per store in index order, whereas
 * `store_id = ANY($1)` would sort all of the stores' rows.
 */
export function buildScopePageSql(storeRowsSql, pageSql) {
  return `
    SELECT store_page.* FROM unnest($1::uuid[]) AS scope (store_id)
    CROSS JOIN LATERAL (${storeRowsSql} ${pageSql}) store_page
    ${pageSql}`;
}
