import { isServingStore, supplierFormSchema } from '@prumo/domain/inventory';
import { isSameName } from '@prumo/domain/products';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import FormField from '../../../components/fields/FormField';
import TaxIdField from '../../../components/fields/TaxIdField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useFormatters from '../../../hooks/useFormatters';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { selectSuppliers } from '../../../state/inventory/selectors';
import { deleteSupplier, saveSupplier } from '../../../state/inventory/suppliers';
import ServedStoresField from './ServedStoresField';

export default function SupplierFormScreen({ navigation, route }) {
  const supplier = route.params?.supplier;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatTaxId } = useFormatters();
  const store = useActiveStore();
  const scopeStoreIds = useCompanyStores().map(({ id }) => id);
  const { name, taxId, storeIds } = supplier ?? {
    name: '',
    taxId: null,
    storeIds: store.role === 'owner' ? null : scopeStoreIds,
  };
  const form = useSchemaForm(supplierFormSchema, { name, taxId: taxId && formatTaxId(taxId), storeIds });
  const typedName = useWatch({ control: form.control, name: 'name' });
  // Read once, because saving adds this supplier to the list while the form is still on screen.
  const [suppliers] = useState(useSelector((state) => selectSuppliers(state, store.id)));
  const hasDuplicateName = suppliers.some((other) => other.id !== supplier?.id && isSameName(other.name, typedName));

  async function saveValues(values) {
    const supplierId = await dispatch(saveSupplier(supplier, { ...values, companyId: store.companyId }));
    // popTo replaces this screen when the stack has no Supplier screen, as after creating one.
    if (isServingStore(values, store.id)) navigation.popTo('Supplier', { supplierId });
    else navigation.popToTop();
  }

  async function handleDelete() {
    await dispatch(deleteSupplier(supplier));
    navigation.popToTop();
  }

  const deletion = {
    title: t('inventory.deleteTitle', { name: supplier?.name }),
    message: t('suppliers.deleteMessage'),
    onDelete: handleDelete,
  };

  return (
    <FormScreen
      form={form}
      title={t(supplier ? 'suppliers.edit' : 'suppliers.new')}
      subtitle={store.name}
      deletion={supplier && deletion}
      onSubmit={saveValues}
    >
      <FormField form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      {hasDuplicateName && <Banner message={t('suppliers.duplicateName')} />}
      <FormField form={form} name="taxId" component={TaxIdField} isOptional label={t('suppliers.taxId')} />
      <FormField form={form} name="storeIds" component={ServedStoresField} />
    </FormScreen>
  );
}
