import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';

/** Chooses a period by its length, one of `dayCounts`. */
export default function DayCountChips({ dayCounts, ...chipRowProps }) {
  const { t } = useTranslation();
  const options = dayCounts.map((count) => ({ value: count, label: t('history.dayCount', { count }) }));
  return <ChipRow options={options} {...chipRowProps} />;
}
