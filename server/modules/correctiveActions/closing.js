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
 * Closes `action` and resolves its alerts with `resolution`, `{userId, note, resolvedAt, receivedAt}`. The user has not
 * seen those that arrived after `lastAlertId`, so they stay open in a new action. Call it under `lockStoreActions`.
 */
export async function closeOpenAction(client, action, { photoKey, lastAlertId, ...resolution }) {
  const alerts = await listOpenAlerts(client, action.id, lastAlertId);
  await resolveAlerts(client, listIds(alerts.filter((alert) => !alert.isUnseen)), resolution);
  await updateRow(client, 'corrective_actions', action.id, {
    closedAt: resolution.resolvedAt,
    closingReceivedAt: resolution.receivedAt,
    closedByUserId: resolution.userId,
    closingNote: resolution.note,
    photoKey,
  });
  await deleteSubjectNotifications(client, action.id);

  const unseenAlerts = alerts.filter((alert) => alert.isUnseen);
  if (unseenAlerts.length > 0) await moveToNewAction(client, action, unseenAlerts);
}
