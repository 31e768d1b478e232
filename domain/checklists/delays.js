// A task with `afterTaskId` opens `delayMinutes` after the answer to that task, its prerequisite.
import { groupBy } from '../collections/index.js';
import { addMilliseconds, MINUTE_MS } from '../time/index.js';
import { getLatestAnswers, listUnansweredTasks } from './answers.js';

// Two devices can answer the two tasks, and their corrected clocks differ slightly.
const DELAY_TOLERANCE_MS = MINUTE_MS;

export function hasDelayedTasks(tasks) {
  return tasks.some((task) => task.afterTaskId);
}

/** When both tasks repeat for the same kind of equipment, each piece has its own delay. */
function isPrerequisite(candidateTask, task) {
  const isOtherEquipment =
    candidateTask.equipmentKind === task.equipmentKind && candidateTask.equipmentId !== task.equipmentId;
  return (candidateTask.templateTaskId ?? candidateTask.id) === task.afterTaskId && !isOtherEquipment;
}

const getDelayEnd = (task, { answeredAt }) => addMilliseconds(answeredAt, task.delayMinutes * MINUTE_MS);

/**
 * Returns `{prerequisite, opensAt}` for a delayed `task` of `run`. `opensAt` is null while `prerequisite` is unanswered.
 * Returns null when `task` has no delay or already has evidence, and when its prerequisite was skipped or not asked.
 */
export function getTaskDelay(task, run) {
  if (!task.afterTaskId || run.answers.some((answer) => answer.taskDefId === task.id && !answer.isSkipped)) return null;
  const answersByTaskId = getLatestAnswers(run.answers);
  const delays = run.tasks
    .filter((candidateTask) => isPrerequisite(candidateTask, task) && !answersByTaskId.get(candidateTask.id)?.isSkipped)
    .map((prerequisite) => {
      const answer = answersByTaskId.get(prerequisite.id);
      return { prerequisite, opensAt: answer ? getDelayEnd(task, answer) : null };
    });
  const unstartedDelay = delays.find(({ opensAt }) => opensAt === null);
  return unstartedDelay ?? delays.sort((left, right) => right.opensAt.localeCompare(left.opensAt))[0] ?? null;
}

export function isTaskOpen(task, run, now) {
  const delay = getTaskDelay(task, run);
  return delay === null || (delay.opensAt !== null && delay.opensAt <= now);
}

/**
 * Returns the unanswered task to show after `previousTask`, which is optional, or null when there is none.
 * Open tasks come before those that wait for a delay.
 */
export function findNextTask(run, now, previousTask) {
  const remainingTasks = listUnansweredTasks(run.tasks, run.answers).filter(({ id }) => id !== previousTask?.id);
  const openTasks = remainingTasks.filter((task) => isTaskOpen(task, run, now));
  return (
    openTasks.find(({ order }) => order > (previousTask?.order ?? -1)) ?? openTasks[0] ?? remainingTasks[0] ?? null
  );
}

/** Tells whether `answer` was given before its task opened. `runAnswers` is oldest first, and each has its `task`. */
export function isAnsweredBeforeDelay(answer, runAnswers) {
  const { task, answeredAt } = answer;
  if (!task.afterTaskId || answer.isSkipped) return false;

  const prerequisiteAnswers = runAnswers.filter(
    (candidate) => !candidate.isSkipped && isPrerequisite(candidate.task, task),
  );
  return [...groupBy(prerequisiteAnswers, ({ taskDefId }) => taskDefId).values()].some((taskAnswers) => {
    // A correction of the prerequisite after `answer` does not move the start of the delay.
    const startAnswer = taskAnswers.filter((candidate) => candidate.answeredAt <= answeredAt).at(-1) ?? taskAnswers[0];
    return addMilliseconds(answeredAt, DELAY_TOLERANCE_MS) < getDelayEnd(task, startAnswer);
  });
}
