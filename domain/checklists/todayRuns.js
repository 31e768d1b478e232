import { addDays, getLocalDate } from '../time/index.js';
import { listScheduledRuns } from './runs.js';

/** Completes a run that the phone derived with the fields that the server would send for it. */
export function attachTemplate(run, template) {
  const { name, tasks, version: templateVersion } = template;
  return { ...run, name, tasks, templateVersion, answers: [], startedAt: null, finishedAt: null };
}

/** Lists the store's runs for today by due time: the `storedRuns`, and those that `assignments` calls for beyond them. */
export function listTodayRuns({ storedRuns, assignments, store, now }) {
  const today = getLocalDate(now, store.timezone);
  const knownRunIds = new Set([...storedRuns.map((run) => run.id), ...assignments.excludedRunIds]);
  const derivedRuns = assignments.schedules
    .flatMap((schedule) => listScheduledRuns(schedule, store, addDays(today, -1), today))
    .filter((run) => !knownRunIds.has(run.id))
    .map((run) =>
      attachTemplate(
        run,
        assignments.templates.find((template) => template.id === run.templateId),
      ),
    );

  return [...storedRuns, ...derivedRuns]
    .filter((run) => run.date <= today && run.missedAt > now)
    .sort((left, right) => Date.parse(left.dueAt) - Date.parse(right.dueAt));
}
