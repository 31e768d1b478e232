import { attachEquipment, hasDelayedTasks, isAssignedTo, isRunOutstanding } from '@prumo/domain/checklists';
import { buildRunDetails } from '@prumo/domain/monitoring';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord, selectRecords, selectRecordsWhere, selectStoredRecordsWhere } from '../records/selectors';
import { selectStore, selectUser } from '../scope/selectors';
import { selectEquipmentList } from './equipmentSelectors';

export const selectTemplates = (state, companyId) => selectRecordsWhere(state, 'template', 'companyId', companyId);
export const selectSchedules = (state, storeId) => selectRecordsWhere(state, 'schedule', 'storeId', storeId);

export const selectExtraAnswerNotices = (state) => selectRecords(state, 'extraAnswerNotice');

const selectExpandedRun = createSelector(
  (state, runId) => selectRecord(state, 'run', runId),
  (state, runId) => selectEquipmentList(state, selectRecord(state, 'run', runId)?.storeId),
  (run, equipmentList) => run && attachEquipment(run, equipmentList),
);

/** Selects the run `runId` with its answers and totals, or null when it is not in the working set. */
export const selectRun = createSelector(
  selectExpandedRun,
  (state, runId) => selectRecordsWhere(state, 'answer', 'runId', runId),
  (state, runId) => selectRecordsWhere(state, 'alert', 'runId', runId),
  (state, runId) => selectStore(state, selectRecord(state, 'run', runId)?.storeId),
  (run, answers, alerts, store) => (run && store ? buildRunDetails(run, answers, alerts, store) : null),
);

/** Selects the store's stored runs as `selectRun` does. The array is new on each call, so compare it shallowly. */
export function selectStoreRuns(state, storeId) {
  return selectRecordsWhere(state, 'run', 'storeId', storeId).flatMap((run) => selectRun(state, run.id) ?? []);
}

/** Selects the runs in progress that have a delayed task. The array is new on each call, so compare it shallowly. */
export function selectDelayedRuns(state) {
  return selectRecords(state, 'run')
    .filter((run) => run.startedAt && isRunOutstanding(run) && hasDelayedTasks(run.tasks))
    .flatMap((run) => selectRun(state, run.id) ?? []);
}

function selectMember(state, storeId) {
  return { userId: selectUser(state)?.id, role: selectStore(state, storeId)?.role };
}

export function selectIsOwnRun(state, runId) {
  const run = selectRecord(state, 'run', runId);
  return run !== null && isAssignedTo(run, selectMember(state, run.storeId));
}

/**
 * Selects what `listTodayRuns` derives the store's runs from. It has only what the server has stored, because the
 * server would reject the answers to a run of an unsent schedule or template.
 */
export const selectRunPlan = createSelector(
  (state, storeId) => selectStoredRecordsWhere(state, 'schedule', 'storeId', storeId),
  (state, storeId) => selectStoredRecordsWhere(state, 'template', 'companyId', selectStore(state, storeId)?.companyId),
  (state) => selectRecords(state, 'excludedRun'),
  selectEquipmentList,
  (schedules, templates, excludedRuns, equipmentList) => ({
    schedules: schedules.filter((schedule) => templates.some((template) => template.id === schedule.templateId)),
    templates,
    equipmentList,
    excludedRunIds: excludedRuns.map((run) => run.id),
  }),
);
