import { getRunStatus, isEarlyForRun } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useEvidenceFormatters from '../../../hooks/useEvidenceFormatters';
import useNow from '../../../hooks/useNow';
import useRuntime from '../../../hooks/useRuntime';

/** Says why an answer to the unfinished `run` would not count as on time. A schedule's runs look alike. */
export default function RunTimeBanner({ run }) {
  const { t } = useTranslation();
  const { formatDate, formatExcuse, formatTime } = useEvidenceFormatters();
  const { correctedClock } = useRuntime();
  const now = useNow();

  if (run.finishedAt) return null;
  if (run.excusedAt) return <Banner variant="info" message={t('run.excused', { reason: formatExcuse(run) })} />;
  if (correctedClock.isRolledBack()) return <Banner icon="history" message={t('run.clockRolledBack')} />;
  if (isEarlyForRun(run, now)) {
    return (
      <Banner icon="clock-fast" message={t('run.early.banner', { time: formatTime(run.startAt, run.timezone) })} />
    );
  }
  if (getRunStatus(run, now) !== 'missed') return null;
  return <Banner icon="calendar-alert" message={t('run.missed', { date: formatDate(run.date) })} />;
}
