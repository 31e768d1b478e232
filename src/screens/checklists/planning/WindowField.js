import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DateTimeField from '../../../components/fields/DateTimeField';
import FieldFrame from '../../../components/fields/FieldFrame';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';

/** Edits the `startTime` and `dueTime` of `value`. `children` ends the row. */
export default function WindowField({ value, hint, onChange, children }) {
  const { t } = useTranslation();
  return (
    <FieldFrame hint={value.dueTime <= value.startTime ? t('schedules.dueNextDay') : hint}>
      <Row style={styles.row}>
        {['startTime', 'dueTime'].map((name) => (
          <Fill key={name}>
            <DateTimeField
              mode="time"
              label={t(`schedules.${name}`)}
              value={value[name]}
              onChange={(time) => onChange({ ...value, [name]: time })}
            />
          </Fill>
        ))}
        {children}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
});
