// A notification is `{type, variant, storeId, refId, sendAt, data}`. `variant` selects its wording.
// A reminder is a notification that the phone derives from its cached lists. The others come from the server.
import { isManagerRole } from '../access/index.js';

const BILL_TYPES = ['bill_due', 'bill_changed'];
const NOTIFICATION_TYPES = ['task_due', 'task_late', 'out_of_range', 'label_expiry', ...BILL_TYPES];
const REMINDER_TYPES = ['task_due', 'label_expiry', 'bill_due'];
const MANAGER_TYPES = ['out_of_range', ...BILL_TYPES];

export function isReminder({ type }) {
  return REMINDER_TYPES.includes(type);
}

export function isAboutBill({ type }) {
  return BILL_TYPES.includes(type);
}

/** Lists the types that a user with `roles` can receive. */
export function listNotificationTypes(roles) {
  return NOTIFICATION_TYPES.filter((type) => !MANAGER_TYPES.includes(type) || roles.some(isManagerRole));
}

/** Returns the identity of a notification, which is the same for all of its recipients. */
export function getNotificationKey({ type, refId, sendAt }) {
  return `${type}/${refId}/${sendAt}`;
}
