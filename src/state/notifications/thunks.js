import {
  isAboutSubject,
  isReminder,
  listAccountNotifications,
  REMINDER_RETENTION_MS,
} from '@prumo/domain/notifications';
import { addMilliseconds } from '@prumo/domain/time';
import { selectRecords } from '../lists/slice';
import { putRecord, removeRecord } from '../lists/sources';
import { loadList } from '../lists/thunks';
import { enqueueWrites, saveLocalChanges } from '../queue/thunks';
import { buildAccount, selectNotificationInputs, selectNotificationSources } from './selectors';
import { tapReceived } from './slice';
import { NOTIFICATIONS_SOURCE, PREFERENCES_SOURCE, READ_REMINDERS_SOURCE } from './sources';

/** Reads the lists that notifications depend on from SQLite, and returns the domain's `account`. */
export function loadAccount() {
  return async (dispatch, getState, { userId }) => {
    // The scope can gain a store while the lists load.
    while (!selectNotificationInputs(getState())) {
      await Promise.all(selectNotificationSources(getState()).map((source) => dispatch(loadList(source))));
    }
    return buildAccount(userId, selectNotificationInputs(getState()));
  };
}

export function saveTypePreference(type, isEnabled) {
  return (dispatch, getState, { clock }) => {
    const preference = { id: type, isEnabled, changedAt: clock.now().toISOString() };
    return dispatch(saveLocalChanges([putRecord(PREFERENCES_SOURCE, preference)]));
  };
}

function markRemindersRead(reminders) {
  return (dispatch, getState, { clock }) => {
    const oldestSendAt = addMilliseconds(clock.now(), -REMINDER_RETENTION_MS);
    const removals = selectRecords(getState(), READ_REMINDERS_SOURCE)
      .filter(({ sendAt }) => sendAt < oldestSendAt)
      .map(({ id }) => removeRecord(READ_REMINDERS_SOURCE, id));
    const additions = reminders.map(({ key, sendAt }) => putRecord(READ_REMINDERS_SOURCE, { id: key, sendAt }));
    return dispatch(saveLocalChanges([...removals, ...additions]));
  };
}

function markServerNotificationsRead(ids) {
  return (dispatch, getState, { clock }) => {
    const changes = selectRecords(getState(), NOTIFICATIONS_SOURCE)
      .filter((record) => ids.includes(record.id))
      .map((record) => putRecord(NOTIFICATIONS_SOURCE, { ...record, readAt: clock.now().toISOString() }));
    const request = { method: 'POST', path: '/notifications/read', body: { ids } };
    const summary = { labelKey: 'uploads.readNotifications' };
    return dispatch(enqueueWrites([{ recordId: 'readNotifications', request, changes, summary }]));
  };
}

export function markNotificationsRead(notifications) {
  return async (dispatch) => {
    const unreadNotifications = notifications.filter((notification) => !notification.isRead);
    const reminders = unreadNotifications.filter(isReminder);
    const serverIds = unreadNotifications.filter((notification) => !isReminder(notification)).map(({ id }) => id);
    if (reminders.length > 0) await dispatch(markRemindersRead(reminders));
    if (serverIds.length > 0) await dispatch(markServerNotificationsRead(serverIds));
  };
}

export function markSubjectRead(subject) {
  return async (dispatch, getState, { clock }) => {
    const notifications = listAccountNotifications(await dispatch(loadAccount()), clock.now().toISOString());
    await dispatch(markNotificationsRead(notifications.filter((candidate) => isAboutSubject(candidate, subject))));
  };
}

/** Asks this account's screens to open `subject`, now or when the account is unlocked. */
export function requestSubject(subject) {
  return (dispatch, getState, { clock }) => dispatch(tapReceived({ subject, tappedAt: clock.now().toISOString() }));
}
