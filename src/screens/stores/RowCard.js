import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';

/** A ListRow on a card of its own. */
export default function RowCard(listRowProps) {
  return (
    <Card style={styles.card}>
      <ListRow {...listRowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
