export interface Notifications {
  dismissAll(): Promise<void>;
}

export const notifications: Notifications = { dismissAll: () => Promise.resolve() };
