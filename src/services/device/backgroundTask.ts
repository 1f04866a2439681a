export interface BackgroundTask {
  defineTask(runTask: () => Promise<void>): void;
  unregisterTask(): Promise<void>;
}

export const backgroundTask: BackgroundTask = { defineTask: () => undefined, unregisterTask: () => Promise.resolve() };
