// The push log, in preference storage, is what makes a notification show once across restarts. It holds no text.
//   signedInAtByUserId  When each account was first seen on this device.
//   entries             One per group given to PushGateway. Its `status` is pending, shown or dismissed.
import { getGroupSubject, isAboutBill, planPushes, REMINDER_RETENTION_MS } from '@prumo/domain/notifications';
import { addMilliseconds } from '@prumo/domain/time';
import describeGroup from './describeGroup';

const PUSH_LOG_KEY = 'pushLog';
const EMPTY_PUSH_LOG = { signedInAtByUserId: {}, entries: [] };

/** Anyone who holds the device reads its notifications, so a shared one shows no bill and no store that a user lacks. */
function needsRedaction({ type, storeId }, accounts) {
  const isStoreCommon = accounts.every(({ stores }) => stores.some((store) => store.id === storeId));
  return accounts.length > 1 && (isAboutBill({ type }) || !isStoreCommon);
}

function buildEntry({ id, type, store, notifications, sendAt }, status, accounts) {
  const entry = { id, type, storeId: store.id, keys: notifications.map(({ key }) => key), sendAt, status };
  return { ...entry, isRedacted: needsRedaction(entry, accounts) };
}

/**
 * Keeps an entry shown while one of its notifications is unread and all of `accounts` may read its text.
 * Drops it after REMINDER_RETENTION_MS.
 */
function updateFiredEntries(firedEntries, { accounts, unreadKeys, now }) {
  const oldestSendAt = addMilliseconds(now, -REMINDER_RETENTION_MS);
  const canStayShown = (entry) =>
    entry.keys.some((key) => unreadKeys.has(key)) && (entry.isRedacted || !needsRedaction(entry, accounts));
  return firedEntries
    .filter((entry) => entry.sendAt >= oldestSendAt)
    .map((entry) => ({ ...entry, status: canStayShown(entry) ? 'shown' : 'dismissed' }));
}

const listActiveIds = (entries) => entries.filter((entry) => entry.status !== 'dismissed').map((entry) => entry.id);

/** Returns `syncPushes(accounts)`, which makes PushGateway match the plan for `accounts`. Calls must not overlap. */
export default function createPushSync({ adapters, correctedClock, i18n }) {
  const { exactAlarms, preferenceStorage, pushGateway } = adapters;
  // Empty in a new process, which therefore schedules everything again: Android drops alarms on a force stop.
  const scheduledJsonById = new Map();
  let wereAlarmsExact = null;

  /** An alarm that was set as inexact stays so after the user allows exact alarms, until it is set again. */
  async function invalidateOutdatedAlarms() {
    const areAlarmsExact = await exactAlarms.isAllowed();
    if (areAlarmsExact !== wereAlarmsExact) scheduledJsonById.clear();
    wereAlarmsExact = areAlarmsExact;
  }

  async function schedulePush(group, sendAt, accounts) {
    const isRedacted = needsRedaction({ type: group.type, storeId: group.store.id }, accounts);
    const text = describeGroup(i18n, group, { isRedacted });
    const title = isRedacted ? text.title : `${text.title} · ${group.store.name}`;
    const push = { id: group.id, title, body: text.body, sendAt, data: getGroupSubject(group) };
    const pushJson = JSON.stringify(push);
    if (scheduledJsonById.get(push.id) === pushJson) return;
    await pushGateway.schedule(push);
    scheduledJsonById.set(push.id, pushJson);
  }

  async function cancelObsoletePushes(previousEntries, entries) {
    const scheduledIds = (await pushGateway.listScheduled()).map((push) => push.id);
    const activeIds = new Set(listActiveIds(entries));
    for (const id of new Set([...scheduledIds, ...listActiveIds(previousEntries)])) {
      if (activeIds.has(id)) continue;
      scheduledJsonById.delete(id);
      await pushGateway.cancel(id);
    }
  }

  return async function syncPushes(accounts) {
    await invalidateOutdatedAlarms();
    let savedJson = await preferenceStorage.getItem(PUSH_LOG_KEY);
    const log = JSON.parse(savedJson) ?? EMPTY_PUSH_LOG;
    const now = correctedClock.now().toISOString();
    const signedInAtByUserId = Object.fromEntries(
      accounts.map(({ userId }) => [userId, log.signedInAtByUserId[userId] ?? now]),
    );
    const firedEntries = log.entries.filter((entry) => entry.status !== 'pending' || entry.sendAt <= now);
    const { immediateGroups, pendingGroups, unreadKeys } = planPushes({
      accounts: accounts.map((account) => ({ ...account, signedInAt: signedInAtByUserId[account.userId] })),
      shownKeys: new Set(firedEntries.flatMap((entry) => entry.keys)),
      now,
    });
    const entries = [
      ...updateFiredEntries(firedEntries, { accounts, unreadKeys, now }),
      ...pendingGroups.map((group) => buildEntry(group, 'pending', accounts)),
    ];

    async function saveLog() {
      const logJson = JSON.stringify({ signedInAtByUserId, entries });
      if (logJson !== savedJson) await preferenceStorage.setItem(PUSH_LOG_KEY, logJson);
      savedJson = logJson;
    }

    // Cancelling first keeps the pending count within the limit throughout.
    await cancelObsoletePushes(log.entries, entries);
    await saveLog();
    for (const group of immediateGroups) {
      await schedulePush(group, null, accounts);
      entries.push(buildEntry(group, 'shown', accounts));
      await saveLog();
    }
    for (const group of pendingGroups) {
      // The system fires by the device's clock, which can be wrong.
      await schedulePush(group, addMilliseconds(group.sendAt, -correctedClock.getOffsetMs()), accounts);
    }
  };
}
