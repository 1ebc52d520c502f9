import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerNotificationResponseTask } from '../services/reminders/registerNotificationResponseTask';
import type { Services } from '../services/services';
import { runPeriodicWork } from './runPeriodicWork';

const PERIODIC_TASK_NAME = 'periodic-work';
const MIN_INTERVAL_MINUTES = 240;

/** Call it while the entry file is evaluated: a headless start runs nothing else. */
export function registerBackgroundTasks(services: Services): void {
  defineTask(PERIODIC_TASK_NAME, async () => {
    try {
      await runPeriodicWork(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      services.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
    services.reportError,
  );
  registerNotificationResponseTask(services).catch(services.reportError);
}
