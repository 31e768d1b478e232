import { isMonitoringRole } from '@prumo/domain/access';
import { addRunStatus, groupAnswers } from '@prumo/domain/checklists';
import { normalizeText } from '@prumo/domain/input';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { dateSchema, idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { findRow } from '../../database/rows.js';
import { listRunIds } from './historyQueries.js';
import { findRunSummary, listRunAnswers, listRunSummaries } from './readingQueries.js';
import { completeRunSummaries } from './summaries.js';

async function addAnswers(pool, runs, isMonitoring) {
  const answersByRunId = new Map(runs.map((run) => [run.id, []]));
  for (const answer of await listRunAnswers(pool, [...answersByRunId.keys()], { includesAlerts: isMonitoring })) {
    answersByRunId.get(answer.runId).push(answer);
  }
  const hiddenGroups = !isMonitoring && { previousAnswers: [], conflictingAnswers: [] };
  return runs.map((run) => ({ ...run, ...groupAnswers(answersByRunId.get(run.id)), ...hiddenGroups }));
}

export async function getRun({ pool, clock }, member, runId) {
  const [row] = await completeRunSummaries(pool, [await findRunSummary(pool, runId)], { includesTasks: true });
  const summary = addRunStatus(row, clock.now().toISOString());
  const [run] = await addAnswers(pool, [summary], isMonitoringRole(member.role));
  const { lat, lng, radiusM } = await findRow(pool, 'stores', run.storeId);
  return { ...run, storePosition: lat === null ? null : { lat, lng, radiusM } };
}

/** Without dates or history filters, one store's list is its today, with yesterday's overnight runs. */
async function resolvePeriod(pool, { store, date, from, to, userId, flag }, now) {
  if (!store || date || from || to || userId || flag) {
    return { from: date ?? from ?? '-infinity', to: date ?? to ?? 'infinity', isCurrentOnly: false };
  }
  const today = getLocalDate(now, (await findRow(pool, 'stores', store)).timezone);
  return { from: addDays(today, -1), to: today, isCurrentOnly: true };
}

/** Lists the runs of `storeIds`. `member` is null when they span companies, which staff cannot ask for. */
export async function listRuns({ pool, clock }, member, storeIds, query) {
  const now = clock.now().toISOString();
  const isMonitoring = !member || isMonitoringRole(member.role);
  const includesAnswers = query.include === 'answers';
  const runIds = await listRunIds(pool, {
    ...query,
    ...(await resolvePeriod(pool, query, now)),
    storeIds,
    now,
    assignee: !isMonitoring || query.assignee === 'me' ? member : null,
    search: query.search && normalizeText(query.search),
    cursorValues: parseCursor(query.cursor, [dateSchema, instantSchema, idSchema]),
    excludesUpcoming: query.exclude === 'upcoming',
  });
  const rows = await listRunSummaries(pool, runIds, { includesTasks: includesAnswers });

  const { items, nextCursor } = buildPage(rows, query.limit, (run) => [run.date, run.startAt, run.id]);
  const summaries = await completeRunSummaries(pool, items, { includesTasks: includesAnswers });
  const runs = summaries.map((run) => addRunStatus(run, now));
  return { items: includesAnswers ? await addAnswers(pool, runs, isMonitoring) : runs, nextCursor };
}
