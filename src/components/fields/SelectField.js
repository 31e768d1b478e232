import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../OptionSheet';
import PickerButton from './PickerButton';

/** A field that opens an OptionSheet. */
export default function SelectField({ options, value, isMultiple = false, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = isMultiple ? value : [value];
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);

  return (
    <>
      <PickerButton
        placeholder={t('common.choose')}
        valueText={selectedLabels.join(', ')}
        valueCount={selectedLabels.length}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          isMultiple={isMultiple}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
