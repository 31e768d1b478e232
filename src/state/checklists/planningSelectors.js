import { isStoreInRoutine, listScheduleChanges } from '@prumo/domain/checklists';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords, selectRecordsWhere, selectStoredRecordsWhere } from '../records/selectors';
import { selectSyncedStores } from '../scope/selectors';
import { selectIsStoreSynced } from '../sync/slice';

// Only the run creation reads a schedule's savedAt, and no run derives from an unsent schedule.
const UNSENT_TIME = new Date(0).toISOString();

export const selectRoutines = (state, companyId) => selectRecordsWhere(state, 'routine', 'companyId', companyId);

/** Selects the schedules of the synced stores as they will be once the server has the company's unsent routines. */
export const selectPlannedSchedules = createSelector(
  (state) => selectRecords(state, 'schedule'),
  selectRoutines,
  (state, companyId) => selectStoredRecordsWhere(state, 'routine', 'companyId', companyId),
  selectSyncedStores,
  (_state, companyId) => companyId,
  (allSchedules, routines, storedRoutines, stores, companyId) => {
    const companyStoreIds = stores.filter((store) => store.companyId === companyId).map((store) => store.id);
    const hasRoutine = ({ routineId }) => !routineId || routines.some(({ id }) => id === routineId);
    const schedules = allSchedules.filter(
      (schedule) => companyStoreIds.includes(schedule.storeId) && hasRoutine(schedule),
    );
    const changedSchedules = routines
      .filter((routine) => routine.pendingEdit)
      .flatMap((routine) =>
        listScheduleChanges({
          routine,
          previousRoutine: storedRoutines.find(({ id }) => id === routine.id) ?? routine,
          storeIds: companyStoreIds.filter((storeId) => isStoreInRoutine(routine, storeId)),
          schedules,
          now: UNSENT_TIME,
        }),
      );
    const schedulesById = new Map([...schedules, ...changedSchedules].map((schedule) => [schedule.id, schedule]));
    return [...schedulesById.values()].filter((schedule) => !schedule.deletedAt);
  },
);

/** Tells whether an active schedule uses `template`, counting this device's unsent changes. */
export function selectIsTemplateScheduled(state, template) {
  const isUsedBy = (schedule) => schedule.active && schedule.templateId === template.id;
  const hasAllSchedules = template.isEditable && selectIsStoreSynced(state, null);
  return (
    selectPlannedSchedules(state, template.companyId).some(isUsedBy) ||
    Boolean(template.isScheduled && !hasAllSchedules)
  );
}
