import type { BackgroundTask } from '../../src/services/device/backgroundTask';

export const previewBackgroundTask: BackgroundTask = {
  defineTask: () => undefined,
  unregisterTask: () => Promise.resolve(),
};
