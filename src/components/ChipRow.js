import { ScrollView, StyleSheet } from 'react-native';
import { SIZES } from '../theme';
import Chip from './Chip';

/**
 * A horizontally scrolling row with one chip per `{value, label}` in `options`, then `children`.
 * It expects a parent with the screen's gutter, and scrolls through that gutter to the screen's edge.
 */
export default function ChipRow({ options = [], value, onChange, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.gutter, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: SIZES.gutter },
});
