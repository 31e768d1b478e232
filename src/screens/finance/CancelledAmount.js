import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import useFormatters from '../../hooks/useFormatters';

/** Says how much of a total comes from cancelled invoices. Renders nothing when none does. */
export default function CancelledAmount({ amountCents }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (!amountCents) return null;
  return (
    <AppText variant="caption" color="danger">
      {t('finance.includesCancelled', { amount: formatMoney(amountCents) })}
    </AppText>
  );
}
