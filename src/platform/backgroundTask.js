import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
// The shortest period that Android allows. iOS chooses its own times.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Defines the task that calls `runTask`, and returns the adapter that registers it with the system. */
export default function defineBackgroundTask(runTask, crashReporter) {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.recordError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  return { register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }) };
}
