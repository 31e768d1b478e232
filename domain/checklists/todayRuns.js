import { addDays, getLocalDate } from '../time/index.js';
import { listScheduledRuns } from './runs.js';

/** Completes a run that the phone derived with the fields that the server would send for it. */
export function attachTemplate(run, template) {
  const { name, tasks, version: templateVersion } = template;
  return { ...run, name, tasks, templateVersion, answers: [], startedAt: null, finishedAt: null };
}

/**
 * Lists the store's runs for today by due time: the `storedRuns` that are not cancelled, and those that `plan`,
 * `{schedules, templates, excludedRunIds}`, calls for beyond them.
 */
export function listTodayRuns({ storedRuns, plan, store, now }) {
  const today = getLocalDate(now, store.timezone);
  const knownRunIds = new Set([...storedRuns.map((run) => run.id), ...plan.excludedRunIds]);
  const findTemplate = (templateId) => plan.templates.find((template) => template.id === templateId);
  // Deriving a run takes time-zone arithmetic and a hash, so the dates that have a stored run are skipped.
  const storedKeys = new Set(storedRuns.map((run) => `${run.scheduleId}/${run.date}`));
  const derivedRuns = [addDays(today, -1), today]
    .flatMap((date) =>
      plan.schedules
        .filter((schedule) => !storedKeys.has(`${schedule.id}/${date}`))
        .flatMap((schedule) => listScheduledRuns(schedule, store, date, date)),
    )
    .filter((run) => !knownRunIds.has(run.id))
    .map((run) => attachTemplate(run, findTemplate(run.templateId)));

  return [...storedRuns, ...derivedRuns]
    .filter((run) => !run.cancelledAt && run.date <= today && run.missedAt > now)
    .sort((left, right) => left.dueAt.localeCompare(right.dueAt) || left.id.localeCompare(right.id));
}
