import { StyleSheet } from 'react-native';
import AppText from './AppText';

export default function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="heading" color="primary" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 16, marginTop: 4 },
});
