import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressButton } from '../../support/interactions';
import { openEditor } from './support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the description with its hashtags', async () => {
  await openEditor();

  await pressButton('Copy and share');
  await pressButton('Copy description and hashtags');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('Blue jeans in good condition.\n\n#levis #jeans');
});

test('shares the shown version of a photo', async () => {
  const { device } = await openEditor();

  await pressButton('Copy and share');
  await pressButton('Share photo 2');

  const source = expect.objectContaining({ uri: 'https://api.example/photos/photo-2?variant=studio' });
  await waitFor(() => expect(device.photoSharing.sharePhoto).toHaveBeenCalledWith(source));
});

test('offers the system settings when saving photos is not allowed', async () => {
  const { device } = await openEditor();
  device.photoSharing.savePhotos.mockResolvedValue('permissionDenied');

  await pressButton('Copy and share');
  await pressButton('Save 2 photos to library');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});
