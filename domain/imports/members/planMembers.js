// A team holds the `stores` in the scope of `member`, and the active and invited `members` whom `member` can see, each
// with only those stores.
import { groupBy, listFieldChanges } from '../../collections/index.js';
import { normalizeText } from '../../input/index.js';
import { canGrantAccess, canManageMember, hasRequiredStores } from '../../members/index.js';
import { createNameIndex } from '../names.js';
import { createRowError } from '../rowErrors.js';
import { listStoreNames, parseStoreList } from './storeLists.js';

/** Returns a key that the rows of one e-mail address, or of one name without an address, share. */
export const getPersonKey = (row) => row.email ?? normalizeText(row.name);

/** Returns the lookups into `team` for a file's `rows`. */
export function indexTeam({ member, stores, members }, rows) {
  const listedKeys = new Set(rows.map(getPersonKey));
  const isListed = (person) => listedKeys.has(getPersonKey(person));
  const membersByEmail = groupBy(members, ({ email }) => email);
  // A member whom one row names by address is not also the person of a row without one.
  const listMembersByName = createNameIndex(members.filter((person) => !person.email || !isListed(person)));
  return {
    member,
    stores,
    listStoresByName: createNameIndex(stores),
    listMatchingMembers: (row) => (row.email ? (membersByEmail.get(row.email) ?? []) : listMembersByName(row.name)),
    listOmittedCodeMembers: createNameIndex(members.filter((person) => !person.email && !isListed(person))),
  };
}

const rejectRow = (row, field, code, details) => ({ errors: [createRowError(row, field, code, details)] });
const getAccessKey = ({ role, storeIds }) => (role === 'owner' ? role : `${role}:${[...storeIds].sort()}`);

/** Returns the `role` and `storeIds` that `row` gives someone who has `access`. */
function applyRow(access, { role = access.role, storeIds = access.storeIds }) {
  return { role, storeIds: role === 'owner' ? [] : storeIds };
}

function listAccessChanges({ stores }, previousAccess, access) {
  const describeAccess = ({ role, storeIds }) => ({
    role,
    storeNames: role === 'owner' ? null : listStoreNames(stores, storeIds),
  });
  return listFieldChanges(previousAccess ? describeAccess(previousAccess) : {}, describeAccess(access));
}

function planAccess(index, row, member, access) {
  const email = member ? member.email : row.email;
  if (!canGrantAccess(index.member, access)) return rejectRow(row, 'role', 'role_not_allowed');
  if (!hasRequiredStores(access)) return rejectRow(row, 'storeNames', 'store_required');
  if (!email && access.role !== 'staff') return rejectRow(row, 'email', 'email_required');
  return {
    id: member?.id,
    name: row.name,
    email,
    ...access,
    status: member ? 'updated' : 'created',
    changes: listAccessChanges(index, member, access),
    errors: [],
  };
}

function getDefaultAccess({ storeIds }) {
  return { role: 'staff', storeIds: storeIds.length === 1 ? storeIds : [] };
}

function planCreation(index, row) {
  // An address typed into the exported row of a member who signs in by code would add that person a second time.
  const isCodeMember = row.email && index.listOmittedCodeMembers(row.name).length > 0;
  if (isCodeMember) return rejectRow(row, 'email', 'signs_in_by_code', { value: row.name });
  return planAccess(index, row, null, applyRow(getDefaultAccess(index.member), row));
}

function planUpdate(index, row, member) {
  if (member.id === index.member.id) return rejectRow(row, 'role', 'own_access');
  if (!canManageMember(index.member, member)) return rejectRow(row, 'role', 'role_not_allowed');
  // Any member can claim an address, and would then get the access that is meant for its holder.
  if (member.isEmailUnverified) return rejectRow(row, 'email', 'email_unverified', { value: member.name });
  return planAccess(index, row, member, applyRow(member, row));
}

/** Returns `{row}` with its `storeIds` for each of `rows`, or `{errors}` if it is invalid or repeats an earlier one. */
function resolveRows(index, rows) {
  const rowNumbersByKey = new Map();
  return rows.map((row) => {
    const { storeIds, code, name } = row.storeNames ? parseStoreList(index, row.storeNames) : {};
    if (code) return rejectRow(row, 'storeNames', code, { value: name });

    const resolvedRow = { storeIds, ...row };
    const key = row.email ?? getAccessKey(applyRow(getDefaultAccess(index.member), resolvedRow));
    const otherRowNumber = rowNumbersByKey.get(key);
    if (otherRowNumber) return rejectRow(row, row.email ? 'email' : 'name', 'duplicate_person', { otherRowNumber });
    rowNumbersByKey.set(key, row.rowNumber);
    return { row: resolvedRow };
  });
}

/**
 * Plans the `rows` with one `getPersonKey`. Each row's plan has `errors` and, when that is empty, `name`, `email`,
 * `role`, `storeIds`, `status`, `changes` and the `id` of an existing member. People can share a name, so a row that
 * describes one of them exactly is that person, and another row changes someone only if it can mean no one else.
 */
export function planMembers(index, rows) {
  const results = resolveRows(index, rows);
  const validRows = results.flatMap(({ row }) => row ?? []);
  const members = index.listMatchingMembers(rows[0]);
  const isDescribed = (member, row) => getAccessKey(applyRow(member, row)) === getAccessKey(member);
  const changedRows = new Set(validRows.filter((row) => !members.some((member) => isDescribed(member, row))));
  // A name alone never changes the access of an account that has an e-mail address.
  const candidates = members.filter(
    (member) => member.email === (rows[0].email ?? null) && !validRows.some((row) => isDescribed(member, row)),
  );

  return results.map(({ row, errors }) => {
    if (errors) return { errors };
    if (!changedRows.has(row)) return { name: row.name, status: 'unchanged', changes: [], errors: [] };
    if (candidates.length === 0) return planCreation(index, row);
    if (candidates.length === 1 && changedRows.size === 1) return planUpdate(index, row, candidates[0]);
    return rejectRow(row, 'name', 'ambiguous_person', { value: row.name });
  });
}
