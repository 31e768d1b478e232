import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import buildOrderText from '../../../exporters/buildOrderText';
import useAdapters from '../../../hooks/useAdapters';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import { cancelOrder, orderLines } from '../../../state/inventory/shoppingLists';
import useWeekLabel from '../useWeekLabel';

export default function SupplierGroupHeader({ store, list, group, isEditable = false }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sharing } = useAdapters();
  const { requestConfirmation } = useFeedback();
  const formatters = useFormatters();
  const weekLabel = useWeekLabel(list.weekStart);
  const isAssigned = group.supplierId !== null;
  const title = isAssigned ? group.name : t('shopping.unassigned');
  const canSend = isEditable && !group.isOrdered;
  const shareOrder = () => sharing.shareText(buildOrderText(group, store, { t, ...formatters }));

  // The order is saved first, because the system can end this app while the receiving app is open.
  async function sendOrder() {
    await dispatch(orderLines(list, group.lines, { weekLabel }));
    await shareOrder();
  }

  async function confirmCancellation() {
    const confirmation = {
      title: t('shopping.undoTitle'),
      message: t('shopping.undoMessage'),
      confirmLabel: t('common.confirm'),
    };
    if (await requestConfirmation(confirmation)) await dispatch(cancelOrder(list, group, { weekLabel }));
  }

  return (
    <View style={styles.header}>
      <Row>
        <Fill>
          <SectionTitle>{title}</SectionTitle>
          {isAssigned && (
            <AppText variant="caption">
              {t('shopping.total', { amount: formatters.formatMoney(group.totalCents) })}
            </AppText>
          )}
          {!isAssigned && canSend && <AppText variant="caption">{t('shopping.unassignedHint')}</AppText>}
        </Fill>
        {canSend && (
          <Button
            variant="secondary"
            isCompact
            icon="share-variant-outline"
            label={t('shopping.send')}
            aria-label={isAssigned ? t('shopping.sendTo', { name: group.name }) : t('shopping.sendUnassigned')}
            onPress={sendOrder}
          />
        )}
        {group.isOrdered && (
          <IconButton
            icon="share-variant-outline"
            label={t('shopping.shareCopy', { name: title })}
            onPress={shareOrder}
          />
        )}
      </Row>
      {group.orderedAt && (
        <Row isWrapped gap={0}>
          <View>
            <Badge
              color="done"
              icon="check"
              label={t('shopping.sentOn', { time: formatters.formatDateTime(group.orderedAt, store.timezone) })}
            />
          </View>
          {isEditable && (
            <Button variant="text" label={t('shopping.undo')} onPress={confirmCancellation} style={styles.undoButton} />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4 },
  undoButton: { marginLeft: 'auto' },
});
