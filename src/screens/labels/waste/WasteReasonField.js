import { WASTE_REASONS } from '@prumo/domain/waste';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';

export default function WasteReasonField({ form }) {
  const { t } = useTranslation();
  const options = WASTE_REASONS.map((value) => ({ value, label: t(`waste.reasons.${value}`) }));
  return (
    <FormField form={form} name="reason" component={ChipsField} label={t('waste.columns.reason')} options={options} />
  );
}
