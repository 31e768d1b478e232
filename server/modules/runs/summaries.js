// A summary gains its fields in place. On Node 20, `{...run, field}` builds a hidden class for each object, and a page
// of them made the garbage collector delay every other request.
import { computeStatusFields } from '@prumo/domain/checklists';
import { applyEquipmentList } from '../equipment/runTasks.js';
import { assignRunScores } from '../scores/service.js';

/** The SQL counts the template's tasks. It returns `answeredTaskIds` for a template whose tasks repeat. */
function buildSummary({ answeredTaskIds, ...run }, now) {
  if (run.tasks) Object.assign(run, applyEquipmentList({ tasks: run.tasks }, run.equipment));
  if (answeredTaskIds) run.answeredCount = run.tasks.filter(({ id }) => answeredTaskIds.includes(id)).length;
  return Object.assign(run, computeStatusFields(run, now));
}

/**
 * Returns summary `rows` with their status at `now` and what they derive from their tasks: the tasks per equipment,
 * their counts and the score. A row has `tasks` whenever one of those needs them. The result keeps them only with
 * `includesTasks`.
 */
export async function completeRunSummaries(client, rows, { includesTasks, now }) {
  const runs = rows.map((row) => buildSummary(row, now));
  await assignRunScores(client, runs);
  return includesTasks ? runs : runs.map(({ tasks, ...run }) => run);
}
