import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../theme';

/** `variant` is a key of the styles below and `color` a theme colour name. */
export default function AppText({ variant = 'body', color, isCentered = false, style, ...textProps }) {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'secondaryText' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: colors[colorName] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  body: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '700' },
  caption: { fontSize: 14 },
  centered: { textAlign: 'center' },
});
