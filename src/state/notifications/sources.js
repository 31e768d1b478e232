/** The newest server notifications. The phone keeps only this first page. */
export const NOTIFICATIONS_SOURCE = { path: '/notifications?limit=100', isPaged: true };
export const READ_REMINDERS_SOURCE = { key: 'readReminders' };
export const PREFERENCES_SOURCE = { key: 'notificationPreferences' };
