import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';

/** A control with its label above and its error, or else its hint, below. */
export default function FieldFrame({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
