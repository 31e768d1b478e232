import {
  getLineChoices,
  isSameUnit,
  isServingStore,
  mapStorePrices,
  shoppingLineFormSchema,
} from '@prumo/domain/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import SelectField from '../../../components/fields/SelectField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { selectShoppingLine, selectSuppliers } from '../../../state/inventory/selectors';
import { saveShoppingLine } from '../../../state/inventory/shoppingLists';
import useWeekLabel from '../useWeekLabel';

/** Edits the route's `line` of `product`, or adds one. In the form, a null `supplierId` means the best price. */
export default function ShoppingLineScreen({ navigation, route }) {
  const { list, product, line } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatMoney } = useFormatters();
  const store = useActiveStore();
  const suppliers = useSelector((state) => selectSuppliers(state, store.id));
  const weekLabel = useWeekLabel(list.weekStart);
  // `line` has the supplier that applies now, which is not the stored one if that supplier is gone.
  const storedLine = useSelector((state) => selectShoppingLine(state, list.id, product.id));
  const [base] = useState(getLineChoices(storedLine));
  // A quantity in a former unit of the product must be entered again.
  const form = useSchemaForm(shoppingLineFormSchema, {
    ...getLineChoices(line),
    qty: line && isSameUnit(line.unit, product.unit) ? line.qty : null,
  });

  const supplierOptions = suppliers
    .filter((supplier) => isServingStore(supplier, store.id))
    .map((supplier) => {
      const price = mapStorePrices(supplier, store.id).get(product.id);
      const description = price ? `${formatMoney(price.priceCents)}/${product.unit}` : t('suppliers.noPrice');
      return { value: supplier.id, label: supplier.name, description };
    });

  async function saveLine(values) {
    await dispatch(saveShoppingLine(list, product, { choices: values, base, weekLabel }));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={product.name} subtitle={store.name} onSubmit={saveLine}>
      <FormField
        form={form}
        name="qty"
        component={NumberField}
        unit={product.unit}
        label={t('shopping.quantity')}
        hint={t('shopping.quantityHint')}
      />
      <FormField
        form={form}
        name="supplierId"
        component={SelectField}
        label={t('suppliers.supplier')}
        options={[{ value: null, label: t('shopping.bestPrice') }, ...supplierOptions]}
      />
    </FormScreen>
  );
}
