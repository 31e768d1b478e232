// An `account` holds one signed-in user's cached data:
//   userId, stores         The stores in scope, each with the user's `role`.
//   storeData              Per store: `{store, runs, delayedRuns, plan, actions, entries, labels}`.
//   serverNotifications    The records of type notification.
//   readReminders          `{id}` per reminder that was read, where `id` is its key.
//   preferences            `{id, isEnabled, changedAt}` per type that was changed, where `id` is the type.
import { addMilliseconds, DAY_MS } from '../time/index.js';
import { groupNotifications } from './groups.js';
import { listClosedIds, listStoreReminders } from './reminders.js';
import { getNotificationKey, isReminder, listNotificationTypes } from './types.js';

/** How long a reminder that has fired stays in the inbox. */
export const REMINDER_RETENTION_MS = 2 * DAY_MS;

export function getTypePreference(preferences, type) {
  return preferences.find((preference) => preference.id === type) ?? { id: type, isEnabled: true, changedAt: null };
}

function listServerNotifications(account) {
  // The server reports a run as late until the device has uploaded its finish.
  const closedIds = new Set(account.storeData.flatMap(listClosedIds));
  return account.serverNotifications
    .filter(({ refId }) => !closedIds.has(refId))
    .map((notification) => {
      const variant = notification.data.value === false ? 'non_conforming' : notification.type;
      return { ...notification, variant: notification.data.variant ?? variant };
    });
}

/** Drops each notification that a later one about the same record has replaced by `now`. */
function dropReplacedNotifications(notifications, now) {
  const latestSendAtByRefId = new Map();
  const isLatest = ({ refId, sendAt }) => !latestSendAtByRefId.has(refId) || sendAt >= latestSendAtByRefId.get(refId);
  for (const notification of notifications) {
    const { refId, sendAt } = notification;
    if (sendAt <= now && isLatest(notification)) latestSendAtByRefId.set(refId, sendAt);
  }
  return notifications.filter(isLatest);
}

/** Lists the account's past and future notifications, each with its `key`, `store`, `userIds` and `isRead`. */
export function listAccountNotifications(account, now, runDayCount = 0) {
  const storesById = new Map(account.stores.map((store) => [store.id, store]));
  const readKeys = new Set(account.readReminders.map((reminder) => reminder.id));
  const oldestSendAt = addMilliseconds(now, -REMINDER_RETENTION_MS);
  const reminders = account.storeData
    .flatMap((storeData) => listStoreReminders(storeData, { userId: account.userId, now, dayCount: runDayCount }))
    .filter((reminder) => reminder.sendAt >= oldestSendAt);

  const notifications = [...reminders, ...listServerNotifications(account)].flatMap((notification) => {
    const { type, storeId, readAt } = notification;
    const store = storesById.get(storeId);
    const isInScope = store && listNotificationTypes([store.role]).includes(type);
    if (!isInScope || !getTypePreference(account.preferences, type).isEnabled) return [];

    const key = getNotificationKey(notification);
    return { ...notification, key, store, userIds: [account.userId], isRead: Boolean(readAt) || readKeys.has(key) };
  });
  return dropReplacedNotifications(notifications, now);
}

/** Lists the server's notifications and the reminders that have fired by `now` as groups, newest first. */
export function listInboxGroups(account, now) {
  return groupNotifications(listAccountNotifications(account, now))
    .filter((group) => !isReminder(group) || group.sendAt <= now)
    .map((group) => ({ ...group, isRead: group.notifications.every((notification) => notification.isRead) }))
    .reverse();
}
