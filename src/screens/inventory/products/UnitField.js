import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import TextField from '../../../components/fields/TextField';

/** A text field with the usual kitchen units as shortcuts. */
export default function UnitField({ value, onChange, error }) {
  const { t } = useTranslation();
  const options = t('products.suggestedUnits', { returnObjects: true }).map((unit) => ({ value: unit, label: unit }));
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
