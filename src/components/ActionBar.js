import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, useTheme } from '../theme';
import Fill from './Fill';
import Row from './Row';

/** The bar of a screen's main buttons, which share its width. */
export default function ActionBar({ bottomInset, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: bottomInset }]}
    >
      <Row gap={SIZES.gap} style={styles.buttons}>
        {Children.map(children, (child) => child && <Fill>{child}</Fill>)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  buttons: { width: '100%', maxWidth: SIZES.maxFormWidth, paddingHorizontal: SIZES.gutter, paddingVertical: SIZES.gap },
});
