import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';
import listEventDetails from './listEventDetails';

const SUBJECT_ICONS = {
  member: 'account-outline',
  store: 'storefront-outline',
  template: 'clipboard-list-outline',
  equipment: 'fridge-outline',
  routine: 'calendar-sync-outline',
  schedule: 'calendar-clock',
  run: 'clipboard-check-outline',
  product: 'food-variant',
  import: 'file-table-outline',
  company: 'domain',
};

export default function AuditEventCard({ event, timezone }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatDateTime, formatPersonName } = formatters;
  const sentence = t(`audit.events.${event.subjectType}.${event.action}`, {
    author: formatPersonName(event.byUserName),
    subject: event.subjectName ? formatPersonName(event.subjectName) : t('audit.unnamedInvitee'),
    store: event.storeName,
  });
  const detailLines = listEventDetails({ t, formatters }, event);
  const actedTime = formatDateTime(event.actedAt, timezone);
  const receivedTime = formatDateTime(event.createdAt, timezone);

  return (
    <Card>
      <Row gap={SIZES.gap} style={styles.row}>
        <Icon name={SUBJECT_ICONS[event.subjectType]} color="primary" />
        <Fill style={styles.text}>
          <AppText>{sentence}</AppText>
          {detailLines.length > 0 && (
            <AppText variant="caption" color="text">
              {detailLines.join('\n')}
            </AppText>
          )}
          <AppText variant="caption">{actedTime}</AppText>
          {receivedTime !== actedTime && (
            <AppText variant="caption">{t('evidence.received', { time: receivedTime })}</AppText>
          )}
        </Fill>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { gap: 4 },
});
