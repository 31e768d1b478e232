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

/** Copies `members` with only the stores of `actor`. Equal lists share one array, which halves a large team's memory. */
function restrictTeamToScope(actor, members) {
  const groups = groupBy(members, ({ storeIds }) => storeIds.join());
  return [...groups.values()].flatMap((group) => {
    const { storeIds } = restrictToScope(actor, group[0]);
    return group.map((member) => ({ ...member, storeIds }));
  });
}

async function loadTeam(client, member) {
  return {
    member,
    members: restrictTeamToScope(member, await listCurrentMembers(client, member)),
    stores: await findRows(client, 'stores', member.storeIds),
  };
}

async function* loadTeamBatches(_client, team, rows) {
  const index = indexTeam(team, rows);
  for (const rowGroups of splitIntoBatches(await groupInBatches(rows, getPersonKey), BATCH_PERSON_COUNT)) {
    yield { index, rowGroups };
  }
}

async function planTeamBatch({ index, rowGroups }) {
  return { items: await flatMapInBatches(rowGroups, (personRows) => planMembers(index, personRows)) };
}

async function* generateMemberRows(_client, team, locale) {
  for await (const members of iterateInBatches(listExportedMembers(team, locale))) {
    yield members.map((member) => buildMemberRow(team.stores, member));
  }
}

/** The edits wait for `finishWrites`, because the schedules of an edited member can pass to any of the new members. */
function createTeamWriter({ dependencies, client, member, now }) {
  const edits = [];
  const totals = { codeMemberCount: 0, unsentInviteCount: 0 };

  async function savePlan({ items }) {
    const updatedItems = items.filter(({ status }) => status === 'updated');
    edits.push(...updatedItems.map((item) => pickFields(item, ['id', 'role', 'storeIds'])));

    const people = items
      .filter(({ status }) => status === 'created')
      .map(({ name, email, role, storeIds }) => ({ id: createOrderedId(), name, email, role, storeIds }));
    await writeInBatches(people, (batch) => insertMembers(client, member, batch, now.toISOString()));

    const invitees = people.filter(({ email }) => email);
    totals.codeMemberCount += people.length - invitees.length;
    await writeInBatches(invitees, async (batch) => {
      const invites = await issueInviteCodes(dependencies, client, member, batch);
      totals.unsentInviteCount += invites.filter(({ emailStatus }) => emailStatus !== 'queued').length;
    });
  }

  async function finishWrites() {
    await writeInBatches(edits, (batch) => saveMemberEdits(dependencies, client, member, batch));
    return totals;
  }
  return { savePlan, finishWrites };
}

export const memberImporter = {
  loadRecords: loadTeam,
  loadBatches: loadTeamBatches,
  planBatch: planTeamBatch,
  createWriter: createTeamWriter,
  generateExportRows: generateMemberRows,
};
