import { getRunStatus } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useFormatters from '../../../hooks/useFormatters';
import useNow from '../../../hooks/useNow';

/** A scheduled run that stays open overnight looks like the next day's, so this names its date. */
export default function MissedRunBanner({ run }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  if (!run.scheduleId || getRunStatus(run, now) !== 'missed') return null;
  return <Banner icon="calendar-alert" message={t('run.missed', { date: formatDate(run.date) })} />;
}
