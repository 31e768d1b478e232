import { parseCents, parseDecimal } from '@prumo/domain/input';
import { useState } from 'react';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../AppText';
import TextField from './TextField';

/**
 * A field for a decimal or, with `isMoney`, an amount in cents. `onChange` receives a number, null for blank text,
 * or `{invalidReason}`, which `useSchemaForm` shows as the field's error.
 */
export default function NumberField({
  value,
  onChange,
  isMoney = false,
  isSigned = false,
  unit = isMoney ? 'R$' : null,
  ...textFieldProps
}) {
  const { formatNumberInput } = useFormatters();
  const [typedInput, setTypedInput] = useState(null);
  const isTypedValue = typedInput !== null && (typedInput.value === value || Boolean(value?.invalidReason));

  function handleChange(text) {
    const result = isMoney ? parseCents(text) : parseDecimal(text);
    setTypedInput({ text, value: result.value });
    onChange(result.invalidReason ? result : result.value);
  }

  return (
    <TextField
      value={isTypedValue ? typedInput.text : formatNumberInput(value, { isMoney })}
      onChange={handleChange}
      // The decimal pad has no minus key. Android shows its full keyboard for the iOS-only type.
      keyboardType={isSigned ? 'numbers-and-punctuation' : 'decimal-pad'}
      suffix={unit ? <AppText color="secondaryText">{unit}</AppText> : null}
      {...textFieldProps}
    />
  );
}
