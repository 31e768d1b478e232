import { getLabelStatus } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import useActiveStore from '../../hooks/useActiveStore';
import useFormatters from '../../hooks/useFormatters';
import LabelBadges, { STATUS_STYLES } from './LabelBadges';

/** A recorded label in a list. `action` is an IconButton beside it. */
export default function LabelCard({ label, now, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatPersonName } = useFormatters();
  const { timezone } = useActiveStore();
  const status = getLabelStatus(label, now);
  const expiry = t('labels.expiry', { time: formatDateTime(label.expiresAt, timezone) });
  const details = [
    label.copyCount > 1 && t('labels.copyCount', { count: label.copyCount }),
    label.storageMethod && t(`storageMethods.${label.storageMethod}`),
    formatPersonName(label.preparerName),
  ];

  return (
    <Card stripe={status === 'valid' && !label.printed ? 'pending' : STATUS_STYLES[status].color} style={styles.card}>
      <Touchable
        aria-label={label.productName}
        accessibilityHint={expiry}
        onPress={() => navigation.navigate('LabelDetail', { labelId: label.id })}
        style={styles.content}
      >
        <AppText variant="heading" numberOfLines={2}>
          {label.productName}
        </AppText>
        <AppText>{expiry}</AppText>
        <AppText variant="caption" numberOfLines={1} style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <LabelBadges label={label} now={now} />
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  content: { flex: 1, gap: 2 },
  details: { marginBottom: 6 },
});
