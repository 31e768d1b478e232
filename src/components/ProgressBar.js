import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

/** Draws each `{value, color}` of `segments` as a share of `total`. The first segment is the reported progress. */
export default function ProgressBar({ segments, total, label }) {
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={segments[0].value}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {segments.map(({ value, color }) => (
        <View
          key={color}
          style={{ width: `${total > 0 ? (100 * value) / total : 0}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
