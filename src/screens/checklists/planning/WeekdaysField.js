import { WEEKDAYS } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/fields/ChipsField';

export default function WeekdaysField(fieldProps) {
  const { t } = useTranslation();
  const options = WEEKDAYS.map((value) => ({ value, label: t(`calendar.shortWeekdays.${value}`) }));
  return <ChipsField isMultiple options={options} {...fieldProps} />;
}
