import { isAlertValue } from '@prumo/domain/checklists';
import { insertRow, updateRow } from '../../database/rows.js';
import { enqueueNotices } from '../mail/service.js';
import { insertNotifications, listResponsibleUsers } from '../notifications/queries.js';
import { buildAlertEmail } from './alertEmail.js';

export const isAlertAnswer = ({ task, value }) => isAlertValue(task, value);

/** Opens an alert and a notification for each out-of-range or non-conforming answer, with one e-mail for them all. */
export async function openAlerts(dependencies, client, { run, runName, store, newAnswers }) {
  const alertAnswers = newAnswers.filter(isAlertAnswer);
  if (alertAnswers.length === 0) return;

  const { companyId, storeId } = await updateRow(client, 'runs', run.id, { hasAlert: true });
  const recipients = await listResponsibleUsers(client, storeId);
  const recipientIds = recipients.map((user) => user.id);
  for (const { id, task, value, receivedAt } of alertAnswers) {
    await insertRow(client, 'alerts', { id, companyId, storeId, createdAt: receivedAt });
    const data = { runId: run.id, runName, taskTitle: task.title, value, unit: task.unit };
    await insertNotifications(client, recipientIds, {
      companyId,
      storeId,
      type: 'out_of_range',
      refId: id,
      sendAt: receivedAt,
      data,
    });
  }
  await enqueueNotices(dependencies, client, { companyId, users: recipients }, (locale) =>
    buildAlertEmail(locale, { runName, store, answers: alertAnswers }),
  );
}
