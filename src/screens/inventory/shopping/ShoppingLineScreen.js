import { sortByName } from '@prumo/domain/input';
import { assignSuppliers, mapStorePrices, shoppingLineFormSchema } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import SelectField from '../../../components/fields/SelectField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { saveShoppingList } from '../../../state/inventory/shoppingLists';
import useWeekLabel from '../useWeekLabel';
import useShoppingLists from './useShoppingLists';

/** Edits or adds the route's `line` in its `list`. In the form, a null `supplierId` means the best price. */
export default function ShoppingLineScreen({ navigation, route }) {
  const { list, line } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatMoney } = useFormatters();
  const store = useActiveStore();
  const { suppliers } = useShoppingLists(store);
  const weekLabel = useWeekLabel(list.weekStart);
  const form = useSchemaForm(shoppingLineFormSchema, {
    qty: line.qty,
    supplierId: line.isSupplierManual ? line.supplierId : null,
  });

  const supplierOptions = sortByName(suppliers).map((supplier) => {
    const price = mapStorePrices(supplier, store.id).get(line.productId);
    const description = price ? `${formatMoney(price.priceCents)}/${line.unit}` : t('suppliers.noPrice');
    return { value: supplier.id, label: supplier.name, description };
  });

  async function saveLine({ qty, supplierId }) {
    const editedLine = { ...line, qty, supplierId, isSupplierManual: supplierId !== null };
    const otherLines = list.lines.filter(({ productId }) => productId !== line.productId);
    const lines = [...otherLines, ...assignSuppliers([editedLine], suppliers, store.id)];
    await dispatch(saveShoppingList(list, { lines }, weekLabel));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={line.productName} subtitle={store.name} onSubmit={saveLine}>
      <FormField
        form={form}
        name="qty"
        component={NumberField}
        unit={line.unit}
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
