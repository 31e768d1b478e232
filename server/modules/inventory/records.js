import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { findRows, queryRows } from '../../database/rows.js';
import { COUNT_LINE_COLUMNS_SQL } from './countQueries.js';
import { IS_LIST_VISIBLE_SQL, SHOPPING_LINE_COLUMNS_SQL } from './listQueries.js';

// This week's count and last week's, also while it is Monday in UTC and still Sunday in the store.
const COUNT_AGE_DAYS = 14;
const LIST_AGE_DAYS = 28;

// The SQL form of `getCountKey` for the count `c`.
const COUNT_KEY_SQL = "c.store_id || to_char(c.week_start, ':YYYY-MM-DD')";

function buildRecentRowsSql(tableName, scope, ageDays) {
  return `SELECT * FROM ${tableName} WHERE store_id = ANY(${scope.storeIds}) AND week_start >= ${scope.date} - ${ageDays}`;
}

const buildCountsSql = (scope) => buildRecentRowsSql('inventory_counts', scope, COUNT_AGE_DAYS);
const buildListsSql = (scope) => buildRecentRowsSql('shopping_lists', scope, LIST_AGE_DAYS);

function loadCounts(client, countKeys) {
  return queryRows(
    client,
    `SELECT key AS id, c.store_id, c.week_start, c.status, c.version, c.submitted_at, u.name AS submitted_by_name
     FROM unnest($1::text[]) AS key
     JOIN inventory_counts c
       ON c.store_id = split_part(key, ':', 1)::uuid AND c.week_start = split_part(key, ':', 2)::date
     LEFT JOIN users u ON u.id = c.submitted_by`,
    [countKeys],
  );
}

function loadCountLines(client, ids) {
  return queryRows(
    client,
    `SELECT ${COUNT_LINE_COLUMNS_SQL}, ${COUNT_KEY_SQL} AS count_key
     FROM count_lines cl JOIN inventory_counts c ON c.id = cl.count_id LEFT JOIN users u ON u.id = cl.counted_by
     WHERE cl.id = ANY($1)`,
    [ids],
  );
}

export const inventoryRecordTypes = [
  {
    type: 'inventoryCount',
    roles: KITCHEN_ROLES,
    buildIdsSql: (scope) => `SELECT ${COUNT_KEY_SQL} AS id FROM (${buildCountsSql(scope)}) c`,
    loadRecords: loadCounts,
  },
  {
    type: 'countLine',
    roles: KITCHEN_ROLES,
    buildIdsSql: (scope) => `SELECT cl.id FROM (${buildCountsSql(scope)}) c JOIN count_lines cl ON cl.count_id = c.id`,
    loadRecords: loadCountLines,
  },
  {
    type: 'shoppingList',
    roles: MANAGER_ROLES,
    buildIdsSql: (scope) => `SELECT id FROM (${buildListsSql(scope)}) l WHERE ${IS_LIST_VISIBLE_SQL}`,
    loadRecords: (client, ids) => findRows(client, 'shopping_lists', ids),
  },
  {
    type: 'shoppingLine',
    roles: MANAGER_ROLES,
    buildIdsSql: (scope) => `SELECT sl.id FROM (${buildListsSql(scope)}) l JOIN shopping_lines sl ON sl.list_id = l.id`,
    loadRecords: (client, ids) =>
      queryRows(client, `SELECT id, company_id, ${SHOPPING_LINE_COLUMNS_SQL} FROM shopping_lines WHERE id = ANY($1)`, [
        ids,
      ]),
  },
];
