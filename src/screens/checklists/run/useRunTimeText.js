import { getRunStatus } from '@prumo/domain/checklists';
import { HOUR_MS, MINUTE_MS } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import useEvidenceFormatters from '../../../hooks/useEvidenceFormatters';

/** Returns the function that words when a run is due, or how it ended, at `now`. */
export default function useRunTimeText(now) {
  const { t } = useTranslation();
  const { formatExcuse, formatRunWindow, formatTime } = useEvidenceFormatters();

  return function describeRunTime(run) {
    if (run.finishedAt) return t('tasks.finishedAt', { time: formatTime(run.finishedAt, run.timezone) });
    if (!run.scheduleId) {
      return run.startedAt
        ? t('tasks.unscheduledSince', { time: formatTime(run.startedAt, run.timezone) })
        : t('tasks.unscheduled');
    }
    if (run.excusedAt) return `${formatRunWindow(run)} · ${formatExcuse(run)}`;
    if (getRunStatus(run, now) !== 'late') return formatRunWindow(run);

    const delayMs = Date.parse(now) - Date.parse(run.dueAt);
    const delay = delayMs < HOUR_MS ? `${Math.ceil(delayMs / MINUTE_MS)} min` : `${Math.floor(delayMs / HOUR_MS)} h`;
    return t('tasks.lateBy', { due: formatTime(run.dueAt, run.timezone), delay });
  };
}
