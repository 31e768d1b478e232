import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';

/** An optional quantity in `productUnit`. Food that is not a product has none, so its quantity asks for a unit. */
export default function WasteQuantityFields({ form, label, productUnit }) {
  const { t } = useTranslation();
  const quantity = useWatch({ control: form.control, name: 'quantity' });
  return (
    <>
      <FormField
        form={form}
        name="quantity"
        component={NumberField}
        label={label}
        hint={t('waste.quantityHint')}
        unit={productUnit}
      />
      {!productUnit && quantity !== null && (
        <FormField
          form={form}
          name="unit"
          label={t('products.unit')}
          placeholder="kg"
          autoCapitalize="none"
          isOptional
        />
      )}
    </>
  );
}
