import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { ConflictError } from '../../http/errors.js';
import { findAlert, listStoreAlerts, resolveOpenAlert } from './alertQueries.js';

export async function listAlerts({ pool }, storeIds, { status, cursor, limit }) {
  const cursorValues = parseCursor(cursor, [instantSchema, idSchema]);
  const rows = await listStoreAlerts(pool, { storeIds, isOpen: status === 'open', cursorValues, limit });
  return buildPage(rows, limit, (alert) => [alert.createdAt, alert.id]);
}

/** Keeps the first resolution. Its replay, the same note from the same user, succeeds; any other gets 409. */
export async function resolveAlert({ pool, clock }, { userId }, alertId, { note }) {
  await resolveOpenAlert(pool, alertId, { userId, note, resolvedAt: clock.now() });
  const alert = await findAlert(pool, alertId);
  if (alert.resolvedByUserId !== userId || alert.resolutionNote !== note) {
    throw new ConflictError('alert_already_resolved', `Alert ${alertId} was resolved at ${alert.resolvedAt}`);
  }
  return alert;
}
