import { isAlertValue } from '@prumo/domain/checklists';
import { getActionSubject } from '@prumo/domain/correctiveActions';
import { getLocalDate } from '@prumo/domain/time';
import { insertRow, updateRow } from '../../database/rows.js';
import { lockStoreActions, upsertOpenAction } from '../correctiveActions/writingQueries.js';
import { enqueueNotices } from '../mail/service.js';
import { insertNotifications, listEmailRecipients, listResponsibleUsers } from '../notifications/queries.js';
import { buildAlertEmail } from './alertEmail.js';

export const isAlertAnswer = ({ task, value }) => isAlertValue(task, value);

/** Adds an alert for `answer` to the open corrective action of its task or equipment, and returns that action. */
async function insertAlert(client, { companyId, storeId, awaitsSummary }, { id, task, answeredAt, receivedAt }) {
  const sharedFields = { companyId, storeId, createdAt: receivedAt };
  const action = await upsertOpenAction(client, { ...sharedFields, ...getActionSubject(task), openedAt: answeredAt });
  await insertRow(client, 'alerts', { ...sharedFields, id, correctiveActionId: action.id, awaitsSummary });
  return action;
}

/**
 * Opens an alert and a notification for each out-of-range or non-conforming answer. One e-mail covers those whose
 * corrective action has had none today. The alerts of a scored run wait for its summary instead.
 */
export async function openAlerts(dependencies, client, { run, runName, isScored, store, newAnswers }) {
  const alertAnswers = newAnswers.filter(isAlertAnswer);
  if (alertAnswers.length === 0) return;

  const { companyId, storeId } = await updateRow(client, 'runs', run.id, { hasAlert: true });
  const recipientIds = (await listResponsibleUsers(client, storeId)).map((user) => user.id);
  const today = getLocalDate(dependencies.clock.now(), store.timezone);
  const emailedAnswers = [];
  await lockStoreActions(client, storeId);
  for (const answer of alertAnswers) {
    const { id: refId, task, value, answeredAt, receivedAt: sendAt } = answer;
    const action = await insertAlert(client, { companyId, storeId, awaitsSummary: isScored }, answer);
    const data = { runId: run.id, runName, taskTitle: task.title, value, unit: task.unit, answeredAt };
    await insertNotifications(client, recipientIds, { companyId, storeId, type: 'out_of_range', refId, sendAt, data });
    if (!isScored && action.emailedDate !== today) {
      await updateRow(client, 'corrective_actions', action.id, { emailedDate: today });
      emailedAnswers.push(answer);
    }
  }
  if (emailedAnswers.length === 0) return;

  const users = await listEmailRecipients(client, storeId);
  await enqueueNotices(dependencies, client, { companyId, users }, (locale) =>
    buildAlertEmail(locale, { runName, store, answers: emailedAnswers }),
  );
}
