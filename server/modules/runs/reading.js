import { isMonitoringRole } from '@prumo/domain/access';
import { groupAnswers } from '@prumo/domain/checklists';
import { normalizeText } from '@prumo/domain/input';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { dateSchema, idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { findRow } from '../../database/rows.js';
import { listRunKeys } from './historyQueries.js';
import { findRunSummary, listRunAnswers, listRunSummaries } from './readingQueries.js';
import { completeRunSummaries } from './summaries.js';

// Building a batch of runs and their answers blocks every other request.
const RUN_BATCH_SIZE = 50;

async function assignAnswers(pool, runs, isMonitoring) {
  const answersByRunId = new Map(runs.map((run) => [run.id, []]));
  for (const answer of await listRunAnswers(pool, [...answersByRunId.keys()], { includesAlerts: isMonitoring })) {
    answersByRunId.get(answer.runId).push(answer);
  }
  const hiddenGroups = !isMonitoring && { previousAnswers: [], conflictingAnswers: [] };
  for (const run of runs) Object.assign(run, groupAnswers(answersByRunId.get(run.id)), hiddenGroups);
}

export async function getRun({ pool, clock }, member, runId) {
  const row = await findRunSummary(pool, runId);
  const [run] = await completeRunSummaries(pool, [row], { includesTasks: true, now: clock.now().toISOString() });
  await assignAnswers(pool, [run], isMonitoringRole(member.role));
  const { lat, lng, radiusM } = await findRow(pool, 'stores', run.storeId);
  return { ...run, storePosition: lat === null ? null : { lat, lng, radiusM } };
}

async function loadRuns(pool, runIds, { includesAnswers, isMonitoring, now }) {
  const runs = [];
  for (let offset = 0; offset < runIds.length; offset += RUN_BATCH_SIZE) {
    const batchIds = runIds.slice(offset, offset + RUN_BATCH_SIZE);
    const rows = await listRunSummaries(pool, batchIds, { includesTasks: includesAnswers });
    const batch = await completeRunSummaries(pool, rows, { includesTasks: includesAnswers, now });
    if (includesAnswers) await assignAnswers(pool, batch, isMonitoring);
    runs.push(...batch);
  }
  return runs;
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
  const runKeys = await listRunKeys(pool, {
    ...query,
    ...(await resolvePeriod(pool, query, now)),
    storeIds,
    now,
    assignee: !isMonitoring || query.assignee === 'me' ? member : null,
    search: query.search && normalizeText(query.search),
    cursorValues: parseCursor(query.cursor, [dateSchema, instantSchema, idSchema]),
    excludesUpcoming: query.exclude === 'upcoming',
  });
  const { items, nextCursor } = buildPage(runKeys, query.limit, ({ date, startAt, id }) => [date, startAt, id]);
  const runIds = items.map(({ id }) => id);
  return { items: await loadRuns(pool, runIds, { includesAnswers, isMonitoring, now }), nextCursor };
}
