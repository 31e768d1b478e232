import { useTranslation } from 'react-i18next';
import Badge from '../components/Badge';
import useFormatters from '../hooks/useFormatters';

export default function OutOfRangeBadge({ task }) {
  const { t } = useTranslation();
  const { formatRange } = useFormatters();
  return <Badge color="late" icon="alert" label={`${t('evidence.outOfRange')} (${formatRange(task)})`} />;
}
