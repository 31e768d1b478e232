import { groupBy, pickFields } from '@prumo/domain/collections';
import { buildMemberRow, getPersonKey, indexTeam, listExportedMembers, planMembers } from '@prumo/domain/imports';
import { restrictToScope } from '@prumo/domain/members';
// Ordered ids fill indexes faster than random ones.
import { v7 as createOrderedId } from 'uuid';
import { findRows } from '../../database/rows.js';
import { insertMembers } from '../members/creation.js';
import { issueInviteCodes } from '../members/invites.js';
import { listCurrentMembers } from '../members/queries.js';
import { saveMemberEdits } from '../members/service.js';
import { flatMapInBatches, groupInBatches, iterateInBatches, splitIntoBatches, writeInBatches } from './batches.js';

const BATCH_PERSON_COUNT = 1000;

async function loadTeam(client, member) {
  const members = await listCurrentMembers(client, member);
  // Members with the same stores share one array, which halves the memory of a large team.
  for (const group of groupBy(members, ({ storeIds }) => storeIds.join()).values()) {
    const { storeIds } = restrictToScope(member, group[0]);
    for (const groupMember of group) groupMember.storeIds = storeIds;
  }
  return { member, members, stores: await findRows(client, 'stores', member.storeIds) };
}

/** The last plan has all `edits`, because the schedules of an edited member can pass to any of the new members. */
async function* generateTeamPlanners(_client, team, rows) {
  const index = indexTeam(team, rows);
  const edits = [];
  async function planBatch(rowGroups) {
    const items = await flatMapInBatches(rowGroups, (personRows) => planMembers(index, personRows));
    const updatedItems = items.filter(({ status }) => status === 'updated');
    for (const item of updatedItems) edits.push(pickFields(item, ['id', 'role', 'storeIds']));
    return { items };
  }
  for (const batch of splitIntoBatches(await groupInBatches(rows, getPersonKey), BATCH_PERSON_COUNT)) {
    yield () => planBatch(batch);
  }
  yield () => ({ items: [], edits });
}

async function* generateMemberRows(_client, team, locale) {
  for await (const members of iterateInBatches(listExportedMembers(team, locale))) {
    yield members.map((member) => buildMemberRow(team.stores, member));
  }
}

async function saveMembers({ dependencies, client, member, now }, { items, edits = [] }) {
  const people = items
    .filter(({ status }) => status === 'created')
    .map(({ name, email, role, storeIds }) => ({ id: createOrderedId(), name, email, role, storeIds }));
  await writeInBatches(people, (batch) => insertMembers(client, member, batch, now.toISOString()));

  const invitees = people.filter(({ email }) => email);
  let unsentInviteCount = 0;
  await writeInBatches(invitees, async (batch) => {
    const invites = await issueInviteCodes(dependencies, client, member, batch);
    unsentInviteCount += invites.filter(({ emailStatus }) => emailStatus !== 'queued').length;
  });

  await writeInBatches(edits, (batch) => saveMemberEdits(dependencies, client, member, batch));
  return { codeMemberCount: people.length - invitees.length, unsentInviteCount };
}

export const memberImporter = {
  loadRecords: loadTeam,
  generatePlanners: generateTeamPlanners,
  savePlan: saveMembers,
  generateExportRows: generateMemberRows,
};
