import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import CancelledAmount from '../CancelledAmount';
import AmountChart from './AmountChart';
import CategoryTotals from './CategoryTotals';
import ResultCard from './ResultCard';

export default function IncomeStatement({ revenueCents, expenseCents, netCents, categoryTotals, ...totals }) {
  const { t } = useTranslation();
  const revenue = { label: t('finance.incomeStatement.revenue'), amountCents: revenueCents, color: 'done' };
  const expenses = { label: t('finance.incomeStatement.expenses'), amountCents: expenseCents, color: 'late' };
  const result = { label: t('finance.incomeStatement.result'), amountCents: netCents, color: 'secondaryText' };

  return (
    <>
      <ResultCard
        inflow={revenue}
        outflow={expenses}
        result={result}
        outflowNote={<CancelledAmount totals={totals} />}
        caption={t('finance.incomeStatement.basis')}
      />
      <Card>
        <AmountChart bars={[revenue, expenses, result]} />
      </Card>
      <CategoryTotals kind="receivable" categoryTotals={categoryTotals} {...revenue} />
      <CategoryTotals kind="payable" categoryTotals={categoryTotals} {...expenses} />
    </>
  );
}
