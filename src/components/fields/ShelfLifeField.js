import { MINUTES_PER_UNIT } from '@prumo/domain/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../Chip';
import Row from '../Row';
import NumberField from './NumberField';

const INPUT_UNITS = ['hours', 'days'];

function convertToInput(minutes) {
  if (!minutes) return { count: null, unit: 'days' };
  const unit = minutes % MINUTES_PER_UNIT.days === 0 ? 'days' : 'hours';
  return { count: Number((minutes / MINUTES_PER_UNIT[unit]).toFixed(2)), unit };
}

/** A duration typed in hours or days. `value` is in minutes; blank and invalid text are reported as in NumberField. */
export default function ShelfLifeField({ label, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [typedInput, setTypedInput] = useState(null);
  const isTypedValue = typedInput !== null && (typedInput.value === value || Boolean(value?.invalidReason));
  const input = isTypedValue ? typedInput : convertToInput(value);
  const fieldLabel = label ?? t('shelfLife.label');

  function changeInput(count, unit) {
    const newValue = typeof count === 'number' ? Math.round(count * MINUTES_PER_UNIT[unit]) : count;
    setTypedInput({ count, unit, value: newValue });
    onChange(newValue);
  }

  const unitChips = (
    <Row gap={4}>
      {INPUT_UNITS.map((unit) => (
        <Chip
          key={unit}
          label={t(`shelfLife.units.${unit}`)}
          aria-label={`${fieldLabel}: ${t(`shelfLife.units.${unit}`)}`}
          isSelected={unit === input.unit}
          onPress={() => changeInput(input.count, unit)}
        />
      ))}
    </Row>
  );

  return (
    <NumberField
      label={fieldLabel}
      value={input.count}
      onChange={(count) => changeInput(count, input.unit)}
      suffix={unitChips}
      {...fieldProps}
    />
  );
}
