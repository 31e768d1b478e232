import { DIE_CUT_LIMITS, isDieCutLanguage, LANGUAGE_OPTIONS } from '@prumo/domain/labels';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import formatMediaSize from '../../../utils/formatMediaSize';

const CUSTOM_INDEX = -1;

/** Chooses a preset size or, for die-cut labels, takes a typed one. `onChange` receives a preset. */
export default function MediaSizeFields({ form, onChange }) {
  const { t } = useTranslation();
  const [language, widthMm, heightMm] = useWatch({ control: form.control, name: ['language', 'widthMm', 'heightMm'] });
  const { sizes } = LANGUAGE_OPTIONS[language];
  const presetIndex = sizes.findIndex((size) => size.widthMm === widthMm && size.heightMm === heightMm);
  const [prefersCustom, setPrefersCustom] = useState(presetIndex === CUSTOM_INDEX);
  const isCustom = prefersCustom && isDieCutLanguage(language);
  const options = sizes.map((size, index) => ({ value: index, label: formatMediaSize(t, size) }));
  if (isDieCutLanguage(language)) options.push({ value: CUSTOM_INDEX, label: t('printers.customSize') });

  function changeSize(index) {
    setPrefersCustom(index === CUSTOM_INDEX);
    if (index !== CUSTOM_INDEX) onChange(sizes[index]);
  }

  return (
    <>
      <ChipsField
        label={t('printers.size')}
        options={options}
        value={isCustom ? CUSTOM_INDEX : presetIndex}
        onChange={changeSize}
      />
      {isCustom &&
        Object.entries(DIE_CUT_LIMITS).map(([name, limits]) => (
          <FormField
            key={name}
            form={form}
            name={name}
            component={NumberField}
            label={t(`printers.${name}`)}
            hint={t('printers.sizeRange', limits)}
            unit="mm"
            keyboardType="number-pad"
          />
        ))}
    </>
  );
}
