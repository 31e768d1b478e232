import { computeRunScore, groupAnswers, listUnansweredTasks } from '../checklists/index.js';

/** Builds the run that GET /runs/:id returns, without its status, from the records of GET /sync. */
export function buildRunDetails(run, answerRecords, alerts, store) {
  // An unsent answer has no sequence yet.
  const getSequence = ({ sequence = Number.MAX_SAFE_INTEGER }) => sequence;
  const allAnswers = [...answerRecords]
    .sort((left, right) => getSequence(left) - getSequence(right))
    .map((answer) => ({ ...answer, alert: alerts.find((alert) => alert.id === answer.id) ?? null }));
  const groups = groupAnswers(allAnswers);
  const { name: storeName, timezone, lat, lng, radiusM } = store;
  return {
    storeName,
    timezone,
    ...run,
    ...groups,
    ...computeRunScore(run, groups.answers),
    storePosition: lat == null ? null : { lat, lng, radiusM },
    taskCount: run.tasks.length,
    answeredCount: run.tasks.length - listUnansweredTasks(run.tasks, groups.answers).length,
    conflictingCount: groups.conflictingAnswers.length,
    alertCount: alerts.length,
    openAlertCount: alerts.filter((alert) => !alert.resolvedAt).length,
    flags: [...new Set(allAnswers.flatMap((answer) => answer.flags))],
  };
}
