import nativeModules from './nativeModules';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import pushGateway from '../../../src/platform/pushGateway';

const { notificationEmitter, notificationHandler, notificationPermissions, notificationScheduler } = nativeModules;
const REMINDER = { id: 'task-1', title: 'Abertura', body: 'Até 10:00', data: { runId: 'run-1' } };
const REQUEST = { identifier: 'task-1', content: { data: { runId: 'run-1' } } };
const IMMEDIATE_TRIGGER = Platform.select({ android: { type: 'channel', channelId: 'reminders' }, ios: null });

test("register creates Android's channel before it asks for the permission", async () => {
  const calls = [];
  nativeModules.notificationChannels.setNotificationChannelAsync.mockImplementation((id, { name }) =>
    calls.push(`${id}: ${name}`),
  );
  notificationPermissions.getPermissionsAsync.mockResolvedValue({ granted: false });
  notificationPermissions.requestPermissionsAsync.mockImplementation(async () => {
    calls.push('request');
    return { granted: true };
  });

  await pushGateway.register({ channelName: 'Lembretes' });

  expect(calls).toEqual(Platform.select({ android: ['reminders: Lembretes', 'request'], ios: ['request'] }));
});

test('schedule sets a date trigger under the given id', async () => {
  await pushGateway.schedule({ ...REMINDER, sendAt: '2100-01-01T00:00:00.000Z' });

  expect(notificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'task-1',
    { title: 'Abertura', body: 'Até 10:00', data: { runId: 'run-1' }, sound: true },
    { type: 'date', timestamp: 4_102_444_800_000, channelId: 'reminders' },
  );
});

test.each([null, '2020-01-01T00:00:00.000Z'])('schedule shows a notification at once for sendAt %s', async (sendAt) => {
  await pushGateway.schedule({ ...REMINDER, sendAt });

  expect(notificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'task-1',
    expect.anything(),
    IMMEDIATE_TRIGGER,
  );
});

test('schedule omits the null fields of data', async () => {
  await pushGateway.schedule({ ...REMINDER, sendAt: null, data: { type: 'bill_due', runId: null } });

  const [, content] = notificationScheduler.scheduleNotificationAsync.mock.lastCall;
  expect(content.data).toStrictEqual({ type: 'bill_due' });
});

test('cancel removes a notification whether it is pending or shown', async () => {
  await pushGateway.cancel('task-1');

  expect(notificationScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('task-1');
  expect(nativeModules.notificationPresenter.dismissNotificationAsync).toHaveBeenCalledWith('task-1');
});

test('listScheduled returns the id and data of each pending notification', async () => {
  notificationScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

  expect(await pushGateway.listScheduled()).toEqual([{ id: 'task-1', data: { runId: 'run-1' } }]);
});

test('a notification that falls due while the app is open shows a banner', async () => {
  notificationHandler.emit('onHandleNotification', { id: 'task-1', notification: { request: REQUEST } });

  await waitFor(() =>
    expect(notificationHandler.handleNotificationAsync).toHaveBeenCalledWith(
      'task-1',
      expect.objectContaining({ shouldShowBanner: true }),
    ),
  );
});

test('subscribeToTaps reports taps until it is unsubscribed', () => {
  const listener = jest.fn();
  const emitTap = () =>
    notificationEmitter.emit('onDidReceiveNotificationResponse', { notification: { request: REQUEST } });
  const unsubscribe = pushGateway.subscribeToTaps(listener);

  emitTap();
  unsubscribe();
  emitTap();

  expect(listener.mock.calls).toEqual([[{ runId: 'run-1' }]]);
});

test('subscribeToTaps reports the tap that started the app to the first subscriber only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = notificationEmitter;
  getLastNotificationResponse.mockReturnValue({ notification: { request: REQUEST } });
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReturnValue(null));
  const listener = jest.fn();

  pushGateway.subscribeToTaps(listener)();
  pushGateway.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[{ runId: 'run-1' }]]);
});
