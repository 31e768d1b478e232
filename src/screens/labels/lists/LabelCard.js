import { getLabelStatus, listOpenCopyNumbers, listUnprintedCopyNumbers } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Touchable from '../../../components/Touchable';
import useFormatters from '../../../hooks/useFormatters';
import { selectRecord } from '../../../state/records/selectors';
import LabelBadges, { STATUS_STYLES } from '../LabelBadges';

function StatusCard({ label, status, action, showsOrigin = false, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatPersonName } = useFormatters();
  const store = useSelector((state) => selectRecord(state, 'store', label.storeId));
  if (!store) return null;

  const expiry = t('labels.expiry', { time: formatDateTime(label.expiresAt, store.timezone) });
  const details = [
    label.copyCount > 1 && t('labels.copyCount', { count: label.copyCount }),
    label.storageMethod && t(`storageMethods.${label.storageMethod}`),
    formatPersonName(label.preparerName),
  ];
  const openNumbers = label.copyCount > 1 ? listOpenCopyNumbers(label).map((copyNumber) => `#${copyNumber}`) : [];
  const origin = [
    store.name,
    label.brand,
    label.lot && `${t('labels.form.lot')} ${label.lot}`,
    openNumbers.length > 0 && t('labels.recall.openNumbers', { numbers: openNumbers.join(', ') }),
  ];

  return (
    <Card
      stripe={
        status === 'valid' && listUnprintedCopyNumbers(label).length > 0 ? 'pending' : STATUS_STYLES[status].color
      }
      style={styles.card}
    >
      <Touchable
        aria-label={label.productName}
        accessibilityHint={expiry}
        onPress={onPress ?? (() => navigation.navigate('LabelDetail', { labelId: label.id }))}
        style={styles.content}
      >
        <AppText variant="heading" numberOfLines={2}>
          {label.productName}
        </AppText>
        {showsOrigin && <AppText variant="label">{origin.filter(Boolean).join(' · ')}</AppText>}
        <AppText>{expiry}</AppText>
        <AppText variant="caption" numberOfLines={1} style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <LabelBadges label={label} status={status} />
      </Touchable>
      {action}
    </Card>
  );
}

// `now` differs in each render of a list, whereas a label's status rarely does.
const MemoizedStatusCard = memo(StatusCard);

/** A recorded label in a list. `action` is an IconButton beside it. `showsOrigin` adds its store, brand and lot. */
export default function LabelCard({ now, ...cardProps }) {
  return <MemoizedStatusCard status={getLabelStatus(cardProps.label, now)} {...cardProps} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  content: { flex: 1, gap: 2 },
  details: { marginBottom: 6 },
});
