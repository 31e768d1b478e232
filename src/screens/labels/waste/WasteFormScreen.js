import { wasteFormSchema } from '@prumo/domain/waste';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { selectStockedProducts } from '../../../state/products/selectors';
import { recordWaste } from '../../../state/waste/thunks';
import buildRecordOptions from '../../../utils/buildRecordOptions';
import WasteQuantityFields from './WasteQuantityFields';
import WasteReasonField from './WasteReasonField';

// `productId` is blank until a choice is made, and null for food that is not a product.
const NEW_ENTRY = { productId: '', productName: '', reason: null, quantity: null, unit: null };

export default function WasteFormScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const products = useSelector((state) => selectStockedProducts(state, store.id));
  const form = useSchemaForm(wasteFormSchema, NEW_ENTRY);
  const [productId, unit] = useWatch({ control: form.control, name: ['productId', 'unit'] });

  function changeProduct(id) {
    const product = products.find((candidate) => candidate.id === id);
    const fields = { productId: id, productName: product?.name ?? '', unit: product?.unit ?? null };
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    Object.entries(fields).forEach(([name, value]) => form.setValue(name, value, options));
  }

  async function saveEntry(fields) {
    await dispatch(recordWaste(store.id, fields));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('waste.unlabelled.add')} subtitle={store.name} form={form} onSubmit={saveEntry}>
      <FormField
        form={form}
        name="productId"
        component={SelectField}
        label={t('waste.columns.product')}
        options={[{ value: null, label: t('waste.unlabelled.otherFood') }, ...buildRecordOptions(products)]}
        onChange={changeProduct}
      />
      {productId === null && <FormField form={form} name="productName" label={t('common.name')} />}
      <WasteReasonField form={form} />
      <WasteQuantityFields form={form} label={t('waste.quantity')} productUnit={productId ? unit : null} />
    </FormScreen>
  );
}
