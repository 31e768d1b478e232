// Selects a page of runs. The most selective filter chooses the scans: queries that each read an index newest first
// and stop after a page of matches. Every scan applies all of the filters, and the page is the newest of their union.
import { queryRows } from '../../database/rows.js';

const NEWEST_FIRST = 'ORDER BY date DESC, start_at DESC, id DESC';
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const CURRENT_STATUSES = ['pending', 'in_progress'];
const PREDICATES_BY_RARE_STATUS = {
  cancelled: 'r.cancelled_at IS NOT NULL',
  excused: 'r.excused_at IS NOT NULL',
  abandoned: 'r.schedule_id IS NULL',
};

// A scalar subquery is evaluated per run, whereas PostgreSQL may hash all rows of an EXISTS.
const HAS_ANSWER = '(SELECT true FROM answers WHERE run_id = r.id LIMIT 1)';
const buildTagCondition = (tagSql) => `(SELECT true FROM run_tags WHERE run_id = r.id AND tag = ${tagSql})`;

/** `bindValue(value)` adds a query parameter and returns its placeholder. */
function buildConditions(filter, bindValue) {
  const { status, assignee, userId, flag, search, now } = filter;
  const [cursorDate, cursorStartAt, cursorId] = filter.cursorValues;
  // Without coalesce, PostgreSQL expects a single match, and so sees no gain in an ordered scan.
  const hasStatus = (name) => `coalesce(run_status(r, ${bindValue(now)}) = ${bindValue(name)}, false)`;
  return [
    buildPeriodCondition(filter, bindValue),
    filter.isCurrentOnly ? 'r.cancelled_at IS NULL' : `r.cancelled_at IS NULL OR ${HAS_ANSWER}`,
    filter.isCurrentOnly && `r.date = ${bindValue(filter.to)} OR r.missed_at > ${bindValue(now)}`,
    filter.excludesUpcoming && `r.start_at <= ${bindValue(now)} OR ${HAS_ANSWER}`,
    status === 'late' && `${hasStatus('late')} OR r.finished_at > r.due_at`,
    status === 'pending' && CURRENT_STATUSES.map(hasStatus).join(' OR '),
    status === 'pending' && 'r.schedule_id IS NOT NULL',
    status && !['late', 'pending'].includes(status) && hasStatus(status),
    assignee && `r.assignee_id = ${bindValue(assignee.userId)} OR r.assignee_role = ${bindValue(assignee.role)}`,
    userId &&
      `${bindValue(userId)} IN (r.assignee_id, r.finished_by_user_id) OR ${buildTagCondition(bindValue(userId))}`,
    flag && (flag === 'alert' ? 'r.has_alert' : buildTagCondition(bindValue(flag))),
    // IS TRUE keeps the subquery a hash lookup. As a join, it could discard the order of the scan.
    search && '((r.template_id, r.template_version) IN (SELECT * FROM matching_versions)) IS TRUE',
    search && 'EXISTS (SELECT FROM matching_versions)',
    cursorId &&
      `(r.date, r.start_at, r.id) < (${bindValue(cursorDate)}, ${bindValue(cursorStartAt)}, ${bindValue(cursorId)})`,
  ].filter(Boolean);
}

function buildPeriodCondition({ from, to, cursorValues: [cursorDate] }, bindValue) {
  return `date BETWEEN ${bindValue(from)} AND least(${bindValue(to)}::date, ${bindValue(cursorDate)}::date)`;
}

/** Returns predicates of the partial indexes on a store's runs that together cover the filter. */
function listIndexPredicates({ status, flag, now }, bindValue) {
  const isOpen = () => `r.finished_at IS NULL AND r.missed_at > ${bindValue(now)}`;
  if (CURRENT_STATUSES.includes(status)) return [isOpen()];
  if (!status || flag === 'alert') return ['true'];
  if (status === 'done') return ['r.finished_at <= r.due_at', 'r.finished_at > r.due_at'];
  if (status === 'late') return [isOpen(), 'r.finished_at > r.due_at'];
  return [`r.finished_at IS NULL AND ${PREDICATES_BY_RARE_STATUS[status] ?? 'true'}`];
}

/**
 * Selects the newest `rowCountSql` runs, and a few more, of all rows `key` of `keysSql` together.
 * `buildMatchesSql(rangeSql)` selects one key's matching runs within `rangeSql`, newest first.
 *
 * Reading a page for each key would read 200 pages for 200 stores. Instead, each key gives an equal share of one page.
 * That sample's oldest run is a `cutoff` for the real page, and only a key whose share ends above it is read further.
 */
function buildMergedScan(keysSql, buildMatchesSql, rowCountSql) {
  const remainingRangeSql = `
    (date, start_at, id) < (key.last_date, key.last_start_at, key.last_id)
    AND (date, start_at, id) > (key.cutoff_date, key.cutoff_start_at, key.cutoff_id)`;
  return `
    WITH keys AS (${keysSql}),
      share AS (SELECT ceil(${rowCountSql} / greatest(count(*), 1.0))::integer AS row_count FROM keys),
      sample AS (
        SELECT * FROM keys key CROSS JOIN LATERAL (
          SELECT *, row_number() OVER (${NEWEST_FIRST}) = (SELECT row_count FROM share) AS is_last
          FROM (${buildMatchesSql('true')} LIMIT (SELECT row_count FROM share)) matches) page),
      cutoff (cutoff_date, cutoff_start_at, cutoff_id) AS (
        (SELECT date, start_at, id FROM sample ${NEWEST_FIRST} OFFSET ${rowCountSql} - 1)
        UNION ALL SELECT '-infinity', '-infinity', '${NIL_UUID}'
        ORDER BY 1 DESC, 2 DESC, 3 DESC LIMIT 1),
      unfinished_keys AS (
        SELECT *, date AS last_date, start_at AS last_start_at, id AS last_id FROM sample, cutoff
        WHERE is_last AND (date, start_at, id) > (cutoff_date, cutoff_start_at, cutoff_id))
    SELECT id, date, start_at FROM sample
    UNION ALL SELECT page.* FROM unfinished_keys key
      CROSS JOIN LATERAL (${buildMatchesSql(remainingRangeSql)} LIMIT ${rowCountSql}) page`;
}

function buildScans(filter, bindValue) {
  const { status, assignee, userId, flag, search } = filter;
  const conditionsSql = `(${buildConditions(filter, bindValue).join(') AND (')})`;
  // PostgreSQL plans for an average store, and would sort all runs of a large one if it saw a limit above that average.
  const rowCountSql = `(SELECT ${bindValue(filter.limit + 1)}::integer)`;
  // The indexes of users and tags are ordered by date alone, so their scans finish the page's last date.
  const datePageSql = `ORDER BY date DESC FETCH FIRST ${rowCountSql} ROWS WITH TIES`;

  const buildStoreScan = (predicate) =>
    buildMergedScan(
      'SELECT unnest($1::uuid[]) AS store_id',
      (rangeSql) => `
        SELECT id, date, start_at FROM runs r
        WHERE r.store_id = key.store_id AND ${predicate} AND ${conditionsSql} AND ${rangeSql} ${NEWEST_FIRST}`,
      rowCountSql,
    );

  const buildUserScan = (columnName, id) => `
    SELECT id, date, start_at FROM runs r
    WHERE ${columnName} = ${bindValue(id)} AND store_id = ANY($1) AND ${conditionsSql} ${datePageSql}`;

  /** Looks up the runs that `indexSql` selects from an index alone, in the order `orderSql`. */
  const buildLookupSql = (indexSql, orderSql) => `
    SELECT *
    FROM (${indexSql} AND store_id = ANY($1) AND ${buildPeriodCondition(filter, bindValue)} ${orderSql}) entry,
      LATERAL (SELECT start_at AS run_start_at FROM runs r WHERE r.id = entry.id AND ${conditionsSql} LIMIT 1) run`;

  const buildTagScan = (tag) => {
    const indexSql = `SELECT run_id AS id, date FROM run_tags WHERE company_id = key.company_id AND tag = ${bindValue(tag)}`;
    return `
      SELECT id, date, run_start_at AS start_at FROM scope_companies key
      CROSS JOIN LATERAL (${buildLookupSql(indexSql, 'ORDER BY date DESC')} ${datePageSql}) page`;
  };

  const buildTemplateScan = () =>
    buildMergedScan(
      'SELECT template_id, array_agg(version) AS versions FROM matching_versions GROUP BY template_id',
      (rangeSql) => {
        const indexSql = `
          SELECT id, date, start_at FROM runs
          WHERE template_id = key.template_id AND template_version = ANY(key.versions) AND ${rangeSql}`;
        return `SELECT id, date, start_at FROM (${buildLookupSql(indexSql, NEWEST_FIRST)}) runs ${NEWEST_FIRST}`;
      },
      rowCountSql,
    );

  if (!CURRENT_STATUSES.includes(status)) {
    if (userId) {
      return [buildUserScan('assignee_id', userId), buildUserScan('finished_by_user_id', userId), buildTagScan(userId)];
    }
    if (flag && flag !== 'alert') return [buildTagScan(flag)];
    if (search && !flag && filter.storeIds.length > 1) return [buildTemplateScan()];
    if (assignee) {
      return [
        buildUserScan('assignee_id', assignee.userId),
        buildStoreScan(`r.assignee_role = ${bindValue(assignee.role)}`),
      ];
    }
  }
  return listIndexPredicates(filter, bindValue).map(buildStoreScan);
}

/**
 * Returns `{id, date, startAt}` of up to `limit + 1` runs of `storeIds`, newest first. `assignee` is a member, `search`
 * is normalized text, and `cursorValues` is a run's date, startAt and id.
 */
export function listRunKeys(client, filter) {
  const values = [filter.storeIds];
  const bindValue = (value) => `$${values.push(value)}`;
  return queryRows(
    client,
    `WITH scope_companies AS (SELECT DISTINCT company_id FROM stores WHERE id = ANY($1)),
       matching_versions AS (
         SELECT v.template_id, v.version
         FROM scope_companies JOIN templates t USING (company_id) JOIN template_versions v ON v.template_id = t.id
         WHERE strpos(v.search_name, ${bindValue(filter.search)}) > 0)
     SELECT id, date, start_at FROM ((${buildScans(filter, bindValue).join(') UNION (')})) matches
     ${NEWEST_FIRST} LIMIT ${bindValue(filter.limit + 1)}`,
    values,
  );
}
