import { ConflictError } from '../../http/errors.js';

export function createFinishedError(runId, finishId, details) {
  return new ConflictError('run_already_finished', `Run ${runId} is already finished`, { finishId, ...details });
}

export function createIncompleteError(runId, unansweredTasks) {
  const taskDefIds = unansweredTasks.map((task) => task.id);
  return new ConflictError('run_incomplete', `Run ${runId} has ${taskDefIds.length} unanswered tasks`, { taskDefIds });
}
