export const OWNER_ROLES = ['owner'];
export const MANAGER_ROLES = ['owner', 'manager'];
export const ALL_ROLES = ['owner', 'manager', 'staff'];

/** The stored name of a user whose account was deleted. The app translates it. */
export const FORMER_MEMBER_NAME = 'former member';

export function isManagerRole(role) {
  return MANAGER_ROLES.includes(role);
}
