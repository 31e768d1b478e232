import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import useFormatters from '../../../hooks/useFormatters';
import CancelledAmount from '../CancelledAmount';

export default function EntryTotals({ entryCount, totalCents, cancelledCents }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View accessible aria-live="polite">
      <AppText variant="heading">{t('finance.total', { count: entryCount, amount: formatMoney(totalCents) })}</AppText>
      <CancelledAmount amountCents={cancelledCents} />
    </View>
  );
}
