import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import useFormatters from '../../hooks/useFormatters';

/** A label with its amount, which stays on the right when it needs a line of its own. `variant` is AppText's. */
export default function AmountRow({ label, amountCents, variant = 'body' }) {
  const { formatMoney } = useFormatters();
  return (
    <Row isWrapped accessible aria-label={`${label}: ${formatMoney(amountCents)}`} style={styles.row}>
      <AppText variant={variant}>{label}</AppText>
      <AppText variant={variant} color={amountCents < 0 ? 'danger' : undefined} style={styles.amount}>
        {formatMoney(amountCents)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  amount: { marginLeft: 'auto' },
});
