import { computeWeeklyTotals } from '@prumo/domain/finance';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SectionTitle from '../../../components/SectionTitle';
import useFormatters from '../../../hooks/useFormatters';
import AmountRow from '../AmountRow';
import AmountChart from './AmountChart';
import ResultCard from './ResultCard';

function buildWeekBar({ firstDay, lastDay, netCents }) {
  return {
    label: firstDay === lastDay ? String(firstDay) : `${firstDay}–${lastDay}`,
    amountCents: netCents,
    color: netCents < 0 ? 'late' : 'done',
  };
}

export default function CashFlow({ month, receivedCents, paidCents, netCents, dailyTotals }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const receivedLabel = t('finance.cashFlow.received');
  const paidLabel = t('finance.cashFlow.paid');

  return (
    <>
      <ResultCard
        inflow={{ label: receivedLabel, amountCents: receivedCents }}
        outflow={{ label: paidLabel, amountCents: paidCents }}
        result={{ label: t('finance.cashFlow.net'), amountCents: netCents }}
        caption={t('finance.cashFlow.basis')}
      />
      <Card>
        <AppText variant="heading">{t('finance.cashFlow.byWeek')}</AppText>
        <AmountChart bars={computeWeeklyTotals(month, dailyTotals).map(buildWeekBar)} />
      </Card>
      <SectionTitle>{t('finance.cashFlow.byDay')}</SectionTitle>
      {dailyTotals.map((day) => (
        <Card key={day.date}>
          <AmountRow label={formatLongDate(day.date)} amountCents={day.netCents} variant="label" />
          {day.receivedCents > 0 && (
            <AmountRow label={receivedLabel} amountCents={day.receivedCents} variant="caption" />
          )}
          {day.paidCents > 0 && <AmountRow label={paidLabel} amountCents={day.paidCents} variant="caption" />}
        </Card>
      ))}
    </>
  );
}
