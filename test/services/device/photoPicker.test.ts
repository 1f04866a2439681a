import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../../../src/services/device/photoPicker';

jest.mock('expo-image-picker');

test('returns each picked photo with its EXIF capture time', async () => {
  const size = { width: 3024, height: 4032 };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { ...size, uri: 'file:///photo.heic', exif: { DateTimeOriginal: '2027:01:08 14:03:59' } },
      { ...size, uri: 'file:///screenshot.png', exif: null },
    ],
  });

  expect(await photoPicker.pickPhotos('library', 60)).toEqual([
    { uri: 'file:///photo.heic', capturedAt: '2027-01-08T14:03:59Z' },
    { uri: 'file:///screenshot.png', capturedAt: null },
  ]);
});

test('returns no photo after a cancellation', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('camera', 60)).toEqual([]);
});

test.each([
  [true, 'undecided'],
  [false, 'denied'],
])('a missing permission with canAskAgain %s is %s', async (canAskAgain, expected) => {
  const permission = { status: ImagePicker.PermissionStatus.DENIED, granted: false, expires: 'never' } as const;
  jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue({ ...permission, canAskAgain });

  expect(await photoPicker.getAccess('camera')).toBe(expected);
});

test.each([
  ['a pending result', { canceled: false as const, assets: [{ uri: 'file:///photo.jpg', width: 3, height: 4 }] }, 1],
  ['a pending error', { code: 'ERR_FAILED', message: 'Failed' }, 0],
  ['no pending result', null, 0],
])('recovers the photos of %s', async (_description, result, expectedCount) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

  expect(await photoPicker.recoverPhotos()).toHaveLength(expectedCount);
});
