import { useTranslation } from 'react-i18next';
import SelectField from '../../../../components/fields/SelectField';
import SwitchField from '../../../../components/fields/SwitchField';
import useActiveStore from '../../../../hooks/useActiveStore';
import useCompanyStores from '../../../../hooks/useCompanyStores';
import buildRecordOptions from '../../../../utils/buildRecordOptions';

/** Chooses a routine's `storeIds`. Null, which only an owner can choose, is every store. */
export default function RoutineStoresField({ value, error, onChange }) {
  const { t } = useTranslation();
  const activeStore = useActiveStore();
  const stores = useCompanyStores();
  if (stores.length === 1 && value?.length === 1) return null;

  return (
    <>
      {activeStore.role === 'owner' && (
        <SwitchField
          label={t('routines.everyStore')}
          hint={t('routines.everyStoreHint')}
          value={value === null}
          onChange={(hasEveryStore) => onChange(hasEveryStore ? null : [activeStore.id])}
        />
      )}
      {value !== null && (
        <SelectField
          isMultiple
          label={t('schedules.stores')}
          options={buildRecordOptions(stores)}
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
