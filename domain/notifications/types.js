// A notification is `{type, variant, storeId, refId, sendAt, data}`. `variant` selects its wording.
// A reminder is a notification that the device derives from its cached lists. The others come from the server.
import { CHECKLIST_ROLES, FINANCE_READ_ROLES, KITCHEN_ROLES, MANAGER_ROLES, OWNER_ROLES } from '../access/index.js';

const BILL_TYPES = ['bill_due', 'bill_changed'];
const ACTION_TYPES = ['action_assigned', 'action_due', 'action_reported', 'action_escalated'];
const REMINDER_TYPES = ['task_due', 'action_due', 'label_expiry', 'bill_due'];
const ROLES_BY_TYPE = {
  task_due: CHECKLIST_ROLES,
  task_late: CHECKLIST_ROLES,
  out_of_range: MANAGER_ROLES,
  action_assigned: KITCHEN_ROLES,
  action_due: KITCHEN_ROLES,
  action_reported: MANAGER_ROLES,
  action_escalated: OWNER_ROLES,
  document_expiry: MANAGER_ROLES,
  label_expiry: KITCHEN_ROLES,
  bill_due: FINANCE_READ_ROLES,
  bill_changed: MANAGER_ROLES,
};

export function isReminder({ type }) {
  return REMINDER_TYPES.includes(type);
}

export function isAboutBill({ type }) {
  return BILL_TYPES.includes(type);
}

export function isAboutAction({ type }) {
  return ACTION_TYPES.includes(type);
}

/** Lists the types that a user with `roles` can receive. */
export function listNotificationTypes(roles) {
  return Object.keys(ROLES_BY_TYPE).filter((type) => roles.some((role) => ROLES_BY_TYPE[type].includes(role)));
}

/** Returns the identity of a notification, which is the same for all of its recipients. */
export function getNotificationKey({ type, refId, sendAt }) {
  return `${type}/${refId}/${sendAt}`;
}
