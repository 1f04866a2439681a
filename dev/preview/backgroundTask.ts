import type { BackgroundTask } from '../../src/services/device/backgroundTask';

/** `dispatchEvent(new Event('backgroundtask'))` runs the task while it is registered, as the system does on a phone. */
const EVENT_NAME = 'backgroundtask';

let handleEvent: () => void;

export const previewBackgroundTask: BackgroundTask = {
  defineTask(runTask) {
    handleEvent = () => void runTask();
  },
  registerTask() {
    window.addEventListener(EVENT_NAME, handleEvent);
    return Promise.resolve();
  },
  unregisterTask() {
    window.removeEventListener(EVENT_NAME, handleEvent);
    return Promise.resolve();
  },
};
