import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import useFormatters from '../../hooks/useFormatters';

/** Says how much of cancelled invoices `totals` include and leave out. Renders nothing for an amount of 0. */
export default function CancelledAmount({ totals }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      {totals?.cancelledCents > 0 && (
        <AppText variant="caption" color="danger">
          {t('finance.includesCancelled', { amount: formatMoney(totals.cancelledCents) })}
        </AppText>
      )}
      {totals?.excludedCents > 0 && (
        <AppText variant="caption">
          {t('finance.excludesCancelled', { amount: formatMoney(totals.excludedCents) })}
        </AppText>
      )}
    </>
  );
}
