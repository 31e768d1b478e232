import { StyleSheet, View } from 'react-native';

/** Takes the remaining space of a row or column, so that the text inside it wraps. */
export default function Fill({ style, ...viewProps }) {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
