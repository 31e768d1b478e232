import { getGroupSubject } from '@prumo/domain/notifications';
import { getLocalDate } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import useFormatters from '../../hooks/useFormatters';
import useSyncedList from '../../hooks/useSyncedList';
import { markNotificationsRead, requestSubject } from '../../state/notifications/thunks';
import { buildDateSections } from '../../utils/listSections';
import InboxCard from './InboxCard';
import PermissionNotice from './PermissionNotice';
import useInboxGroups from './useInboxGroups';

const getGroupDate = ({ sendAt, store }) => getLocalDate(sendAt, store.timezone);

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const dispatch = useDispatch();
  const groups = useInboxGroups();
  const list = useSyncedList(groups);
  const unreadGroups = groups.filter((group) => !group.isRead);
  const hasUnread = unreadGroups.length > 0;

  const markAllAction = {
    icon: 'check-all',
    label: t('notifications.markAllRead'),
    onPress: () => dispatch(markNotificationsRead(unreadGroups.flatMap((group) => group.notifications))),
  };
  const preferencesAction = {
    icon: 'cog-outline',
    label: t('notifications.preferences.title'),
    onPress: () => navigation.navigate('NotificationPreferences'),
  };

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={hasUnread ? t('notifications.unread', { count: unreadGroups.length }) : null}
      headerActions={hasUnread ? [markAllAction, preferencesAction] : [preferencesAction]}
    >
      <CardList
        list={list}
        items={buildDateSections(groups, getGroupDate, formatLongDate)}
        header={<PermissionNotice />}
        renderItem={(group) => (
          <InboxCard group={group} onPress={() => dispatch(requestSubject(getGroupSubject(group)))} />
        )}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            actionLabel={t('notifications.choose')}
            onAction={preferencesAction.onPress}
          />
        }
      />
    </Screen>
  );
}
