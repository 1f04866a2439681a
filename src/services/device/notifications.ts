import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Only the system settings can change `blocked`. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** What the press listener receives. */
  data: Record<string, string>;
}

export interface Notifications {
  /** Names the Android channel in the system settings. Call it before `requestPermission` and `showNotification`. */
  setUpChannel: (name: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes the listener. */
  addPressListener: (onPress: (data: unknown) => void) => () => void;
  dismissAll: () => Promise<void>;
}

const CHANNEL_ID = 'search-alerts';

// Without a handler, a notification is dropped while the app is in the foreground.
ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Ignores `status`, which Android 13 reports as denied even before the first request. */
function mapPermission({ granted, canAskAgain }: ExpoNotifications.PermissionResponse): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export const notifications: Notifications = {
  async setUpChannel(name) {
    if (Platform.OS !== 'android') return;
    const importance = ExpoNotifications.AndroidImportance.HIGH;
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },

  getPermission: () => ExpoNotifications.getPermissionsAsync().then(mapPermission),

  requestPermission: () => ExpoNotifications.requestPermissionsAsync().then(mapPermission),

  async showNotification({ id, ...content }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      // A trigger that names only a channel delivers at once, on both platforms.
      trigger: { channelId: CHANNEL_ID },
    });
  },

  addPressListener(onPress) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      if (!response) return;
      // The next listener would otherwise receive this press again.
      ExpoNotifications.clearLastNotificationResponse();
      onPress(response.notification.request.content.data);
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  dismissAll() {
    ExpoNotifications.clearLastNotificationResponse();
    return ExpoNotifications.dismissAllNotificationsAsync();
  },
};
