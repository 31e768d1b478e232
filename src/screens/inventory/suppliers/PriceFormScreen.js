import { createPriceFormSchema, findPrice, mapStorePrices } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../components/Banner';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useFormatters from '../../../hooks/useFormatters';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { savePrices } from '../../../state/inventory/suppliers';

export default function PriceFormScreen({ navigation, route }) {
  const { supplier, product } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatMoney } = useFormatters();
  const store = useActiveStore();
  const hasSeveralStores = useCompanyStores().length > 1;
  const defaultPriceCents = findPrice(supplier, { productId: product.id, storeId: null })?.priceCents ?? null;
  const storePriceCents = findPrice(supplier, { productId: product.id, storeId: store.id })?.priceCents ?? null;
  const packSize = mapStorePrices(supplier, store.id).get(product.id)?.packSize ?? null;
  const form = useSchemaForm(createPriceFormSchema(supplier, packSize), {
    defaultPriceCents,
    storePriceCents,
    packSize,
  });
  const fieldProps = { form, component: NumberField, isMoney: true, unit: `R$/${product.unit}` };
  const defaultPriceText = defaultPriceCents === null ? t('suppliers.noDefaultPrice') : formatMoney(defaultPriceCents);

  async function saveValues(values) {
    await dispatch(savePrices({ supplier, product, storeId: store.id }, values));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={product.name} subtitle={`${supplier.name} · ${store.name}`} onSubmit={saveValues}>
      {supplier.isUsedOutsideScope ? (
        <Banner variant="info" message={t('suppliers.sharedNotice', { price: defaultPriceText })} />
      ) : (
        <FormField
          {...fieldProps}
          name="defaultPriceCents"
          label={t('suppliers.price')}
          hint={t(hasSeveralStores ? 'suppliers.defaultPriceHint' : 'suppliers.priceHint')}
        />
      )}
      {(supplier.isUsedOutsideScope || hasSeveralStores || storePriceCents !== null) && (
        <FormField
          {...fieldProps}
          name="storePriceCents"
          label={t('suppliers.storePrice', { store: store.name })}
          hint={t('suppliers.storePriceHint')}
        />
      )}
      <FormField
        form={form}
        name="packSize"
        component={NumberField}
        unit={product.unit}
        label={t('suppliers.packSize')}
        hint={t('suppliers.packSizeHint')}
      />
    </FormScreen>
  );
}
