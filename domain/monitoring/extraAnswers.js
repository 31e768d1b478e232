import { groupBy } from '../collections/index.js';

/** Summarizes a run's `conflictingAnswers` per author, as `{byUserName, answerCount, lastAnsweredAt}`. */
export function summarizeExtraAnswers({ conflictingAnswers }) {
  return [...groupBy(conflictingAnswers, (answer) => answer.byUserId).values()].map((answers) => ({
    byUserName: answers[0].byUserName,
    answerCount: answers.length,
    lastAnsweredAt: answers
      .map((answer) => answer.answeredAt)
      .sort()
      .pop(),
  }));
}
