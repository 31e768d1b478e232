import { getEntryStatus } from '@prumo/domain/finance';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import UnsentBadge from '../../../components/UnsentBadge';
import useFormatters from '../../../hooks/useFormatters';

const STATUS_STYLES = {
  open: { color: 'pending', icon: 'clock-outline' },
  overdue: { color: 'late', icon: 'clock-alert-outline' },
  paid: { color: 'done', icon: 'check' },
};

export default function EntryCard({ entry, today, onMarkAsPaid, onUndoPayment }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { kind, dueDate, paidAt } = entry;
  const status = getEntryStatus(entry, today);

  function formatStatusDate() {
    if (paidAt) return t('finance.statusDate.paid', { date: formatDate(paidAt) });
    return t(`finance.statusDate.${dueDate === today ? 'today' : status}`, { date: formatDate(dueDate) });
  }

  // The button is a sibling of the touchable area, because VoiceOver cannot reach a nested control.
  return (
    <Card stripe={STATUS_STYLES[status].color} style={styles.card}>
      <Touchable
        accessibilityHint={t('common.edit')}
        onPress={() => navigation.navigate('FinanceEntryForm', { entry })}
        style={styles.details}
      >
        <Row>
          <Fill>
            <AppText variant="heading" numberOfLines={2}>
              {entry.description}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
              {entry.category}
            </AppText>
          </Fill>
          <Icon name="chevron-right" color="secondaryText" />
        </Row>
        <Row isWrapped>
          <Badge {...STATUS_STYLES[status]} label={t(`finance.${kind}.status.${status}`)} />
          <AppText variant="caption">{formatStatusDate()}</AppText>
          {entry.isInvoiceCancelled && (
            <Badge color="late" icon="file-cancel-outline" label={t('finance.invoiceCancelled')} />
          )}
          <UnsentBadge groupId={entry.id} />
        </Row>
      </Touchable>
      <Row isWrapped>
        <AppText variant="title">{formatMoney(entry.amountCents)}</AppText>
        <Button
          key={entry.id}
          isCompact
          variant={paidAt ? 'text' : 'secondary'}
          label={t(paidAt ? 'finance.undo' : `finance.${kind}.markPaid`)}
          accessibilityHint={entry.description}
          onPress={() => (paidAt ? onUndoPayment(entry) : onMarkAsPaid(entry))}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  details: { gap: 8 },
  button: { marginLeft: 'auto', paddingHorizontal: 10 },
});
