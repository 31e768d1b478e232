import { useTranslation } from 'react-i18next';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';

/** The fields `from` and `to` of a `form` whose schema includes `periodSchema`. */
export default function PeriodFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="from" component={DateTimeField} label={t('history.from')} />
      <FormField form={form} name="to" component={DateTimeField} label={t('history.to')} />
    </>
  );
}
