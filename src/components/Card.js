import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, useTheme } from '../theme';
import Touchable from './Touchable';

/** True inside a grid, where a card grows to the height of its row. */
export const CardGridContext = createContext(false);

/** `stripe` is the theme colour name of the status stripe: done, pending, late or missed. */
export default function Card({ stripe, onPress, style, ...viewProps }) {
  const { colors } = useTheme();
  const isInGrid = useContext(CardGridContext);
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
    stripe && [styles.striped, { borderLeftColor: colors[stripe] }],
    isInGrid && styles.inGrid,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SIZES.gutter, gap: 8, borderRadius: SIZES.cardRadius },
  striped: { borderLeftWidth: 6 },
  inGrid: { flexGrow: 1 },
});
