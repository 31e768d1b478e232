export const OWNER_ROLES = ['owner'];
export const MANAGER_ROLES = ['owner', 'manager'];
/** Do a store's daily work: print labels and count stock. */
export const KITCHEN_ROLES = [...MANAGER_ROLES, 'staff'];
/** Answer the checklists that are assigned to them, and read labels and documents. */
export const CHECKLIST_ROLES = [...KITCHEN_ROLES, 'auditor'];
/** Read every run, alert and report of their stores. */
export const MONITORING_ROLES = [...MANAGER_ROLES, 'auditor'];
/** Read and export finance and invoices. */
export const FINANCE_READ_ROLES = [...MANAGER_ROLES, 'accountant'];
/** Every role that a member can have. */
export const MEMBER_ROLES = [...KITCHEN_ROLES, 'auditor', 'accountant'];

/** The stored name of a user whose account was deleted. The app translates it. */
export const FORMER_MEMBER_NAME = 'former member';

export function isManagerRole(role) {
  return MANAGER_ROLES.includes(role);
}

export function isKitchenRole(role) {
  return KITCHEN_ROLES.includes(role);
}

export function isMonitoringRole(role) {
  return MONITORING_ROLES.includes(role);
}
