import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import useList from '../../../hooks/useList';
import { getIncomeStatementSource } from '../../../state/finance/sources';
import AmountChart from './AmountChart';
import AmountRow from './AmountRow';
import CategoryTotals from './CategoryTotals';
import ReportLayout from './ReportLayout';

export default function IncomeStatement({ filter, onFilterChange }) {
  const { t } = useTranslation();
  const list = useList(getIncomeStatementSource(filter));

  function renderStatement({ revenueCents, expenseCents, netCents, categoryTotals }) {
    const revenue = { label: t('finance.statement.revenue'), amountCents: revenueCents, color: 'done' };
    const expenses = { label: t('finance.statement.expenses'), amountCents: expenseCents, color: 'late' };
    const result = { label: t('finance.statement.result'), amountCents: netCents, color: 'secondaryText' };
    return (
      <>
        <Card>
          <AmountRow {...revenue} />
          <AmountRow {...expenses} />
          <AmountRow {...result} variant="title" />
          <AppText variant="caption">{t('finance.statement.basis')}</AppText>
        </Card>
        <Card>
          <AmountChart bars={[revenue, expenses, result]} />
        </Card>
        <CategoryTotals kind="receivable" categoryTotals={categoryTotals} {...revenue} />
        <CategoryTotals kind="payable" categoryTotals={categoryTotals} {...expenses} />
      </>
    );
  }

  return (
    <ReportLayout
      list={list}
      filter={filter}
      onFilterChange={onFilterChange}
      isEmpty={list.document?.categoryTotals.length === 0}
      emptyState={
        <EmptyState
          icon="chart-bar"
          title={t('finance.statement.emptyTitle')}
          message={t('finance.statement.emptyMessage')}
        />
      }
      renderReport={renderStatement}
    />
  );
}
