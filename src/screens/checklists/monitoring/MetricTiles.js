import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';

/** A row with one tile per `{label, value}` in `metrics`. */
export default function MetricTiles({ metrics }) {
  return (
    <Row style={styles.row}>
      {metrics.map(({ label, value }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 4, paddingVertical: 12 },
});
