import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import useFormatters from '../../hooks/useFormatters';
import useStoreLabel from '../../hooks/useStoreLabel';
import describeGroup from '../../state/notifications/describeGroup';

const TYPE_STYLES = {
  task_due: { icon: 'clipboard-clock-outline', color: 'pending' },
  task_late: { icon: 'clock-alert-outline', color: 'late' },
  out_of_range: { icon: 'alert-outline', color: 'late' },
  action_assigned: { icon: 'wrench-outline', color: 'pending' },
  action_due: { icon: 'wrench-clock', color: 'pending' },
  action_reported: { icon: 'check', color: 'done' },
  action_escalated: { icon: 'wrench-outline', color: 'late' },
  document_expiry: { icon: 'file-certificate-outline', color: 'pending' },
  label_expiry: { icon: 'label-outline', color: 'pending' },
  bill_changed: { icon: 'calendar-sync-outline', color: 'pending' },
  bill_due: { icon: 'cash-multiple', color: 'pending' },
};

export default function InboxCard({ group, onPress }) {
  const getStoreLabel = useStoreLabel();
  const { t, i18n } = useTranslation();
  const { formatTime } = useFormatters();
  const { type, store, sendAt, isRead } = group;
  const { title, body } = describeGroup(i18n, group);
  const { icon, color } = TYPE_STYLES[type];
  const textColor = isRead ? 'secondaryText' : 'text';

  return (
    <Card stripe={isRead ? 'missed' : color} onPress={onPress}>
      <Row>
        <Icon name={icon} color={textColor} />
        <Fill>
          <AppText variant="heading" color={textColor}>
            {title}
          </AppText>
        </Fill>
      </Row>
      <AppText color={textColor}>{body}</AppText>
      <Row>
        <Fill>
          <AppText
            variant="caption"
            numberOfLines={2}
          >{`${formatTime(sendAt, store.timezone)} · ${getStoreLabel(store.id, store.name)}`}</AppText>
        </Fill>
        {!isRead && <Badge label={t('notifications.unreadBadge')} icon="bell-outline" color={color} />}
      </Row>
    </Card>
  );
}
