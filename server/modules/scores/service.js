import { computeRunScore } from '@prumo/domain/checklists';
import { groupBy } from '@prumo/domain/collections';
import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { applyEquipmentList } from '../equipment/runTasks.js';
import { listScoreAnswers, listScoredRuns } from './queries.js';

/** Sets the fields of `computeRunScore` on each of `runs`. A run that `isScored` must have its `tasks`. */
export async function assignRunScores(client, runs) {
  const scoredRunIds = runs.filter((run) => run.isScored && run.finishedAt).map((run) => run.id);
  const answers = scoredRunIds.length > 0 ? await listScoreAnswers(client, scoredRunIds) : [];
  const answersByRunId = groupBy(answers, (answer) => answer.runId);
  for (const run of runs) Object.assign(run, computeRunScore(run, answersByRunId.get(run.id) ?? []));
}

export async function listScores({ pool }, { store: storeId, template: templateId, from, to, cursor, limit }) {
  const cursorValues = parseCursor(cursor, [instantSchema, idSchema]);
  const rows = await listScoredRuns(pool, { storeId, templateId, from, to, cursorValues, limit });
  const { items, nextCursor } = buildPage(rows, limit, (run) => [run.finishedAt, run.id]);
  const runs = items.map((run) => applyEquipmentList(run, run.equipment));
  await assignRunScores(pool, runs);
  return { items: runs.map(({ tasks, taskCount, equipment, isScored, ...score }) => score), nextCursor };
}
