import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import SectionTitle from '../../../components/SectionTitle';
import { SIZES } from '../../../theme';
import AmountRow from '../AmountRow';
import CancelledAmount from '../CancelledAmount';

/** The categories of one `kind` in an income statement, each with its share of `amountCents`. */
export default function CategoryTotals({ kind, label, amountCents, color, categoryTotals }) {
  const kindTotals = categoryTotals.filter((categoryTotal) => categoryTotal.kind === kind);
  if (kindTotals.length === 0) return null;

  return (
    <>
      <SectionTitle>{label}</SectionTitle>
      <Card style={styles.card}>
        {kindTotals.map(({ category, totalCents, ...totals }) => (
          <View key={category} style={styles.category}>
            <AmountRow label={category} amountCents={totalCents} />
            <ProgressBar
              label={category}
              segments={[{ value: totalCents && Math.ceil((100 * totalCents) / amountCents), color }]}
              total={100}
            />
            <CancelledAmount totals={totals} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZES.gutter },
  category: { gap: 4 },
});
