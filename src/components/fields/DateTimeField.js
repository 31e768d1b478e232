import { getLocalDate, getLocalTime } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useActiveStore from '../../hooks/useActiveStore';
import useAdapters from '../../hooks/useAdapters';
import useFormatters from '../../hooks/useFormatters';
import useRuntime from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import PickerButton from './PickerButton';

/** Opens the system picker. `value` is `YYYY-MM-DD` in mode `date`, `HH:mm` in mode `time`, or null. */
export default function DateTimeField({ mode = 'date', value, onChange, ...fieldProps }) {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const { dateTimePicker, system } = useAdapters();
  const { correctedClock } = useRuntime();
  const { formatDate } = useFormatters();
  const timezone = useActiveStore()?.timezone ?? system.getTimezone();
  const [pickerValue, setPickerValue] = useState(null);
  const isDate = mode === 'date';

  function openPicker() {
    setPickerValue(value || (isDate ? getLocalDate : getLocalTime)(correctedClock.now(), timezone));
  }

  function confirmValue(pickedValue) {
    setPickerValue(null);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerButton
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        placeholder={t('common.choose')}
        valueText={value && isDate ? formatDate(value) : (value ?? '')}
        onPress={openPicker}
        {...fieldProps}
      />
      {pickerValue && (
        <dateTimePicker.Picker
          title={fieldProps.label}
          mode={mode}
          value={pickerValue}
          locale={i18n.language}
          colorScheme={colorScheme}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
