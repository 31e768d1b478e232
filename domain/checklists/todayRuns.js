import { addDays, addMilliseconds, getLocalDate, HOUR_MS } from '../time/index.js';
import { attachEquipment } from './equipment.js';
import { applyClosedDates } from './runChanges.js';
import { listScheduledRuns } from './runs.js';

const CARRY_OVER_MS = 6 * HOUR_MS;

/** Completes a run that the device derived with the fields that the server would send for it. */
export function attachTemplate(run, template, equipmentList) {
  const { name, tasks, isScored, version: templateVersion } = template;
  const fields = { name, tasks, isScored, templateVersion, answers: [], startedAt: null, finishedAt: null };
  return attachEquipment({ ...run, ...fields }, equipmentList);
}

/** Tells whether the unfinished `run` is still in Tasks, where it stays for 6 hours after it becomes missed. */
export function isWithinCarryOver(run, now) {
  return now < addMilliseconds(run.missedAt, CARRY_OVER_MS);
}

/** A run of an earlier date that is finished after midnight stays for as long, so that its finish is seen. */
function isCarriedOver(run, store, now) {
  if (!run.finishedAt) return !run.excusedAt && isWithinCarryOver(run, now);
  return (
    getLocalDate(run.finishedAt, store.timezone) > run.date && now < addMilliseconds(run.finishedAt, CARRY_OVER_MS)
  );
}

/** Lists today and the earlier dates that can have a run to carry over. An overnight run is missed two days later. */
function listCurrentDates(store, now) {
  const today = getLocalDate(now, store.timezone);
  const firstDate = addDays(getLocalDate(addMilliseconds(now, -CARRY_OVER_MS), store.timezone), -1);
  return [...new Set([firstDate, addDays(today, -1), today])];
}

/**
 * Lists the store's runs for today by due time: the `storedRuns` that are not cancelled, and those that `plan`,
 * `{schedules, templates, equipmentList, excludedRunIds}`, calls for beyond them.
 */
export function listTodayRuns({ storedRuns, plan, store, now }) {
  const today = getLocalDate(now, store.timezone);
  const knownRunIds = new Set([...storedRuns.map((run) => run.id), ...plan.excludedRunIds]);
  const findTemplate = (templateId) => plan.templates.find((template) => template.id === templateId);
  // Deriving a run takes time-zone arithmetic and a hash, so the dates that have a stored run are skipped.
  const storedKeys = new Set(storedRuns.map((run) => `${run.scheduleId}/${run.date}`));
  const derivedRuns = listCurrentDates(store, now)
    .flatMap((date) =>
      plan.schedules
        .filter((schedule) => !storedKeys.has(`${schedule.id}/${date}`))
        .flatMap((schedule) => listScheduledRuns(schedule, store, date, date)),
    )
    .filter((run) => !knownRunIds.has(run.id))
    .map((run) => attachTemplate(run, findTemplate(run.templateId), plan.equipmentList));

  return [...storedRuns.map((run) => applyClosedDates(run, store, now)), ...derivedRuns]
    .filter((run) => !run.cancelledAt && (run.date === today || (run.date < today && isCarriedOver(run, store, now))))
    .sort((left, right) => left.dueAt.localeCompare(right.dueAt) || left.id.localeCompare(right.id));
}
