// A notification is `{type, variant, storeId, refId, sendAt, data}`. `variant` selects its wording.
// A reminder is a notification that the phone derives from its cached lists. The others come from the server.
import { isManagerRole } from '../access/index.js';

const NOTIFICATION_TYPES = ['task_due', 'task_late', 'out_of_range', 'label_expiry', 'bill_due'];
const REMINDER_TYPES = ['task_due', 'label_expiry', 'bill_due'];
const MANAGER_TYPES = ['out_of_range', 'bill_due'];

export function isReminder({ type }) {
  return REMINDER_TYPES.includes(type);
}

/** Lists the types that a user with `roles` can receive. */
export function listNotificationTypes(roles) {
  return NOTIFICATION_TYPES.filter((type) => !MANAGER_TYPES.includes(type) || roles.some(isManagerRole));
}

/** Returns the identity of a notification, which is the same for all of its recipients. */
export function getNotificationKey({ type, refId, sendAt }) {
  return `${type}/${refId}/${sendAt}`;
}
