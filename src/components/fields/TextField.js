import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../theme';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

/** `suffix` is an element after the text. Other props go to the TextInput. */
export default function TextField({
  label,
  hint,
  error,
  icon,
  suffix,
  value,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox icon={icon} hasError={Boolean(error)} isFocused={isFocused}>
        <TextInput
          aria-label={label ?? inputProps.placeholder}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {suffix}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: 10,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
