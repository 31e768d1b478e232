// `actor` is the membership that makes a change: `{role, storeIds}`, with every store in its scope.
import { CHECKLIST_ROLES, FORMER_MEMBER_NAME, MEMBER_ROLES } from '../access/index.js';

const GRANTABLE_ROLES = { owner: MEMBER_ROLES, manager: ['staff'] };

export function listGrantableRoles(actor) {
  return GRANTABLE_ROLES[actor.role] ?? [];
}

/** Tells whether `actor` may give someone `role` in all of `storeIds`, and so may hold an invite code for that. */
export function canGrantAccess(actor, { role, storeIds }) {
  return listGrantableRoles(actor).includes(role) && storeIds.every((storeId) => actor.storeIds.includes(storeId));
}

/** Tells whether `actor` may change or remove `member`, for the stores that they share. */
export function canManageMember(actor, member) {
  const hasSharedStore = member.storeIds.some((storeId) => actor.storeIds.includes(storeId));
  return listGrantableRoles(actor).includes(member.role) && (actor.role === 'owner' || hasSharedStore);
}

/** A sign-in code opens the account, so its issuer must manage all of the member's stores. */
export function canIssueSignInCode(actor, member) {
  const signsInByCode = member.status === 'active' && member.email === null;
  return (
    signsInByCode && !member.hasStoresOutOfScope && canManageMember(actor, member) && canGrantAccess(actor, member)
  );
}

/** A removed member without an e-mail address cannot accept an invite, so a manager restores them instead. */
export function canRestoreMember(actor, member) {
  const hasAccount = member.name !== FORMER_MEMBER_NAME;
  return member.status === 'removed' && hasAccount && canIssueSignInCode(actor, { ...member, status: 'active' });
}

/** Tells whether `actor` may end the access of a device. `members` are the people on it whom `actor` can see. */
export function canRevokeDevice(actor, members) {
  return members.some(({ id, role }) => id === actor.id || listGrantableRoles(actor).includes(role));
}

export function hasRequiredStores({ role, storeIds }) {
  return role === 'owner' || storeIds.length > 0;
}

export function subtractStoreIds(storeIds, excludedStoreIds) {
  return storeIds.filter((storeId) => !excludedStoreIds.includes(storeId));
}

/** Returns `member` with only the stores that are in the scope of `actor`. */
export function restrictToScope(actor, member) {
  const storeIds = member.storeIds.filter((storeId) => actor.storeIds.includes(storeId));
  return { ...member, storeIds, hasStoresOutOfScope: storeIds.length < member.storeIds.length };
}

export function listStoreMembers(members, storeId) {
  return members.filter(({ status, storeIds }) => status === 'active' && storeIds.includes(storeId));
}

/** Lists the `members` who can take over from `leavingMember` in at least one of `storeIds`. */
export function listReplacementMembers(members, leavingMember, storeIds) {
  return members.filter(
    (member) =>
      member.status === 'active' &&
      member.id !== leavingMember.id &&
      CHECKLIST_ROLES.includes(member.role) &&
      storeIds.some((storeId) => member.storeIds.includes(storeId)),
  );
}
