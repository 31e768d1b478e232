import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { formatPickerValue, parsePickerValue, PICKER_TIMEZONE } from './values';

/** Opens the system dialog once. The library's component would reset the user's selection on each render. */
export default function AndroidPicker({ mode, value, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const confirmDate = useEffectEvent((date) => onConfirm(formatPickerValue(mode, date)));
  const cancelSelection = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, confirmLabel, cancelLabel]);

  return null;
}
