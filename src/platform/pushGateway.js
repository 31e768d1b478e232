import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import resolvePermission from './permissions';

const CHANNEL_ID = 'reminders';
// For a date that has passed, Android shows nothing and iOS rejects. iOS also truncates the date to seconds.
const MIN_SCHEDULE_DELAY_MS = 2000;

// Without a handler, a notification that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function buildTrigger(sendAt) {
  const isImmediate = sendAt === null || new Date(sendAt).getTime() - Date.now() < MIN_SCHEDULE_DELAY_MS;
  if (isImmediate) return { channelId: CHANNEL_ID };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(sendAt), channelId: CHANNEL_ID };
}

// iOS stores a notification's data as a property list, which has no null.
const omitNullFields = (data) => Object.fromEntries(Object.entries(data).filter(([, value]) => value !== null));

export default {
  async register({ channelName }) {
    // Android shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      const channel = { name: channelName, importance: Notifications.AndroidImportance.HIGH };
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
    }
    return resolvePermission(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync);
  },

  async schedule({ id, title, body, sendAt, data }) {
    const content = { title, body, data: omitNullFields(data), sound: true };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger: buildTrigger(sendAt) });
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({ id: identifier, data: content.data }));
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }) {
      // The library keeps the last response, which the next subscriber would take for a new tap.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
