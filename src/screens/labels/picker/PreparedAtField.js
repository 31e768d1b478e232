import { getInstant, getLocalDate, getLocalTime } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import DateTimeField from '../../../components/fields/DateTimeField';
import FieldFrame from '../../../components/fields/FieldFrame';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';

/** Picks an instant as a date and a time in `timezone`. A null `value` follows `now`. */
export default function PreparedAtField({ value, now, timezone, error, onChange }) {
  const { t } = useTranslation();
  const date = getLocalDate(value ?? now, timezone);
  const time = getLocalTime(value ?? now, timezone);

  return (
    <FieldFrame error={error}>
      <Row style={styles.row}>
        <Fill style={styles.date}>
          <DateTimeField
            label={t('labels.form.preparedDate')}
            value={date}
            onChange={(pickedDate) => onChange(getInstant(pickedDate, time, timezone))}
          />
        </Fill>
        <Fill>
          <DateTimeField
            mode="time"
            label={t('labels.form.preparedTime')}
            value={time}
            onChange={(pickedTime) => onChange(getInstant(date, pickedTime, timezone))}
          />
        </Fill>
      </Row>
      {value && <Button variant="text" isCompact label={t('labels.form.useNow')} onPress={() => onChange(null)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  date: { flex: 1.4 },
});
