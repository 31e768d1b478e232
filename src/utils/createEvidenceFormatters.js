import { getLocalDate } from '@prumo/domain/time';

const METERS_PER_KILOMETER = 1000;
const COORDINATE_DECIMALS = 5;
const POSITION_FLAGS = ['outside_store', 'mock_location'];

/** Builds the wording of runs and answers that the screens and the inspection report share. */
export default function createEvidenceFormatters(t, formatters) {
  const { formatDateTime, formatLongDate, formatNumber, formatPersonName, formatTime } = formatters;

  /** Formats `instant` in the run's time zone, with its date unless that is the run's own. */
  function formatRunInstant(instant, { date, timezone }) {
    return (getLocalDate(instant, timezone) === date ? formatTime : formatDateTime)(instant, timezone);
  }

  function formatDistance(distanceM) {
    if (distanceM < METERS_PER_KILOMETER) return `${Math.round(distanceM)}\u00a0m`;
    return `${formatNumber(Number((distanceM / METERS_PER_KILOMETER).toFixed(1)))}\u00a0km`;
  }

  const formatCoordinates = ({ lat, lng }) =>
    [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS)).join(', ');

  function formatRunWindow({ scheduleId, startAt, dueAt, timezone }) {
    if (!scheduleId) return t('evidence.unscheduled');
    return t('evidence.window', { start: formatTime(startAt, timezone), due: formatTime(dueAt, timezone) });
  }

  const formatRunAssignee = (run) =>
    formatPersonName(run.assigneeName) ?? (run.assigneeRole && t(`roles.${run.assigneeRole}`));
  const formatAlertReason = ({ value }) => t(value === false ? 'evidence.nonConforming' : 'evidence.outOfRange');

  const formatExcuse = (run) => run.excuseReason ?? t('evidence.storeClosed');

  /** Words what a run's status alone does not say: an excuse, a changed due time, or an unverified finish time. */
  const listRunAnnotations = (run) =>
    [
      run.status === 'excused' && t('evidence.excuseReason', { reason: formatExcuse(run) }),
      run.originalDueAt && t('evidence.extendedFrom', { time: formatRunInstant(run.originalDueAt, run) }),
      run.replacedDueAt && t('evidence.shownDueTime', { time: formatRunInstant(run.replacedDueAt, run) }),
      run.isFinishUnverified && t('evidence.unverifiedFinish', { time: formatRunInstant(run.finishReceivedAt, run) }),
    ].filter(Boolean);

  return {
    formatAlertReason,
    formatExcuse,
    listRunAnnotations,
    formatRunAssignee,
    formatRunInstant,
    formatCoordinates,
    formatRunWindow,
    formatFullDate: (date) => t('history.dateWithYear', { date: formatLongDate(date), year: date.slice(0, 4) }),
    formatReceipt: (receivedAt, run) => t('evidence.received', { time: formatRunInstant(receivedAt, run) }),
    formatRunTime: (run) => (run.finishedAt ? formatRunInstant(run.finishedAt, run) : formatRunWindow(run)),
    /** Names whoever finished the run, or else its assignee or role. */
    formatRunPerson: (run) => formatPersonName(run.finishedByUserName) ?? formatRunAssignee(run),
    /** Names what is unusual about an entry of `listRunEntries`. */
    listEntryAnnotations: ({ kind, answer }) =>
      [
        kind !== 'counted' && t(`evidence.kinds.${kind}`),
        answer?.alert && formatAlertReason(answer),
        ...(answer?.flags ?? []).map((flag) => t(`evidence.flags.${flag}`)),
      ].filter(Boolean),
    formatResolver: ({ resolvedByUserName }) => t('alerts.resolvedBy', { name: formatPersonName(resolvedByUserName) }),
    /** Returns the distance from the store, with the coordinates if a flag doubts them, or null without a fix. */
    formatAnswerLocation(answer) {
      const { lat, distanceM, accuracyM, flags } = answer;
      if (lat === null) return null;
      const isDoubted = flags.some((flag) => POSITION_FLAGS.includes(flag));
      return [
        distanceM === null
          ? t('evidence.locationRecorded')
          : t('evidence.distance', { distance: formatDistance(distanceM) }),
        accuracyM !== null && `(±${formatDistance(accuracyM)})`,
        isDoubted && `· ${t('evidence.coordinates', { coordinates: formatCoordinates(answer) })}`,
      ]
        .filter(Boolean)
        .join(' ');
    },
  };
}
