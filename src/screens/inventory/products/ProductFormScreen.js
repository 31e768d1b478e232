import { productFormSchema, STORAGE_METHODS } from '@prumo/domain/products';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import ShelfLifeField from '../../../components/fields/ShelfLifeField';
import SwitchField from '../../../components/fields/SwitchField';
import FormScreen from '../../../components/FormScreen';
import SectionTitle from '../../../components/SectionTitle';
import useActiveStore from '../../../hooks/useActiveStore';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { createProduct, deleteProduct, editProduct } from '../../../state/products/thunks';
import UnitField from './UnitField';

const NEW_PRODUCT = {
  name: '',
  unit: 'kg',
  shelfLifeMinutes: null,
  minStock: null,
  targetStock: null,
  isStocked: true,
};
const BLANK_SHELF_LIVES = Object.fromEntries(STORAGE_METHODS.map((method) => [method, null]));

export default function ProductFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const hasSeveralStores = useCompanyStores().length > 1;
  const product = route.params?.product;
  const canEditCompany = !product?.isUsedOutsideScope;
  const [showsMethods, setShowsMethods] = useState(Object.keys(product?.storageShelfLives ?? {}).length > 0);
  const form = useSchemaForm(productFormSchema, {
    ...(product ?? NEW_PRODUCT),
    storageShelfLives: { ...BLANK_SHELF_LIVES, ...product?.storageShelfLives },
    isCompanyWide: canEditCompany && !hasSeveralStores,
  });
  const unit = useWatch({ control: form.control, name: 'unit' });

  async function saveProduct(values) {
    await dispatch(product ? editProduct(store, product, values) : createProduct(store, values));
    navigation.goBack();
  }

  async function handleDelete() {
    await dispatch(deleteProduct(store, product));
    navigation.goBack();
  }

  const deletion = {
    title: t('inventory.deleteTitle', { name: product?.name }),
    message: t('products.deleteMessage'),
    onDelete: handleDelete,
  };

  return (
    <FormScreen
      form={form}
      title={product?.name ?? t('products.new')}
      subtitle={store.name}
      deletion={product && canEditCompany && deletion}
      onSubmit={saveProduct}
    >
      {canEditCompany ? (
        <>
          <FormField
            form={form}
            name="name"
            label={t('common.name')}
            hint={!product && hasSeveralStores && t('products.newHint')}
          />
          <FormField form={form} name="unit" component={UnitField} />
        </>
      ) : (
        <Banner variant="info" message={t('products.sharedNotice')} />
      )}
      {product && (
        <FormField
          form={form}
          name="isStocked"
          component={SwitchField}
          label={t('products.isStocked')}
          hint={t('products.isStockedHint')}
        />
      )}
      {product && canEditCompany && hasSeveralStores && (
        <FormField
          form={form}
          name="isCompanyWide"
          component={ChipsField}
          label={t('products.applyTo')}
          hint={t('products.applyToHint')}
          options={[
            { value: false, label: t('inventory.thisStoreOnly') },
            { value: true, label: t('common.allStores') },
          ]}
        />
      )}

      <SectionTitle>{t('home.tabs.inventory')}</SectionTitle>
      {['minStock', 'targetStock'].map((name) => (
        <FormField
          key={name}
          form={form}
          name={name}
          component={NumberField}
          unit={unit}
          label={t(`products.${name}`)}
          hint={t(`products.${name}Hint`)}
        />
      ))}

      <SectionTitle>{t('home.tabs.labels')}</SectionTitle>
      <FormField form={form} name="shelfLifeMinutes" component={ShelfLifeField} hint={t('products.shelfLifeHint')} />
      {showsMethods ? (
        STORAGE_METHODS.map((method) => (
          <FormField
            key={method}
            form={form}
            name={`storageShelfLives.${method}`}
            component={ShelfLifeField}
            label={t(`storageMethods.${method}`)}
          />
        ))
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon="plus"
          label={t('products.addMethods')}
          onPress={() => setShowsMethods(true)}
        />
      )}
    </FormScreen>
  );
}
