import nativeModules from './nativeModules';
import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import defineBackgroundTask from '../../../src/platform/backgroundTask';

const { backgroundTask, taskManager } = nativeModules;

async function executeTask() {
  taskManager.emit(taskManager.EVENT_NAME, { executionInfo: { eventId: 'event-1', taskName: 'background-sync' } });
  await waitFor(() => expect(taskManager.notifyTaskFinishedAsync).toHaveBeenCalled());
  return taskManager.notifyTaskFinishedAsync.mock.lastCall[1].result;
}

test('register asks the system for a run every 15 minutes', async () => {
  await defineBackgroundTask(jest.fn(), { recordError: jest.fn() }).register();

  expect(backgroundTask.registerTaskAsync).toHaveBeenCalledWith('background-sync', { minimumInterval: 15 });
});

test('the task runs in a process that never called register', async () => {
  const runTask = jest.fn();
  defineBackgroundTask(runTask, { recordError: jest.fn() });

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('a task that rejects is reported as failed', async () => {
  const recordError = jest.fn();
  defineBackgroundTask(() => Promise.reject(new Error('Disk is full')), { recordError });

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
  expect(recordError).toHaveBeenCalledWith(new Error('Disk is full'));
});
