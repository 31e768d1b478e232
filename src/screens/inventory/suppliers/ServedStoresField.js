import { useTranslation } from 'react-i18next';
import SelectField from '../../../components/fields/SelectField';
import SwitchField from '../../../components/fields/SwitchField';
import useActiveStore from '../../../hooks/useActiveStore';
import useCompanyStores from '../../../hooks/useCompanyStores';
import buildRecordOptions from '../../../utils/buildRecordOptions';

/** `value` is a list of store ids, or null for all stores, which only an owner can choose. */
export default function ServedStoresField({ value, onChange, error }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const options = buildRecordOptions(useCompanyStores());

  return (
    <>
      {store.role === 'owner' && (
        <SwitchField
          label={t('suppliers.servesAll')}
          hint={t('suppliers.servesAllHint')}
          value={value === null}
          onChange={(servesAllStores) => onChange(servesAllStores ? null : [store.id])}
        />
      )}
      {value !== null && (options.length > 1 || store.role === 'owner') && (
        <SelectField
          isMultiple
          label={t('suppliers.servedStores')}
          options={options}
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </>
  );
}
