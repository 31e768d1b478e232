import { MINUTE_MS } from '../time/index.js';

// Labels are printed minutes apart, so a label reminder can come this much early to join a group.
const LABEL_GROUP_WINDOW_MS = 15 * MINUTE_MS;

function isInGroupWindow(group, sendAt) {
  const windowMs = group.type === 'label_expiry' ? LABEL_GROUP_WINDOW_MS : 0;
  return Date.parse(sendAt) - Date.parse(group.sendAt) <= windowMs;
}

/**
 * Groups the notifications of one variant, store and set of recipients that fall together, earliest first.
 * `getSendAt(notification)` returns the instant at which it is shown.
 */
export function groupNotifications(notifications, getSendAt = (notification) => notification.sendAt) {
  const groups = [];
  const latestGroups = new Map();
  const sortedNotifications = [...notifications].sort((left, right) =>
    left.sendAt + left.key < right.sendAt + right.key ? -1 : 1,
  );
  for (const notification of sortedNotifications) {
    const { key, type, variant, store, userIds } = notification;
    const sendAt = getSendAt(notification);
    const groupKey = [variant, store.id, ...userIds].join('/');
    if (!latestGroups.has(groupKey) || !isInGroupWindow(latestGroups.get(groupKey), sendAt)) {
      latestGroups.set(groupKey, { id: key, type, variant, store, userIds, sendAt, notifications: [] });
      groups.push(latestGroups.get(groupKey));
    }
    latestGroups.get(groupKey).notifications.push(notification);
  }
  return groups;
}

/** Returns what a tap on `group` opens. `runId` or `actionId` is set when all of its notifications concern one. */
export function getGroupSubject({ type, store, userIds, notifications }) {
  const [{ data, sendAt: firstSendAt }] = notifications;
  const getSharedId = (name) => (notifications.every((other) => other.data[name] === data[name]) && data[name]) || null;
  const lastSendAt = notifications[notifications.length - 1].sendAt;
  const ids = { storeId: store.id, runId: getSharedId('runId'), actionId: getSharedId('actionId') };
  return { type, ...ids, userIds, firstSendAt, lastSendAt };
}

/** Tells whether opening `subject` shows what `notification` is about. */
export function isAboutSubject({ type, storeId, sendAt, data }, subject) {
  const isInPeriod = sendAt >= subject.firstSendAt && sendAt <= subject.lastSendAt;
  const isSameRun = !subject.runId || data.runId === subject.runId;
  return type === subject.type && storeId === subject.storeId && isInPeriod && isSameRun;
}
