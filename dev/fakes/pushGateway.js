import { createEmitter } from './emitter.js';
import { createFakePermission } from './permission.js';

const MAX_IOS_PENDING_COUNT = 64;

/** Records notifications. One counts as shown once `clock` reaches its `sendAt`. */
export function createFakePushGateway(clock) {
  const permission = createFakePermission();
  const taps = createEmitter();
  const notificationsById = new Map();
  const isPending = ({ sendAt }) => sendAt !== null && new Date(sendAt) > clock.now();
  const listPending = () => [...notificationsById.values()].filter(isPending);

  return {
    register: permission.requestPermission,
    async schedule(notification) {
      notificationsById.set(notification.id, notification);
      if (listPending().length > MAX_IOS_PENDING_COUNT) {
        throw new Error(`iOS keeps at most ${MAX_IOS_PENDING_COUNT} pending notifications`);
      }
    },
    async cancel(id) {
      notificationsById.delete(id);
    },
    listScheduled: async () => listPending(),
    subscribeToTaps: taps.subscribe,

    setPermission: permission.setPermission,
    listShown: () => [...notificationsById.values()].filter((notification) => !isPending(notification)),
    tapNotification: (notification) => taps.emit(notification.data),
  };
}
