import { StyleSheet, View } from 'react-native';
import { SIZES, useTheme } from '../theme';

/** The dark area that holds a viewfinder or a photo. It grows into the free height. */
export default function PhotoFrame({ isShort = false, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, isShort && styles.shortFrame, { backgroundColor: colors.ink }, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SIZES.gap,
    borderRadius: SIZES.cardRadius,
    overflow: 'hidden',
  },
  shortFrame: { minHeight: 128 },
});
