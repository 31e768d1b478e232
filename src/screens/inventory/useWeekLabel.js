import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';

/** Returns "Week of" with the date `weekStart`, or undefined without one. */
export default function useWeekLabel(weekStart) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return weekStart && t('inventory.week', { date: formatDate(weekStart) });
}
