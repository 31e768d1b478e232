import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';

/** Marks a finished `run` that does not count as on time. */
export default function FinishTimingBadge({ run }) {
  const { t } = useTranslation();
  if (run.finishedLate) return <Badge color="pending" icon="clock-alert-outline" label={t('evidence.finishedLate')} />;
  return run.finishedEarly ? <Badge color="pending" icon="clock-fast" label={t('evidence.finishedEarly')} /> : null;
}
