import type { Notifications } from '../../src/services/device/notifications';

export const previewNotifications: Notifications = { dismissAll: () => Promise.resolve() };
