import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';

/** A line of a report. `variant` is an AppText variant. */
export default function AmountRow({ label, amountCents, variant = 'body' }) {
  const { formatMoney } = useFormatters();
  return (
    <Row isSpread isWrapped accessible aria-label={`${label}: ${formatMoney(amountCents)}`}>
      <AppText variant={variant}>{label}</AppText>
      <AppText variant={variant} color={amountCents < 0 ? 'danger' : undefined}>
        {formatMoney(amountCents)}
      </AppText>
    </Row>
  );
}
