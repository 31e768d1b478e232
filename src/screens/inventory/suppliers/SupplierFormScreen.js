import { isServingStore, supplierFormSchema } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import FormField from '../../../components/fields/FormField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { deleteSupplier, saveSupplier } from '../../../state/inventory/suppliers';
import useCompanyStores from '../../stores/members/useCompanyStores';
import ServedStoresField from './ServedStoresField';

export default function SupplierFormScreen({ navigation, route }) {
  const supplier = route.params?.supplier;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const { formatTaxId } = useFormatters();
  const store = useActiveStore();
  const scopeStoreIds = useCompanyStores().map(({ id }) => id);
  const { name, taxId, storeIds } = supplier ?? {
    name: '',
    taxId: null,
    storeIds: store.role === 'owner' ? null : scopeStoreIds,
  };
  const form = useSchemaForm(supplierFormSchema, { name, taxId: taxId && formatTaxId(taxId), storeIds });

  async function saveValues(values) {
    const savedSupplier = await dispatch(saveSupplier(supplier, { ...values, companyId: store.companyId }));
    // popTo replaces this screen when the stack has no Supplier screen, as after creating one.
    if (isServingStore(savedSupplier, store.id)) navigation.popTo('Supplier', { supplierId: savedSupplier.id });
    else navigation.popToTop();
  }

  async function confirmDeletion() {
    const question = { title: t('inventory.deleteTitle', { name }), message: t('suppliers.deleteMessage') };
    if (!(await requestConfirmation({ ...question, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    form.reset();
    await dispatch(deleteSupplier(supplier));
    navigation.popToTop();
  }

  return (
    <FormScreen
      form={form}
      title={t(supplier ? 'suppliers.edit' : 'suppliers.new')}
      subtitle={store.name}
      onSubmit={saveValues}
    >
      <FormField form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      <FormField
        form={form}
        name="taxId"
        isOptional
        label={t('suppliers.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField form={form} name="storeIds" component={ServedStoresField} />
      {supplier && <Button variant="danger" isCompact label={t('suppliers.delete')} onPress={confirmDeletion} />}
    </FormScreen>
  );
}
