// A store's counts and shopping lists are paged by week, newest first.
import { dateSchema } from '@prumo/domain/validation';
import { buildNestedPage, MAX_PAGE_CHILD_COUNT, parseCursor } from '../../database/pagination.js';
import { queryRows } from '../../database/rows.js';

export function parseWeekPage({ cursor, limit }) {
  const [beforeWeekStart] = parseCursor(cursor, [dateSchema]);
  return { beforeWeekStart, limit };
}

/** Counts the lines of each of `ids` in turn, and stops at the first line that no page could hold. */
async function countPageLines(client, ids, { tableName, columnName }) {
  const rows = await queryRows(
    client,
    `SELECT id, count(*) AS line_count FROM (
       SELECT week.id FROM unnest($1::uuid[]) WITH ORDINALITY AS week (id, index)
       CROSS JOIN LATERAL (SELECT FROM ${tableName} WHERE ${columnName} = week.id LIMIT $2) lines
       ORDER BY week.index LIMIT $2
     ) page_lines GROUP BY id`,
    [ids, MAX_PAGE_CHILD_COUNT + 1],
  );
  return new Map(rows.map(({ id, lineCount }) => [id, lineCount]));
}

/** Builds the page of `rows`, whose lines refer to them by `lineTable.columnName` in `lineTable.tableName`. */
export async function buildWeekPage(client, rows, limit, lineTable) {
  const ids = rows.map(({ id }) => id);
  const lineCountsById = await countPageLines(client, ids, lineTable);
  const weeks = rows.map(({ id, weekStart }) => ({ weekStart, childCount: lineCountsById.get(id) ?? 0 }));
  const { items, nextCursor } = buildNestedPage(weeks, limit, (week) => [week.weekStart]);
  return { items: rows.slice(0, items.length), nextCursor };
}
