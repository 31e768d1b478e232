import { getEntryStatus, isBillVoid } from '@prumo/domain/finance';
import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import UnsentBadge from '../../../components/UnsentBadge';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import { updateEntry } from '../../../state/finance/thunks';
import useStoreRecord from '../useStoreRecord';
import getEntryNotice from './getEntryNotice';

const STATUS_STYLES = {
  open: { color: 'pending', icon: 'clock-outline' },
  overdue: { color: 'late', icon: 'clock-alert-outline' },
  paid: { color: 'done', icon: 'check' },
};

/** `onMarkAsPaid` receives `{entry, store}`. */
export default function EntryCard({ entry, now, showsStore, isEditable, onMarkAsPaid }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useStoreRecord(entry.storeId);
  if (!store) return null;

  const { kind, dueDate, paidAt } = entry;
  const today = getLocalDate(now, store.timezone);
  const status = getEntryStatus(entry, today);
  const isVoid = isBillVoid(entry);
  const notice = getEntryNotice(entry);

  function formatStatusDate() {
    if (paidAt) return t('finance.statusDate.paid', { date: formatDate(paidAt) });
    return t(`finance.statusDate.${dueDate === today ? 'today' : status}`, { date: formatDate(dueDate) });
  }

  async function undoPayment() {
    const confirmation = {
      title: t(`finance.${kind}.undoTitle`),
      message: t('finance.undoMessage', { description: entry.description }),
      confirmLabel: t(`finance.${kind}.undo`),
    };
    if (await requestConfirmation(confirmation)) await dispatch(updateEntry(entry, { paidAt: null }));
  }

  const details = (
    <View style={styles.details}>
      <Row>
        <Fill>
          <AppText variant="heading" numberOfLines={2}>
            {entry.description}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {showsStore ? `${store.name} · ${entry.category}` : entry.category}
          </AppText>
        </Fill>
        {isEditable && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
      <Row isWrapped>
        {!isVoid && <Badge {...STATUS_STYLES[status]} label={t(`finance.${kind}.status.${status}`)} />}
        <AppText variant="caption">{formatStatusDate()}</AppText>
        {notice && <Badge color={notice.color} icon={notice.icon} label={t(`finance.notices.${notice.name}.label`)} />}
        <UnsentBadge groupId={entry.id} />
      </Row>
    </View>
  );

  // The button is a sibling of the touchable area, because VoiceOver cannot reach a nested control.
  return (
    <Card stripe={isVoid ? 'missed' : STATUS_STYLES[status].color} style={styles.card}>
      {isEditable ? (
        <Touchable
          accessibilityHint={t('common.edit')}
          onPress={() =>
            navigation.navigate(store.deletedAt ? 'DeletedStoreEntryForm' : 'FinanceEntryForm', { entry, store })
          }
        >
          {details}
        </Touchable>
      ) : (
        details
      )}
      <Row isWrapped>
        <AppText variant="title">{formatMoney(entry.amountCents)}</AppText>
        {isEditable && (
          <Button
            key={entry.id}
            isCompact
            variant={paidAt ? 'text' : 'secondary'}
            label={t(paidAt ? 'finance.undo' : `finance.${kind}.markPaid`)}
            accessibilityHint={entry.description}
            onPress={paidAt ? undoPayment : () => onMarkAsPaid({ entry, store })}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  details: { gap: 8 },
  button: { marginLeft: 'auto', paddingHorizontal: 10 },
});
