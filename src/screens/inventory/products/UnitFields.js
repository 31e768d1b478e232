import { isSameName } from '@prumo/domain/products';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import SuggestionField from './SuggestionField';

const SUGGESTED_UNIT_NAMES = ['kilogram', 'litre', 'each', 'box', 'pack'];
const LEVEL_FIELD_NAMES = ['minStock', 'targetStock'];

/** The unit and, when it differs from `previousUnit`, what becomes of the numbers that were entered in that unit. */
export default function UnitFields({ form, previousUnit }) {
  const { t } = useTranslation();
  const [unit, clearsUnitValues] = useWatch({ control: form.control, name: ['unit', 'clearsUnitValues'] });
  const isChanged = (newUnit) => Boolean(previousUnit) && !isSameName(newUnit, previousUnit);
  const setField = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });

  function changeAnswer(shouldClear) {
    setField('clearsUnitValues', shouldClear);
    if (Boolean(shouldClear) === Boolean(clearsUnitValues)) return;
    LEVEL_FIELD_NAMES.forEach((name) => setField(name, shouldClear ? null : form.formState.defaultValues[name]));
  }

  function changeUnit(newUnit) {
    setField('unit', newUnit);
    if (!isChanged(newUnit)) changeAnswer(null);
  }

  return (
    <>
      <FormField
        form={form}
        name="unit"
        component={SuggestionField}
        label={t('products.unit')}
        suggestions={SUGGESTED_UNIT_NAMES.map((name) => t(`products.suggestedUnits.${name}`))}
        autoCapitalize="none"
        autoCorrect={false}
        onChange={changeUnit}
      />
      {isChanged(unit) && (
        <FormField
          form={form}
          name="clearsUnitValues"
          component={ChipsField}
          label={t('products.unitChange.prompt', { unit: previousUnit })}
          hint={t('products.unitChange.hint')}
          options={[
            { value: true, label: t('products.unitChange.clear') },
            { value: false, label: t('products.unitChange.keep') },
          ]}
          onChange={changeAnswer}
        />
      )}
    </>
  );
}
