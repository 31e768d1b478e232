import { getShelfLifeMinutes, STORAGE_CHOICES, STORAGE_METHODS } from '@prumo/domain/products';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import ShelfLifeField from '../../../components/fields/ShelfLifeField';
import { formatShelfLife, formatStorageMethod } from '../../../utils/formatShelfLife';

/** One shelf life, or one per storage method. A value that differs from that of `companyProduct` shows both. */
export default function ShelfLifeFields({ form, companyProduct }) {
  const { t } = useTranslation();
  const [defaultStorageMethod, shelfLifeMinutes, storageShelfLives] = useWatch({
    control: form.control,
    name: ['defaultStorageMethod', 'shelfLifeMinutes', 'storageShelfLives'],
  });
  const [showsMethods, setShowsMethods] = useState(Object.values(storageShelfLives).some(Boolean));
  const setField = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });

  function changeDefaultMethod(method) {
    if (method && !defaultStorageMethod && !storageShelfLives[method]) {
      setField(`storageShelfLives.${method}`, shelfLifeMinutes);
    }
    setField('defaultStorageMethod', method);
  }

  function getCompanyHint(method, minutes) {
    const companyMinutes = companyProduct && getShelfLifeMinutes(companyProduct, method);
    if (!companyMinutes || companyMinutes === minutes) return null;
    return t('products.companyValue', { value: formatShelfLife(t, companyMinutes) });
  }

  return (
    <>
      {showsMethods && (
        <FormField
          form={form}
          name="defaultStorageMethod"
          component={ChipsField}
          label={t('products.defaultMethod')}
          hint={t('products.defaultMethodHint')}
          options={STORAGE_CHOICES.map((value) => ({ value, label: formatStorageMethod(t, value) }))}
          onChange={changeDefaultMethod}
        />
      )}
      {!defaultStorageMethod && (
        <FormField
          form={form}
          name="shelfLifeMinutes"
          component={ShelfLifeField}
          hint={getCompanyHint(null, shelfLifeMinutes) ?? t('products.shelfLifeHint')}
        />
      )}
      {showsMethods ? (
        STORAGE_METHODS.map((method) => (
          <FormField
            key={method}
            form={form}
            name={`storageShelfLives.${method}`}
            component={ShelfLifeField}
            label={formatStorageMethod(t, method)}
            hint={getCompanyHint(method, storageShelfLives[method])}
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
    </>
  );
}
