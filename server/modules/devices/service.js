import { isDeepStrictEqual } from 'node:util';
import { OFFLINE_THRESHOLD_MS } from '@prumo/domain/accounts';
import { canRevokeDevice } from '@prumo/domain/members';
import { addMilliseconds } from '@prumo/domain/time';
import { updateRow } from '../../database/rows.js';
import { ForbiddenError } from '../../http/errors.js';
import { insertMemberEvent } from '../members/access.js';
import { runMemberTransaction } from '../members/guards.js';
import { findMembers } from '../members/queries.js';
import {
  deleteSessionsWithoutAccess,
  listDevices,
  listDeviceSessions,
  listOfflineStores,
  revokeSessions,
} from './queries.js';

/** Stores what a device reports on `GET /sync`, unless the session already has it. */
export async function saveDeviceReport({ pool }, session, device) {
  if (device.id && !isDeepStrictEqual(device, session.device))
    await updateRow(pool, 'sessions', session.id, { device });
}

async function listRevocableMembers(client, actor, memberIds) {
  return (await findMembers(client, memberIds)).filter((member) => canRevokeDevice(actor, member));
}

/** Lists the devices of `storeId`, or without it of the whole scope of `member`. */
export async function listVisibleDevices({ pool, clock }, { user, member, storeId }, page) {
  const scopeStoreIds = member.role === 'owner' ? null : member.storeIds;
  const storeIds = storeId ? [storeId] : scopeStoreIds;
  const filter = { companyId: member.companyId, storeIds, currentSessionId: user.session.id, now: clock.now() };
  const devices = await listDevices(pool, filter, page);

  const memberIds = devices.flatMap((device) => device.members.map(({ id }) => id));
  const revocableIds = new Set((await listRevocableMembers(pool, member, memberIds)).map(({ id }) => id));
  return devices.map((device) => ({
    ...device,
    members: device.members.map((person) => ({ ...person, isRevocable: revocableIds.has(person.id) })),
  }));
}

export function listOfflineStoresInScope({ pool, clock }, storeIds) {
  const now = clock.now();
  const syncedBefore = addMilliseconds(now, -OFFLINE_THRESHOLD_MS);
  return listOfflineStores(pool, { storeIds, syncedBefore, now });
}

/** Ends the device's access to the company, for each person on it whom the caller manages. */
export function revokeDevice({ pool, clock }, membership, deviceId) {
  return runMemberTransaction(pool, membership, async (client, actor) => {
    const now = clock.now();
    const sessions = await listDeviceSessions(client, { companyId: actor.companyId, deviceId, now });
    if (sessions.length === 0) return;

    const memberIds = sessions.map((session) => session.memberId);
    const members = await listRevocableMembers(client, actor, memberIds);
    if (members.length === 0) throw new ForbiddenError(`Device ${deviceId} has no staff of a store in scope`);

    for (const member of members) {
      const sessionIds = sessions.filter(({ memberId }) => memberId === member.id).map((session) => session.id);
      await revokeSessions(client, actor.companyId, sessionIds);
      await deleteSessionsWithoutAccess(client, member.userId);
      await insertMemberEvent(client, actor, member, { action: 'device_revoked', now });
    }
  });
}
