import { getCaptureTime, getLatestAnswers } from './answers.js';

const getLatestInstant = (instants) => [...instants].sort().pop();

function listCountedAnswers(tasks, answers) {
  const answersByTaskId = getLatestAnswers(answers);
  return tasks.flatMap((task) => answersByTaskId.get(task.id) ?? []);
}

const hasEarlyAnswer = (answers) => answers.some((answer) => answer.flags.includes('early_answer'));

/**
 * Resolves the finish that `userId` made at `finishedAt`, once `answers` cover `tasks`. A finish is never dated before
 * an answer that counts. A colleague's later answer to a task that was already answered is in `extraAnswerIds`, as it
 * would be had the finish arrived at once.
 */
export function resolveFinish({ tasks, answers, userId, finishedAt }) {
  const isAfterFinish = (answer) => getCaptureTime(answer) > finishedAt;
  const answeredTaskIds = new Set(answers.filter((answer) => !isAfterFinish(answer)).map((answer) => answer.taskDefId));
  const isExtra = (answer) =>
    answer.byUserId !== userId && isAfterFinish(answer) && answeredTaskIds.has(answer.taskDefId);
  const acceptedAnswers = answers.filter((answer) => !isExtra(answer));
  const countedAnswers = listCountedAnswers(tasks, acceptedAnswers);
  return {
    finishedAt: getLatestInstant([finishedAt, ...countedAnswers.map(getCaptureTime)]),
    hasEarlyAnswer: hasEarlyAnswer(countedAnswers),
    extraAnswerIds: answers.filter(isExtra).map((answer) => answer.id),
  };
}

/** Builds the finish with which a manager closes a fully answered run: the time and author of its last answer. */
export function buildClosingFinish(tasks, answers) {
  const countedAnswers = listCountedAnswers(tasks, answers);
  const finishedAt = getLatestInstant(countedAnswers.map(getCaptureTime));
  return {
    finishedAt,
    finishReceivedAt: getLatestInstant(countedAnswers.map((answer) => answer.receivedAt)),
    finishedByUserId: countedAnswers.find((answer) => getCaptureTime(answer) === finishedAt).byUserId,
    hasEarlyAnswer: hasEarlyAnswer(countedAnswers),
  };
}
