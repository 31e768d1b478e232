import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import CancelledAmount from '../CancelledAmount';

/** Shows `totals`, unless they are null, with the element `action` beside them. */
export default function EntryTotals({ totals, action }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View>
      <Row>
        <Fill>
          {totals && (
            <AppText aria-live="polite" variant="label">
              {t('finance.total', { count: totals.entryCount, amount: formatMoney(totals.totalCents) })}
            </AppText>
          )}
        </Fill>
        {action}
      </Row>
      <CancelledAmount totals={totals} />
    </View>
  );
}
