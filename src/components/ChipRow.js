import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SIZES } from '../theme';
import Chip from './Chip';

/**
 * A horizontally scrolling row with one chip per `{value, label}` in `options`, then `children`.
 * It expects a parent with the screen's gutter, and scrolls through that gutter to the screen's edge.
 */
export default function ChipRow({ options = [], value, onChange, children }) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [layoutsByValue, setLayoutsByValue] = useState({});
  const selectedLayout = layoutsByValue[value];

  useEffect(() => {
    if (!selectedLayout) return;
    const centeredOffset = selectedLayout.x + (selectedLayout.width - windowWidth) / 2;
    scrollViewRef.current.scrollTo({ x: Math.max(0, centeredOffset) });
  }, [selectedLayout, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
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
          onLayout={({ nativeEvent: { layout } }) =>
            setLayoutsByValue((layouts) => ({ ...layouts, [option.value]: layout }))
          }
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
