import { v7 as createOrderedId } from 'uuid';
import { requireWritableStores } from '../../http/scope.js';
import { insertAuditEvents } from '../audit/queries.js';
import { requireGrantableAccess, requireValidAccess } from './guards.js';
import { insertMemberRows } from './queries.js';

/**
 * Adds `people` to the company of `actor`, inside `runMemberTransaction`, with four statements for any number.
 * `{id, role, storeIds, email}` becomes an invite, and `{id, role: 'staff', storeIds, name}` a member who signs in by
 * code. Neither has a code yet: see `issueInviteCodes` and `issueSignInCodes`.
 */
export async function insertMembers(client, actor, people, now) {
  for (const person of people) {
    requireWritableStores(actor, person.storeIds);
    requireGrantableAccess(actor, person);
    requireValidAccess(person);
  }

  const members = people.map(({ id, role, storeIds, email, name }) => ({
    id,
    role,
    storeIds: role === 'owner' ? [] : storeIds,
    ...(email ? { status: 'invited', email } : { status: 'active', userId: createOrderedId(), name }),
  }));
  await insertMemberRows(client, actor, members, now);

  const events = members.map(({ id, role, storeIds, status }) => ({
    subjectType: 'member',
    subjectId: id,
    action: status === 'invited' ? 'invited' : 'added',
    details: { role, addedStoreIds: storeIds },
    createdAt: now,
  }));
  await insertAuditEvents(client, actor, events);
}
