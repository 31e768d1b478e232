import { randomUUID } from 'node:crypto';
import { groupBy } from '@prumo/domain/collections';
import { getPersonKey, indexTeam, planMembers } from '@prumo/domain/imports';
import { restrictToScope } from '@prumo/domain/members';
import { findRows } from '../../database/rows.js';
import { insertMembers } from '../members/creation.js';
import { issueInviteCodes } from '../members/invites.js';
import { listCurrentMembers } from '../members/queries.js';
import { saveMemberEdits } from '../members/service.js';
import { flatMapInBatches, writeInBatches } from './batches.js';

async function loadTeam(client, member) {
  const members = await listCurrentMembers(client, member);
  return {
    member,
    members: members.map((visibleMember) => restrictToScope(member, visibleMember)),
    stores: await findRows(client, 'stores', member.storeIds),
  };
}

/** Yields one plan, because the schedules of an edited member can pass to any of the new members. */
async function* generateTeamPlans(team, rows) {
  const index = indexTeam(team, rows);
  const rowGroups = [...groupBy(rows, getPersonKey).values()];
  yield { items: await flatMapInBatches(rowGroups, (personRows) => planMembers(index, personRows)) };
}

async function saveMembers({ dependencies, client, member, now }, { items }) {
  const people = items
    .filter(({ status }) => status === 'created')
    .map(({ name, email, role, storeIds }) => ({ id: randomUUID(), name, email, role, storeIds }));
  await writeInBatches(client, people, (batch) => insertMembers(client, member, batch, now.toISOString()));

  const invitees = people.filter(({ email }) => email);
  let unsentInviteCount = 0;
  await writeInBatches(client, invitees, async (batch) => {
    const invites = await issueInviteCodes(dependencies, client, member, batch);
    unsentInviteCount += invites.filter(({ emailStatus }) => emailStatus !== 'queued').length;
  });

  const edits = items.filter(({ status }) => status === 'updated');
  await writeInBatches(client, edits, (batch) => saveMemberEdits(dependencies, client, member, batch));
  return { codeMemberCount: people.length - invitees.length, unsentInviteCount };
}

export const memberImporter = { loadRecords: loadTeam, generatePlans: generateTeamPlans, savePlan: saveMembers };
