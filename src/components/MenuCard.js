import { StyleSheet } from 'react-native';
import Card from './Card';

/** A card of ListRows. */
export default function MenuCard({ children }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: 0, paddingVertical: 4 },
});
