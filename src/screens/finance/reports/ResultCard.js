import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import AmountRow from '../AmountRow';

/** The head of a report. `inflow`, `outflow` and `result` are each `{label, amountCents}`. */
export default function ResultCard({ inflow, outflow, result, caption, outflowNote }) {
  return (
    <Card>
      <AmountRow {...inflow} />
      <AmountRow {...outflow} />
      {outflowNote}
      <AmountRow {...result} variant="title" />
      <AppText variant="caption">{caption}</AppText>
    </Card>
  );
}
