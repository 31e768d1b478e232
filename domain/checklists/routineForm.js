// The routine form holds both kinds of recurrence and of windows, so that switching between them loses no input.
import { z } from 'zod';
import { pickFields } from '../collections/index.js';
import { getAssigneeKey, parseAssigneeKey } from './assignees.js';
import { routineFieldsSchema } from './scheduleSchemas.js';
import { assignWindowIds, buildRepeatingWindows, findRepetition } from './windows.js';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const DEFAULT_REPETITION = { firstTime: '08:00', lastTime: '22:00', intervalHours: 2, durationMinutes: 60 };
const PLAIN_FIELD_NAMES = ['templateId', 'storeIds', 'startDate', 'active', 'allowStoreTimes'];

/** Builds the routine that the form starts from: a daily one, or the equivalent of the standalone `schedule`. */
export function buildRoutineDraft({ id, store, today, templateId = null, schedule }) {
  return {
    id,
    companyId: store.companyId,
    templateId: schedule?.templateId ?? templateId,
    storeIds: [store.id],
    assigneeRole: schedule?.assigneeRole ?? 'staff',
    windows: [
      schedule ? pickFields(schedule, ['id', 'startTime', 'dueTime']) : { id, startTime: '08:00', dueTime: '10:00' },
    ],
    weekdays: schedule?.weekdays ?? WEEKDAYS,
    startDate: today,
    active: schedule?.active ?? true,
    allowStoreTimes: false,
    adoptSchedules: Boolean(schedule),
  };
}

/** Returns the person who has all `schedules` of a one-store routine, whom the form shows as its assignee, or null. */
function findSoleAssigneeId({ storeIds }, schedules) {
  const assigneeKeys = new Set(schedules.map(getAssigneeKey));
  return storeIds?.length === 1 && assigneeKeys.size === 1 ? schedules[0].assigneeId : null;
}

/** `schedules` are the routine's own, or the one that it will adopt. */
export function buildRoutineFormValues(routine, schedules, today) {
  const repetition = findRepetition(routine.windows);
  return {
    ...pickFields(routine, PLAIN_FIELD_NAMES),
    assigneeKey: findSoleAssigneeId(routine, schedules) ?? routine.assigneeRole,
    isMonthly: Boolean(routine.monthDay),
    weekdays: routine.monthDay ? WEEKDAYS : routine.weekdays,
    monthDay: routine.monthDay ?? Number(today.slice(-2)),
    monthInterval: routine.monthInterval ?? 1,
    isRepeating: repetition !== null,
    repetition: repetition ?? DEFAULT_REPETITION,
    windows: routine.windows,
  };
}

/** Builds the schema that turns the form's values into the request that saves `routine`. */
export function createRoutineFormSchema(routine, schedules, createId) {
  const personId = findSoleAssigneeId(routine, schedules);
  const isStored = Boolean(routine.version) && !routine.pendingEdit?.isNew;

  /** Undefined leaves the stores' own assignees as they are, so a person keeps their store when others are added. */
  function resolveAssigneeId(chosenId, storeIds) {
    if (storeIds?.length !== 1) return undefined;
    return chosenId === personId && (isStored || !chosenId) ? undefined : chosenId;
  }

  function buildFields(values) {
    const { assigneeId, assigneeRole } = parseAssigneeKey(values.assigneeKey);
    const windows = values.isRepeating ? buildRepeatingWindows(values.repetition) : values.windows;
    return {
      ...pickFields(values, PLAIN_FIELD_NAMES),
      ...pickFields(values, values.isMonthly ? ['monthDay', 'monthInterval'] : ['weekdays']),
      assigneeRole: assigneeRole ?? routine.assigneeRole,
      assigneeId: resolveAssigneeId(assigneeId, values.storeIds),
      windows: assignWindowIds(windows, routine.windows, createId),
      adoptSchedules: routine.adoptSchedules,
    };
  }
  return z.preprocess(buildFields, routineFieldsSchema);
}
