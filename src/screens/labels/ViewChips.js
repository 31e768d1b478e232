import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';

/** One chip per `{value, label}` in `options`. They wrap, because a scrolling row would hide their counts. */
export default function ViewChips({ options, value, onChange }) {
  return (
    <View style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isFlexible
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
