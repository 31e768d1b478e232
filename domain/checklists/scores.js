import { groupBy } from '../collections/index.js';
import { getLatestAnswers, isAlertValue } from './answers.js';

/** A photo, or a reading without limits, cannot fail and would only raise the score. */
function isScoredAnswer({ task, isSkipped }) {
  return !isSkipped && (task.evidence === 'check' || task.min != null || task.max != null);
}

function computeScore(answers) {
  const scoredAnswers = answers.filter(isScoredAnswer);
  const scoredCount = scoredAnswers.length;
  const conformingCount = scoredAnswers.filter(({ task, value }) => !isAlertValue(task, value)).length;
  // Rounding must not turn a score with a failure into 100.
  const maxPercent = conformingCount === scoredCount ? 100 : 99;
  const scorePercent = scoredCount > 0 ? Math.min(maxPercent, Math.round((100 * conformingCount) / scoredCount)) : null;
  return { scorePercent, conformingCount, scoredCount };
}

/**
 * Returns `{scorePercent, conformingCount, scoredCount, sectionScores}`. Each section score has the first three and its
 * `section`, which is null for the tasks without one. Only a finished run of a scored template has a score.
 * `answers` are the run's answers without the conflicting ones, oldest first.
 */
export function computeRunScore({ isScored, finishedAt, tasks }, answers) {
  if (!isScored || !finishedAt) return { ...computeScore([]), sectionScores: [] };

  const answersByTaskId = getLatestAnswers(answers);
  const scoreTasks = (scoredTasks) => computeScore(scoredTasks.flatMap(({ id }) => answersByTaskId.get(id) ?? []));
  const sections = tasks.some((task) => task.section) ? [...groupBy(tasks, (task) => task.section ?? null)] : [];
  return {
    ...scoreTasks(tasks),
    sectionScores: sections.map(([section, sectionTasks]) => ({ section, ...scoreTasks(sectionTasks) })),
  };
}

/** Summarizes one or more `scores`, oldest first. */
export function computeScoreStatistics(scores) {
  const percents = scores.map((score) => score.scorePercent);
  return {
    latestPercent: percents.at(-1),
    meanPercent: Math.floor(percents.reduce((sum, percent) => sum + percent) / percents.length),
    minPercent: Math.min(...percents),
  };
}
