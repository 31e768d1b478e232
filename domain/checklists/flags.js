import { isClockSkewed } from '../time/index.js';
import { getCaptureTime } from './answers.js';
import { isEarlyForRun } from './runStatus.js';

export const ANSWER_FLAGS = [
  'no_location',
  'outside_store',
  'mock_location',
  'clock_skew',
  'clock_rollback',
  'early_answer',
  'duplicate_photo',
  'delay_not_elapsed',
];
export const DEFAULT_STORE_RADIUS_M = 150;
const EARTH_RADIUS_M = 6_371_000;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the haversine distance between two `{lat, lng}` in whole metres, or null when either has no position. */
export function computeDistanceM(from, to) {
  if (from.lat == null || to.lat == null) return null;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

/** Returns the flags of `answer`. `sentAt` is the device's uncorrected time for the request, if it sent one. */
export function computeAnswerFlags({ answer, task, run, store, sentAt, receivedAt, isDuplicatePhoto }) {
  const distanceM = computeDistanceM(answer, store);
  const receivedMs = Date.parse(receivedAt);
  const getLeadMs = (instant) => Date.parse(instant) - receivedMs;
  const conditions = {
    no_location: task.requireLocation && answer.lat === null,
    outside_store:
      distanceM !== null && distanceM - (answer.accuracyM ?? 0) > (store.radiusM ?? DEFAULT_STORE_RADIUS_M),
    mock_location: answer.isMocked,
    clock_skew:
      answer.isClockUnconfirmed ||
      isClockSkewed(getLeadMs(sentAt ?? receivedAt)) ||
      (answer.answeredAt > receivedAt && isClockSkewed(getLeadMs(answer.answeredAt))),
    clock_rollback: answer.isClockRolledBack,
    early_answer: isEarlyForRun(run, getCaptureTime({ answeredAt: answer.answeredAt, receivedAt })),
    duplicate_photo: isDuplicatePhoto,
  };
  return ANSWER_FLAGS.filter((flag) => conditions[flag]);
}
