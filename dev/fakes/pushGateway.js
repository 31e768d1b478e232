import { createFakePermission } from './permission.js';

const MAX_IOS_PENDING_COUNT = 64;

/** Records notifications. With the permission, one counts as shown once `clock` reaches its `sendAt`. */
export function createFakePushGateway(clock) {
  const permission = createFakePermission();
  const tapListeners = new Set();
  const notificationsById = new Map();
  const scheduleCalls = [];
  let launchTapData = null;
  const isPending = ({ sendAt }) => sendAt !== null && new Date(sendAt) > clock.now();
  const listPending = () => [...notificationsById.values()].filter(isPending);

  return {
    register: permission.requestPermission,
    async schedule(notification) {
      scheduleCalls.push(notification);
      notificationsById.set(notification.id, notification);
      if (listPending().length > MAX_IOS_PENDING_COUNT) {
        throw new Error(`iOS keeps at most ${MAX_IOS_PENDING_COUNT} pending notifications`);
      }
    },
    async cancel(id) {
      notificationsById.delete(id);
    },
    listScheduled: async () => listPending().map(({ id, data }) => ({ id, data })),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTapData) listener(launchTapData);
      launchTapData = null;
      return () => tapListeners.delete(listener);
    },

    scheduleCalls,
    setPermission: permission.setPermission,
    listPending,
    listShown: () =>
      [...notificationsById.values()].filter((notification) => permission.isGranted() && !isPending(notification)),
    /** Dismisses `notification`, as a tap does. While the app is not running, the next subscriber gets the tap. */
    tapNotification({ id, data }) {
      notificationsById.delete(id);
      if (tapListeners.size === 0) launchTapData = data;
      tapListeners.forEach((listener) => listener(data));
    },
  };
}
