import { selectRecordsWhere } from '../records/selectors';

/** The result is new on each call. */
export function selectOpenAlertIds(state, actionId) {
  const alerts = selectRecordsWhere(state, 'alert', 'correctiveActionId', actionId);
  return alerts.filter((alert) => !alert.resolvedAt).map((alert) => alert.id);
}

/** The result is new on each call. */
export function selectOpenActions(state, storeId) {
  return selectRecordsWhere(state, 'correctiveAction', 'storeId', storeId).filter((action) => !action.closedAt);
}
