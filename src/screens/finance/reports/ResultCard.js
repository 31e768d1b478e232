import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import AmountRow from '../AmountRow';
import CancelledAmount from '../CancelledAmount';

/** The head of a report. `inflow`, `outflow` and `result` are each `{label, amountCents}`. */
export default function ResultCard({ inflow, outflow, result, caption, cancelledCents }) {
  return (
    <Card>
      <AmountRow {...inflow} />
      <AmountRow {...outflow} />
      <CancelledAmount amountCents={cancelledCents} />
      <AmountRow {...result} variant="title" />
      <AppText variant="caption">{caption}</AppText>
    </Card>
  );
}
