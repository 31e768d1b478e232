import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';

/** One chip per `{value, label}` in `options`. They wrap, because a scrolling row would hide their counts. */
export default function ViewChips({ options, value, onChange }) {
  // The row wraps between its halves first, so that no chip is left alone on a line.
  const middleIndex = Math.ceil(options.length / 2);
  const halves = [options.slice(0, middleIndex), options.slice(middleIndex)];
  return (
    <View style={[styles.row, styles.container]}>
      {halves.map((half, index) => (
        <View key={index} style={[styles.row, { flexGrow: half.length }]}>
          {half.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              isFlexible
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, maxWidth: '100%' },
});
