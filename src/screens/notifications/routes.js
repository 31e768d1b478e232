import InboxScreen from './InboxScreen';
import NotificationPreferencesScreen from './NotificationPreferencesScreen';

export default [
  { name: 'Inbox', component: InboxScreen },
  { name: 'NotificationPreferences', component: NotificationPreferencesScreen },
];
