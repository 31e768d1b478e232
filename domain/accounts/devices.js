import { z } from 'zod';
import { HOUR_MS } from '../time/index.js';
import { idSchema, nameSchema } from '../validation/index.js';

const MAX_UNSENT_COUNT = 1_000_000;
const MAX_SIGNED_OUT_COUNT = 50;

/** A device that has not synced for this long counts as offline. */
export const OFFLINE_THRESHOLD_MS = 2 * HOUR_MS;

// An invalid value becomes null, because a report must never fail the sync that carries it.
const orNull = (schema) => schema.nullable().catch(null);

const unsentCountSchema = z.coerce.number().int().min(0).max(MAX_UNSENT_COUNT);

/** Formats counts by user id as the `signedOutUnsent` of a report: `<userId>:<count>`, separated by commas. */
export function formatUnsentCounts(countsByUserId) {
  const entries = Object.entries(countsByUserId).slice(-MAX_SIGNED_OUT_COUNT);
  return entries.map((entry) => entry.join(':')).join(',');
}

const unsentCountsSchema = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.split(':')))
  .pipe(z.array(z.tuple([idSchema, unsentCountSchema])).max(MAX_SIGNED_OUT_COUNT))
  .transform((entries) => Object.fromEntries(entries));

/** Reads what a device reports about itself from the query of `GET /sync`. */
export const deviceReportSchema = z
  .object({
    deviceId: orNull(idSchema),
    deviceModel: orNull(nameSchema),
    appVersion: orNull(nameSchema),
    activeStore: orNull(idSchema),
    unsentCount: orNull(unsentCountSchema),
    signedOutUnsent: orNull(unsentCountsSchema),
  })
  .transform(({ deviceId, deviceModel, appVersion, activeStore, unsentCount, signedOutUnsent }) => ({
    id: deviceId,
    model: deviceModel,
    appVersion,
    storeId: activeStore,
    unsentCount,
    signedOutUnsentCounts: signedOutUnsent,
  }));

/** `syncedAt` is null for a device that has never synced. */
export function isDeviceOffline({ syncedAt }, now) {
  return syncedAt === null || new Date(now) - new Date(syncedAt) >= OFFLINE_THRESHOLD_MS;
}
