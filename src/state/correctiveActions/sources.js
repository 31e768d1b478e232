import { addDays, getInstant } from '@prumo/domain/time';
import buildPath from '../../utils/buildPath';

const PAGE_SIZE = 30;

/** `status` is open or closed. Without `storeId`, the source covers every store that the user monitors. */
export function getActionsSource(storeId, status) {
  return { path: buildPath('/corrective-actions', { store: storeId, status, limit: PAGE_SIZE }), isPaged: true };
}

export function getActionSource(actionId) {
  return { path: `/corrective-actions/${actionId}`, isDocument: true };
}

/** The actions that were open in the period or on the day after it, on which its overnight runs end. */
export function getPeriodActionsSource(store, { from, to }) {
  const [since, until] = [from, addDays(to, 2)].map((date) => getInstant(date, '00:00', store.timezone));
  return { path: buildPath('/corrective-actions', { store: store.id, status: 'all', since, until, limit: PAGE_SIZE }) };
}
