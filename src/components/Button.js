import { ActivityIndicator, StyleSheet } from 'react-native';
import useAsyncAction from '../hooks/useAsyncAction';
import { SIZES, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { border: 'primary', content: 'primary' },
  danger: { border: 'danger', content: 'danger' },
  text: { content: 'primary' },
};

/** While an async `onPress` runs, the button shows a spinner and ignores taps. A rejection is shown as a toast. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const [handlePress, isRunning] = useAsyncAction(onPress);
  const { background, border, content } = VARIANT_COLORS[variant];
  const variantStyle = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
    minHeight: isCompact || variant === 'text' ? SIZES.touchTarget : SIZES.mainAction,
    paddingHorizontal: isCompact ? 14 : 8,
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      onPress={() => handlePress()}
      style={[styles.button, variantStyle, style]}
      {...touchableProps}
    >
      {isRunning && <ActivityIndicator color={colors[content]} />}
      {icon && !isRunning && <Icon name={icon} color={content} size={20} />}
      <AppText variant={isCompact ? 'label' : 'heading'} color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: SIZES.controlRadius,
  },
  label: { flexShrink: 1 },
});
