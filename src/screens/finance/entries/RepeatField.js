import { getMonthlyDueDate, monthCountSchema } from '@prumo/domain/finance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NumberField from '../../../components/fields/NumberField';
import SwitchField from '../../../components/fields/SwitchField';
import useFormatters from '../../../hooks/useFormatters';

const DEFAULT_MONTH_COUNT = 12;

/** Edits `monthCount`, which is 1 while the switch is off. */
export default function RepeatField({ dueDate, value, error, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  // Not derived from `value`, which is also 1 while the user types 12.
  const [isRepeated, setIsRepeated] = useState(false);

  function toggleRepeat(isOn) {
    setIsRepeated(isOn);
    onChange(isOn ? DEFAULT_MONTH_COUNT : 1);
  }

  function describeEntries() {
    if (!monthCountSchema.safeParse(value).success) return undefined;
    return t('finance.repeat.hint', { count: value, date: formatDate(getMonthlyDueDate(dueDate, value - 1)) });
  }

  return (
    <>
      <SwitchField label={t('finance.repeat.label')} value={isRepeated} onChange={toggleRepeat} />
      {isRepeated && (
        <NumberField
          label={t('finance.repeat.monthCount')}
          hint={describeEntries()}
          keyboardType="number-pad"
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
