import {
  createProductFormSchema,
  hasOwnShelfLives,
  isSameName,
  listGroupNames,
  matchGroupName,
  NO_SHELF_LIVES,
  resolveStoreProduct,
  STORAGE_METHODS,
} from '@prumo/domain/products';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import Banner from '../../../components/Banner';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import SwitchField from '../../../components/fields/SwitchField';
import FormScreen from '../../../components/FormScreen';
import SectionTitle from '../../../components/SectionTitle';
import useActiveStore from '../../../hooks/useActiveStore';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { selectProductRecords, selectStoreProducts } from '../../../state/products/selectors';
import { createProduct, deleteProduct, editProduct } from '../../../state/products/thunks';
import ShelfLifeFields from './ShelfLifeFields';
import ShelfLifeScope from './ShelfLifeScope';
import SuggestionField from './SuggestionField';
import UnitFields from './UnitFields';

const NEW_PRODUCT = {
  ...NO_SHELF_LIVES,
  name: '',
  unit: 'kg',
  groupName: null,
  minStock: null,
  targetStock: null,
  isStocked: true,
};
const BLANK_SHELF_LIVES = Object.fromEntries(STORAGE_METHODS.map((method) => [method, null]));

function buildDefaultValues(subject) {
  const product = subject ? resolveStoreProduct(subject.product, subject.override) : NEW_PRODUCT;
  return {
    ...product,
    storageShelfLives: { ...BLANK_SHELF_LIVES, ...product.storageShelfLives },
    isCompanyWide: !subject || !(product.isUsedOutsideScope || hasOwnShelfLives(subject.override)),
    clearsUnitValues: null,
  };
}

/** Edits the product of the route parameter `productId`, or adds a product without it. */
export default function ProductFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const reduxStore = useStore();
  const store = useActiveStore();
  const hasSeveralStores = useCompanyStores().length > 1;
  const products = useSelector((state) => selectStoreProducts(state, store.id));
  // The edit is based on what the user saw, so that a colleague's later change gives a conflict.
  const [subject] = useState(() => selectProductRecords(reduxStore.getState(), route.params?.productId, store.id));
  const product = subject?.product;
  const canEditCompany = !product?.isUsedOutsideScope;
  const schema = createProductFormSchema(subject, store.role);
  const form = useSchemaForm(schema, buildDefaultValues(subject));
  const [name, unit] = useWatch({ control: form.control, name: ['name', 'unit'] });
  const duplicate = products.find((other) => other.id !== product?.id && isSameName(other.name, name));
  const groupNames = listGroupNames(products);

  async function saveProduct(fields) {
    const values = { ...fields, groupName: matchGroupName(fields.groupName, groupNames) };
    await dispatch(subject ? editProduct(subject, values) : createProduct(store, values));
    navigation.goBack();
  }

  const deletion = {
    title: t('inventory.deleteTitle', { name: product?.name }),
    message: t('products.deleteMessage'),
    async onDelete() {
      await dispatch(deleteProduct(product));
      navigation.goBack();
    },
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
          {duplicate && <Banner message={t('products.duplicateName', { name: duplicate.name })} />}
          <UnitFields form={form} previousUnit={product?.unit} />
          <FormField
            form={form}
            name="groupName"
            component={SuggestionField}
            label={t('products.group')}
            placeholder={t('products.groupPlaceholder')}
            suggestions={groupNames}
            isOptional
          />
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

      <SectionTitle>{t(product && hasSeveralStores ? 'products.storeStock' : 'home.tabs.inventory')}</SectionTitle>
      {['minStock', 'targetStock'].map((fieldName) => (
        <FormField
          key={fieldName}
          form={form}
          name={fieldName}
          component={NumberField}
          unit={unit}
          label={t(`products.${fieldName}`)}
          hint={t(`products.${fieldName}Hint`)}
        />
      ))}

      <SectionTitle>{t('home.tabs.labels')}</SectionTitle>
      <ShelfLifeFields form={form} companyProduct={product} />
      {product && canEditCompany && (hasSeveralStores || hasOwnShelfLives(subject.override)) && (
        <ShelfLifeScope form={form} schema={schema} subject={subject} />
      )}
    </FormScreen>
  );
}
