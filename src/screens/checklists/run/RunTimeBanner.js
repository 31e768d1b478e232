import { getRunStatus } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useNow from '../../../hooks/useNow';

/** A schedule's runs look alike, so this warns when an unfinished `run` is from an earlier day or has not started. */
export default function RunTimeBanner({ run }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { timezone } = useActiveStore();
  const now = useNow();

  if (!run.scheduleId || run.finishedAt) return null;
  if (Date.parse(now) < Date.parse(run.startAt)) {
    return <Banner icon="clock-alert-outline" message={t('run.early', { time: formatTime(run.startAt, timezone) })} />;
  }
  if (getRunStatus(run, now) !== 'missed') return null;
  return <Banner icon="calendar-alert" message={t('run.missed', { date: formatDate(run.date) })} />;
}
