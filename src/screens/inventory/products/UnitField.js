import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import TextField from '../../../components/fields/TextField';

const SUGGESTED_UNIT_NAMES = ['kilogram', 'litre', 'each', 'box', 'pack'];

/** A text field with the usual kitchen units as shortcuts. */
export default function UnitField({ value, onChange, error }) {
  const { t } = useTranslation();
  const units = SUGGESTED_UNIT_NAMES.map((name) => t(`products.suggestedUnits.${name}`));
  const options = units.map((unit) => ({ value: unit, label: unit }));
  return (
    <>
      <TextField
        label={t('products.unit')}
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChange={onChange}
        error={error}
      />
      <ChipRow options={options} value={value} onChange={onChange} />
    </>
  );
}
