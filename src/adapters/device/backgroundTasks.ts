import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks } from '../backgroundTasks';

const TASK_NAME = 'periodic-refresh';
const MINIMUM_INTERVAL_MINUTES = 60;

export function createDeviceBackgroundTasks(): BackgroundTasks {
  return {
    registerPeriodicTask: (task) => {
      defineTask(TASK_NAME, async () => {
        try {
          await task();
          return BackgroundTaskResult.Success;
        } catch (error) {
          console.warn(error);
          return BackgroundTaskResult.Failed;
        }
      });
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
