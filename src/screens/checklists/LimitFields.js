import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormField from '../../components/fields/FormField';
import NumberField from '../../components/fields/NumberField';
import Fill from '../../components/Fill';
import Row from '../../components/Row';

/** The fields `min` and `max` of `form` in one row, which `children` continues. */
export default function LimitFields({ form, unit, children }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      {['min', 'max'].map((name) => (
        <Fill key={name}>
          <FormField
            form={form}
            name={name}
            component={NumberField}
            isSigned
            unit={unit}
            label={t(`templates.${name}`)}
            placeholder={t('templates.noLimit')}
          />
        </Fill>
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
