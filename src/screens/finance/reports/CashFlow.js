import { computeWeeklyTotals } from '@prumo/domain/finance';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import SectionTitle from '../../../components/SectionTitle';
import useFormatters from '../../../hooks/useFormatters';
import useList from '../../../hooks/useList';
import { getCashFlowSource } from '../../../state/finance/sources';
import AmountChart from './AmountChart';
import AmountRow from './AmountRow';
import ReportLayout from './ReportLayout';

function buildWeekBar({ firstDay, lastDay, netCents }) {
  return {
    label: firstDay === lastDay ? String(firstDay) : `${firstDay}–${lastDay}`,
    amountCents: netCents,
    color: netCents < 0 ? 'late' : 'done',
  };
}

export default function CashFlow({ filter, onFilterChange }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const list = useList(getCashFlowSource(filter));

  function renderCashFlow({ receivedCents, paidCents, netCents, dailyTotals }) {
    return (
      <>
        <Card>
          <AmountRow label={t('finance.cashFlow.received')} amountCents={receivedCents} />
          <AmountRow label={t('finance.cashFlow.paid')} amountCents={paidCents} />
          <AmountRow label={t('finance.cashFlow.net')} amountCents={netCents} variant="title" />
          <AppText variant="caption">{t('finance.cashFlow.basis')}</AppText>
        </Card>
        <Card>
          <AppText variant="heading">{t('finance.cashFlow.byWeek')}</AppText>
          <AmountChart bars={computeWeeklyTotals(filter.month, dailyTotals).map(buildWeekBar)} />
        </Card>
        <SectionTitle>{t('finance.cashFlow.byDay')}</SectionTitle>
        {dailyTotals.map((dailyTotal) => (
          <Card key={dailyTotal.date}>
            <AmountRow label={formatLongDate(dailyTotal.date)} amountCents={dailyTotal.netCents} variant="label" />
            <AmountRow
              label={t('finance.cashFlow.received')}
              amountCents={dailyTotal.receivedCents}
              variant="caption"
            />
            <AmountRow label={t('finance.cashFlow.paid')} amountCents={dailyTotal.paidCents} variant="caption" />
          </Card>
        ))}
      </>
    );
  }

  return (
    <ReportLayout
      list={list}
      filter={filter}
      onFilterChange={onFilterChange}
      isEmpty={list.document?.dailyTotals.length === 0}
      emptyState={
        <EmptyState
          icon="swap-vertical"
          title={t('finance.cashFlow.emptyTitle')}
          message={t('finance.cashFlow.emptyMessage')}
        />
      }
      renderReport={renderCashFlow}
    />
  );
}
