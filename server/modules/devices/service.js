import { isDeepStrictEqual } from 'node:util';
import { OFFLINE_THRESHOLD_MS } from '@prumo/domain/accounts';
import { canRevokeDevice } from '@prumo/domain/members';
import { addMilliseconds } from '@prumo/domain/time';
import { updateRow } from '../../database/rows.js';
import { ForbiddenError } from '../../http/errors.js';
import { insertMemberEvent } from '../members/access.js';
import { runMemberTransaction } from '../members/guards.js';
import {
  deleteSessionsWithoutAccess,
  listDeviceMembers,
  listDevices,
  listOfflineStores,
  revokeSessions,
} from './queries.js';

/** Stores what a device reports on `GET /sync`, unless the session already has it. */
export async function saveDeviceReport({ pool }, session, device) {
  if (!device.id || isDeepStrictEqual(device, session.device)) return;
  await updateRow(pool, 'sessions', session.id, { device });
}

/** Lists the devices of `storeId`, or without it of the whole scope of `member`. `memberId` narrows them. */
export async function listVisibleDevices({ pool, clock }, { user, member, storeId, memberId }, page) {
  const scopeStoreIds = member.role === 'owner' ? null : member.storeIds;
  const storeIds = storeId ? [storeId] : scopeStoreIds;
  const filter = { storeIds, memberId, currentSessionId: user.session.id, now: clock.now() };
  const devices = await listDevices(pool, member, filter, page);
  return devices.map((device) => ({ ...device, isRevocable: canRevokeDevice(member, device.members) }));
}

export function listOfflineStoresInScope({ pool, clock }, storeIds) {
  const now = clock.now();
  const syncedBefore = addMilliseconds(now, -OFFLINE_THRESHOLD_MS);
  return listOfflineStores(pool, { storeIds, syncedBefore, now });
}

/** Ends the device's access to the company, for each person on it whom the caller can see. */
export function revokeDevice({ pool, clock }, membership, deviceId) {
  return runMemberTransaction(pool, membership, async (client, actor) => {
    const now = clock.now();
    const deviceMembers = await listDeviceMembers(client, actor, deviceId, now);
    if (deviceMembers.length === 0) return;

    const members = deviceMembers.filter((member) => member.isVisible);
    if (!canRevokeDevice(actor, members))
      throw new ForbiddenError(`Device ${deviceId} has no staff of a store in scope`);

    for (const member of members) {
      await revokeSessions(client, actor.companyId, member.sessionIds);
      await deleteSessionsWithoutAccess(client, member.userId);
      await insertMemberEvent(client, actor, member, { action: 'device_revoked', now });
    }
  });
}
