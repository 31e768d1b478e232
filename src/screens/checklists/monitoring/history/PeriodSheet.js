import { periodSchema } from '@prumo/domain/monitoring';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Chip from '../../../../components/Chip';
import Sheet from '../../../../components/Sheet';
import useSchemaForm from '../../../../hooks/useSchemaForm';
import DayCountChips from '../DayCountChips';
import PeriodFields from '../PeriodFields';

const DAY_COUNTS = [1, 7, 30];

export default function PeriodSheet({ value, dates, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(periodSchema, dates ?? { from: null, to: null });

  return (
    <Sheet
      title={t('history.period')}
      onClose={onClose}
      footer={<Button label={t('history.applyDates')} onPress={form.handleSubmit(onChange)} />}
    >
      <DayCountChips dayCounts={DAY_COUNTS} value={value?.dayCount} onChange={(dayCount) => onChange({ dayCount })}>
        <Chip label={t('history.allDates')} isSelected={value === null} onPress={() => onChange(null)} />
      </DayCountChips>
      <PeriodFields form={form} />
    </Sheet>
  );
}
