import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { formatPickerValue, parsePickerValue, PICKER_TIMEZONE } from './values';

/** iOS has no picker dialog, so its wheels go in a sheet. */
export default function IosPicker({ title, mode, value, locale, colorScheme, confirmLabel, onConfirm, onCancel }) {
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));
  const confirmButton = (
    <Button label={confirmLabel} onPress={() => onConfirm(formatPickerValue(mode, selectedDate))} />
  );

  return (
    <Sheet title={title} onClose={onCancel} footer={confirmButton}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={selectedDate}
        timeZoneName={PICKER_TIMEZONE}
        locale={locale}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
