import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../../../src/services/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(response as never);

  expect(await notifications.getPermission()).toBe(expected);
});

test('the press that launched the app is reported once', () => {
  const response = { notification: { request: { content: { data: { listingId: '7' } } } } };
  expo.getLastNotificationResponse.mockReturnValue(response as never);
  expo.clearLastNotificationResponse.mockImplementation(() => expo.getLastNotificationResponse.mockReturnValue(null));
  const onPress = jest.fn();

  notifications.addPressListener(onPress);
  notifications.addPressListener(onPress);

  expect(onPress.mock.calls).toEqual([[{ listingId: '7' }]]);
});

test('only Android gets a channel', async () => {
  await notifications.setUpChannel('Search alerts');

  expect(expo.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
