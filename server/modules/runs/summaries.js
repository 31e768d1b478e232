import { applyEquipmentList } from '../equipment/runTasks.js';
import { addRunScores } from '../scores/service.js';

/** The SQL counts the template's tasks. It returns `answeredTaskIds` for a template whose tasks repeat. */
function expandSummary({ answeredTaskIds, ...row }) {
  if (!row.tasks) return row;
  const run = applyEquipmentList(row, row.equipment);
  if (!answeredTaskIds) return run;
  return { ...run, answeredCount: run.tasks.filter(({ id }) => answeredTaskIds.includes(id)).length };
}

/**
 * Adds what summary `rows` derive from their tasks: the tasks per equipment, their counts and the score.
 * A row has `tasks` whenever one of those needs them. The result keeps them only with `includesTasks`.
 */
export async function completeRunSummaries(client, rows, { includesTasks }) {
  const runs = await addRunScores(client, rows.map(expandSummary));
  return includesTasks ? runs : runs.map(({ tasks, ...run }) => run);
}
