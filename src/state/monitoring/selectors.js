import { isManagerRole } from '@prumo/domain/access';
import { listTodayRuns } from '@prumo/domain/checklists';
import { isActionOverdue } from '@prumo/domain/correctiveActions';
import { getDocumentStatus } from '@prumo/domain/documents';
import { countRunsByStatus } from '@prumo/domain/monitoring';
import { getLocalDate } from '@prumo/domain/time';
import { createSelector } from '@reduxjs/toolkit';
import { selectRunPlan, selectSchedules, selectTemplates } from '../checklists/selectors';
import { selectOpenActions } from '../correctiveActions/selectors';
import { selectRecords, selectRecordsWhere } from '../records/selectors';

/** Selects the alerts of the working set, newest first: every open one, and the resolved ones of recent runs. */
export const selectAlerts = createSelector(
  (state) => selectRecords(state, 'alert'),
  (alerts) => [...alerts].sort((left, right) => right.createdAt.localeCompare(left.createdAt)),
);

/** Selects the row of GET /dashboard for a synced `store`, with the unsent changes. It is new on each call. */
export function selectDashboardRow(state, store, now) {
  const { id: storeId, name, timezone, companyId, companyName } = store;
  const storedRuns = selectRecordsWhere(state, 'run', 'storeId', storeId);
  const alerts = selectRecordsWhere(state, 'alert', 'storeId', storeId);
  const openActions = selectOpenActions(state, storeId);
  const documents = selectRecordsWhere(state, 'document', 'storeId', storeId);
  const isExpired = (document) => getDocumentStatus(document, getLocalDate(now, timezone)) === 'expired';
  const date = getLocalDate(now, timezone);
  return {
    storeId,
    name,
    timezone,
    companyId,
    companyName,
    date,
    isClosed: store.closedDates.includes(date),
    ...countRunsByStatus(listTodayRuns({ storedRuns, plan: selectRunPlan(state, storeId), store, now }), date, now),
    openAlertCount: alerts.filter((alert) => !alert.resolvedAt).length,
    openActionCount: openActions.length,
    overdueActionCount: openActions.filter((action) => isActionOverdue(action, now)).length,
    expiredDocumentCount: documents.filter(isExpired).length,
    // An auditor has only their own schedules, so for them this is unknown.
    hasSchedules: isManagerRole(store.role) ? selectSchedules(state, storeId).some(({ active }) => active) : null,
    hasTemplates: selectTemplates(state, companyId).length > 0,
  };
}
