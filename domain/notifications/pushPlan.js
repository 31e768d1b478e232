import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time/index.js';
import { groupNotifications } from './groups.js';
import { getTypePreference, listAccountNotifications } from './inbox.js';
import { listClosedIds } from './reminders.js';
import { isReminder } from './types.js';

// iOS keeps 64 pending notifications per app and silently drops the others.
const MAX_PENDING_COUNT = 60;
const RUN_DAY_COUNT = 7;
const MAX_SERVER_NOTIFICATION_AGE_MS = DAY_MS;
const SIGN_IN_LOOKBACK_MS = 15 * MINUTE_MS;

/** A reminder is never shown after `sendAt`. A server notification is, up to MAX_SERVER_NOTIFICATION_AGE_MS. */
function canPush(notification, { signedInAt, preferences }, now) {
  const { type, sendAt } = notification;
  if (isReminder(notification)) return sendAt > now;

  const { changedAt } = getTypePreference(preferences, type);
  return (
    sendAt >= addMilliseconds(now, -MAX_SERVER_NOTIFICATION_AGE_MS) &&
    sendAt >= addMilliseconds(signedInAt, -SIGN_IN_LOOKBACK_MS) &&
    (changedAt === null || sendAt >= changedAt)
  );
}

/** Turns the copies of a notification that several accounts receive into one with all of their `userIds`. */
function mergeRecipients(notifications) {
  const notificationsByKey = new Map();
  for (const notification of notifications) {
    const otherUserIds = notificationsByKey.get(notification.key)?.userIds ?? [];
    notificationsByKey.set(notification.key, { ...notification, userIds: [...otherUserIds, ...notification.userIds] });
  }
  return [...notificationsByKey.values()];
}

/** Takes the earliest of each type in turn, so that hundreds of labels leave room for tomorrow's tasks and bills. */
function limitPendingGroups(sortedGroups) {
  const countsByType = {};
  return sortedGroups
    .map((group, index) => {
      countsByType[group.type] = (countsByType[group.type] ?? 0) + 1;
      return { group, index, rank: countsByType[group.type] };
    })
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .slice(0, MAX_PENDING_COUNT)
    .map(({ group }) => group);
}

/**
 * Plans one device's notifications for all of its `accounts`, each with its `signedInAt`. Returns `immediateGroups` to
 * show now and `pendingGroups` to schedule, both without `shownKeys`, and the `unreadKeys` that may stay on display.
 */
export function planPushes({ accounts, shownKeys, now }) {
  // What one account finished, paid or used is closed for the others, whose caches may not have that yet.
  const closedIds = new Set(accounts.flatMap((account) => account.storeData.flatMap(listClosedIds)));
  const unreadKeys = new Set();
  const unshownNotifications = [];
  for (const account of accounts) {
    for (const notification of listAccountNotifications(account, now, RUN_DAY_COUNT)) {
      if (notification.isRead || closedIds.has(notification.refId)) continue;
      unreadKeys.add(notification.key);
      if (!shownKeys.has(notification.key) && canPush(notification, account, now)) {
        unshownNotifications.push(notification);
      }
    }
  }

  const groups = groupNotifications(mergeRecipients(unshownNotifications), (notification) =>
    isReminder(notification) ? notification.sendAt : now,
  );
  return {
    immediateGroups: groups.filter((group) => !isReminder(group)),
    pendingGroups: limitPendingGroups(groups.filter(isReminder)),
    unreadKeys,
  };
}
