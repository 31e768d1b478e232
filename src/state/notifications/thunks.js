import {
  isAboutSubject,
  isReminder,
  listAccountNotifications,
  REMINDER_RETENTION_MS,
} from '@prumo/domain/notifications';
import { addMilliseconds } from '@prumo/domain/time';
import defineOperation from '../queue/defineOperation';
import { enqueueOperations } from '../queue/thunks';
import { selectRecords } from '../records/selectors';
import { loadRemainingRecords, saveLocalChanges, saveLocalRecord } from '../records/thunks';
import { selectAccount } from './selectors';
import { tapReceived } from './slice';

export const buildMarkReadOperation = defineOperation({
  type: 'notification/markRead',
  describeOperation: () => ({ labelKey: 'uploads.readNotifications' }),
  getSubjectId: () => 'readNotifications',
  applyOperation(records, { payload: { ids }, createdAt }) {
    for (const id of ids) records.update('notification', id, { readAt: createdAt });
  },
  buildRequests: ({ payload }) => [{ method: 'POST', path: '/notifications/read', body: payload }],
});

/** Reads the records that notifications depend on from SQLite, and returns the domain's `account`. */
export function loadAccount() {
  return async (dispatch, getState, { userId }) => {
    await dispatch(loadRemainingRecords());
    return { ...selectAccount(getState()), userId };
  };
}

export function saveTypePreference(type, isEnabled) {
  return (dispatch, getState, { correctedClock }) => {
    const preference = { id: type, isEnabled, changedAt: correctedClock.now().toISOString() };
    return dispatch(saveLocalRecord('notificationPreference', preference));
  };
}

function markRemindersRead(reminders) {
  return (dispatch, getState, { correctedClock }) => {
    const type = 'readReminder';
    const oldestSendAt = addMilliseconds(correctedClock.now(), -REMINDER_RETENTION_MS);
    const removals = selectRecords(getState(), type)
      .filter(({ sendAt }) => sendAt < oldestSendAt)
      .map(({ id }) => ({ type, id, record: null }));
    const additions = reminders.map(({ key: id, sendAt }) => ({ type, id, record: { id, sendAt } }));
    return dispatch(saveLocalChanges([...removals, ...additions]));
  };
}

export function markNotificationsRead(notifications) {
  return async (dispatch) => {
    const unreadNotifications = notifications.filter((notification) => !notification.isRead);
    const reminders = unreadNotifications.filter(isReminder);
    const serverIds = unreadNotifications.filter((notification) => !isReminder(notification)).map(({ id }) => id);
    if (reminders.length > 0) await dispatch(markRemindersRead(reminders));
    if (serverIds.length > 0) await dispatch(enqueueOperations([buildMarkReadOperation({ ids: serverIds })]));
  };
}

export function markSubjectRead(subject) {
  return async (dispatch, getState, { correctedClock }) => {
    const notifications = listAccountNotifications(await dispatch(loadAccount()), correctedClock.now().toISOString());
    await dispatch(markNotificationsRead(notifications.filter((candidate) => isAboutSubject(candidate, subject))));
  };
}

/** Asks this account's screens to open `subject`, now or when the account is unlocked. */
export function requestSubject(subject) {
  return (dispatch, getState, { correctedClock }) =>
    dispatch(tapReceived({ subject, tappedAt: correctedClock.now().toISOString() }));
}
