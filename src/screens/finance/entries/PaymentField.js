import { useTranslation } from 'react-i18next';
import DateTimeField from '../../../components/fields/DateTimeField';
import SwitchField from '../../../components/fields/SwitchField';

/** Edits `paidAt`: a switch that sets it to `today` or null, and its date while it is set. */
export default function PaymentField({ kind, today, value, error, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SwitchField
        label={t(`finance.${kind}.isPaid`)}
        value={value !== null}
        onChange={(isPaid) => onChange(isPaid ? today : null)}
      />
      {value !== null && (
        <DateTimeField label={t(`finance.${kind}.paidDate`)} value={value} error={error} onChange={onChange} />
      )}
    </>
  );
}
