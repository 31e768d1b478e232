import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';
import TaxIdField from '../../components/fields/TaxIdField';

export default function CompanyFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="name" label={t('stores.company.name')} autoCapitalize="words" />
      <FormField form={form} name="taxId" component={TaxIdField} />
    </>
  );
}
