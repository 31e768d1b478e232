import { computeTotalCents, getListProgress } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';
import useFormatters from '../../../hooks/useFormatters';
import useWeekLabel from '../useWeekLabel';

const STATUS_STYLES = {
  open: { color: 'pending', icon: 'cart-outline' },
  partlySent: { color: 'pending', icon: 'cart-arrow-right' },
  recounting: { color: 'pending', icon: 'pencil-outline' },
  sent: { color: 'done', icon: 'send-check-outline' },
  ordered: { color: 'done', icon: 'check' },
  empty: { color: 'done', icon: 'cart-check' },
};

export default function ShoppingListCard({ list, onPress }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const weekLabel = useWeekLabel(list.weekStart);
  const status = getListProgress(list);
  const unpricedCount = list.lines.filter((line) => line.unitPriceCents === null).length;
  const captionParts = [
    t('shopping.itemCount', { count: list.lines.length }),
    unpricedCount > 0 && t('shopping.unpricedCount', { itemCount: unpricedCount }),
  ];

  return (
    <Card stripe={STATUS_STYLES[status].color} onPress={onPress}>
      <AppText variant="heading">{weekLabel}</AppText>
      <AppText variant="caption">{captionParts.filter(Boolean).join(' · ')}</AppText>
      <Row isWrapped>
        <Badge {...STATUS_STYLES[status]} label={t(`shopping.status.${status}`)} />
        {/* "Not sent" would read as an order that the supplier has not received. */}
        <UnsentBadge groupId={list.id} waitingLabel={t('shopping.onlyOnDevice')} />
        <AppText variant="heading" style={styles.total}>
          {formatMoney(computeTotalCents(list.lines))}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { marginLeft: 'auto' },
});
