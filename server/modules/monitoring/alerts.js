import { clampDeviceTime } from '@prumo/domain/time';
import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { findRow } from '../../database/rows.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { closeOpenAction } from '../correctiveActions/closing.js';
import { listOpenAlerts, lockStoreActions, resolveAlerts } from '../correctiveActions/writingQueries.js';
import { findAlert, listStoreAlerts } from './alertQueries.js';

export async function listAlerts({ pool }, storeIds, { status, cursor, limit }) {
  const cursorValues = parseCursor(cursor, [instantSchema, idSchema]);
  const rows = await listStoreAlerts(pool, { storeIds, isOpen: status === 'open', cursorValues, limit });
  return buildPage(rows, limit, (alert) => [alert.createdAt, alert.id]);
}

/** Resolving the last open alert of a corrective action closes that action. */
async function resolveOpenAlert(client, { id, correctiveActionId }, resolution) {
  await resolveAlerts(client, [id], resolution);
  if ((await listOpenAlerts(client, correctiveActionId)).length > 0) return;
  await closeOpenAction(client, await findRow(client, 'corrective_actions', correctiveActionId), resolution);
}

/** Keeps the first resolution. Its replay, the same note from the same user, succeeds; any other gets 409. */
export function resolveAlert({ pool, clock }, { userId }, { id, storeId }, { note, resolvedAt: claimedAt }) {
  return runTransaction(pool, async (client) => {
    await lockStoreActions(client, storeId);
    const alert = await findAlert(client, id);
    if (!alert) throw new NotFoundError(`Alert ${id} was deleted with its company`);

    if (!alert.resolvedAt) {
      const receivedAt = clock.now().toISOString();
      const resolvedAt = clampDeviceTime(claimedAt, { earliestAt: alert.answeredAt, receivedAt });
      await resolveOpenAlert(client, alert, { userId, note, resolvedAt, receivedAt });
    } else if (alert.resolvedByUserId !== userId || alert.resolutionNote !== note) {
      throw new ConflictError('alert_already_resolved', `Alert ${id} was resolved at ${alert.resolvedAt}`);
    }
    return findAlert(client, id);
  });
}
