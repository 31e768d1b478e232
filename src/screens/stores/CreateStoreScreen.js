import { createStoreSchema, getDefaultTimezone } from '@prumo/domain/stores';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FormField from '../../components/fields/FormField';
import SelectField from '../../components/fields/SelectField';
import FormScreen from '../../components/FormScreen';
import useAdapters from '../../hooks/useAdapters';
import useFormatters from '../../hooks/useFormatters';
import useNewId from '../../hooks/useNewId';
import useSchemaForm from '../../hooks/useSchemaForm';
import { selectStores } from '../../state/scope/selectors';
import { createStore } from '../../state/stores/thunks';
import buildRecordOptions from '../../utils/buildRecordOptions';
import ConnectionNotice from './ConnectionNotice';
import PositionFields from './PositionFields';
import StoreFields from './StoreFields';
import useOpenStore from './useOpenStore';

/** A new company passes its `taxId`, which is normally also the CNPJ of its first store. */
export default function CreateStoreScreen({ navigation, route }) {
  const { companyId, companyName, taxId } = route.params;
  const { t } = useTranslation();
  const { formatTaxId } = useFormatters();
  const { system } = useAdapters();
  const dispatch = useDispatch();
  const openStore = useOpenStore();
  const id = useNewId();
  const otherStores = useSelector(selectStores).filter((store) => store.companyId === companyId && store.id !== id);
  const form = useSchemaForm(createStoreSchema, {
    id,
    companyId,
    name: '',
    taxId: taxId ? formatTaxId(taxId) : null,
    timezone: getDefaultTimezone(system.getTimezone()),
    lat: null,
    lng: null,
    radiusM: null,
    copyFromStoreId: null,
  });

  async function saveStore(fields) {
    await dispatch(createStore(fields));
    if (otherStores.length === 0) await openStore(id);
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t('stores.form.newTitle')}
      subtitle={companyName}
      form={form}
      submitLabel={t('stores.create')}
      onSubmit={saveStore}
    >
      <ConnectionNotice />
      <StoreFields form={form} />
      {otherStores.length > 0 && (
        <FormField
          form={form}
          name="copyFromStoreId"
          component={SelectField}
          label={t('stores.form.copyFrom')}
          hint={t('stores.form.copyFromHint')}
          options={[{ value: null, label: t('stores.form.copyNothing') }, ...buildRecordOptions(otherStores)]}
        />
      )}
      <PositionFields form={form} />
    </FormScreen>
  );
}
