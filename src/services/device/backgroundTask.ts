import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export interface BackgroundTask {
  /** Must be called while the entry module loads. */
  defineTask: (runTask: () => Promise<void>) => void;
  /** Registration outlasts the app. Both calls are safe to repeat. */
  registerTask: () => Promise<void>;
  unregisterTask: () => Promise<void>;
}

const TASK_NAME = 'shop-checks';
/** The shortest interval that Android allows. Both systems treat it as a minimum, and iOS often waits for hours. */
const MIN_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  defineTask(runTask) {
    defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTaskResult.Success;
    });
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
