import { useTranslation } from 'react-i18next';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import useCompanyStores from '../../../hooks/useCompanyStores';
import buildRecordOptions from '../../../utils/buildRecordOptions';

/** Edits `storeIds`, offering the stores in the user's scope. */
export default function StoresField({ form, hint }) {
  const { t } = useTranslation();
  const options = buildRecordOptions(useCompanyStores());
  return (
    <FormField
      form={form}
      name="storeIds"
      component={SelectField}
      isMultiple
      label={t('stores.title')}
      hint={hint}
      options={options}
    />
  );
}
