import { updateRow } from '../../database/rows.js';
import { deleteSubjectNotifications } from '../notifications/queries.js';
import { listOpenAlerts, moveAlerts, resolveAlerts, upsertOpenAction } from './writingQueries.js';

const listIds = (alerts) => alerts.map((alert) => alert.id);

async function moveToNewAction(client, closedAction, alerts) {
  const [{ answeredAt, createdAt }] = alerts;
  const { id } = await upsertOpenAction(client, { ...closedAction, openedAt: answeredAt, createdAt });
  await updateRow(client, 'corrective_actions', id, { emailedDate: closedAction.emailedDate });
  await moveAlerts(client, listIds(alerts), id);
}

/**
 * The user has not seen an alert that arrived after `lastAlertId`. A restore changes the order of arrival, so a resent
 * closing has `alertIds`, and of the other alerts covers only those that were stored when it was made.
 */
function wasAlertSeen({ id, isUnseen, createdAt }, { lastAlertId, alertIds, resolvedAt }) {
  if (!alertIds) return !isUnseen;
  return id === lastAlertId || alertIds.includes(id) || (!isUnseen && createdAt < resolvedAt);
}

/**
 * Closes `action` and resolves its alerts with `resolution`, `{userId, note, resolvedAt, receivedAt}`. Those that the
 * user has not seen stay open in a new action. Call it under `lockStoreActions`.
 */
export async function closeOpenAction(client, action, { photoKey, lastAlertId, alertIds, ...resolution }) {
  const alerts = await listOpenAlerts(client, action.id, lastAlertId);
  const isSeen = (alert) => wasAlertSeen(alert, { lastAlertId, alertIds, ...resolution });
  await resolveAlerts(client, listIds(alerts.filter(isSeen)), resolution);
  await updateRow(client, 'corrective_actions', action.id, {
    closedAt: resolution.resolvedAt,
    closingReceivedAt: resolution.receivedAt,
    closedByUserId: resolution.userId,
    closingNote: resolution.note,
    photoKey,
  });
  await deleteSubjectNotifications(client, action.id);

  const unseenAlerts = alerts.filter((alert) => !isSeen(alert));
  if (unseenAlerts.length > 0) await moveToNewAction(client, action, unseenAlerts);
}
