import { StyleSheet, View } from 'react-native';

/** Lays out its children horizontally. `isWrapped` continues on a new line; `isSpread` pushes them apart. */
export default function Row({ gap = 8, isWrapped = false, isSpread = false, style, ...viewProps }) {
  return (
    <View style={[styles.row, { gap }, isWrapped && styles.wrapped, isSpread && styles.spread, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
