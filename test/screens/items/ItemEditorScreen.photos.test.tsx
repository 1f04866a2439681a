import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '../../support/interactions';
import { createPhoto } from '../../support/items';
import { openEditor, waitUntilSaved } from './support';

test("shows the colour guard's notice for a photo that is not selected", async () => {
  const skippedPhoto = createPhoto({
    id: 'photo-2',
    studioStatus: 'skipped',
    studioSkipReason: 'colourGuard',
    isStudioShown: false,
  });

  await openEditor({ photos: [createPhoto(), skippedPhoto] });

  expect(screen.getByText('Studio skipped to protect colour')).toBeVisible();
});

test('makes another photo the cover', async () => {
  const { getItem } = await openEditor();

  await pressRadio('Photo 2');
  await pressButton('Use as cover');

  await waitUntilSaved();
  expect(getItem().photos).toMatchObject([{ id: 'photo-2' }, { id: 'photo-1' }]);
});

test('the last photo cannot be removed', async () => {
  await openEditor();

  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
});

test('prefetches both thumbnails of a photo', async () => {
  const { device } = await openEditor({ photos: [createPhoto()] });

  const queries = device.prefetchPhoto.mock.calls.map(([{ uri }]) => new URL(uri).search);
  expect(new Set(queries)).toEqual(new Set(['?variant=thumbnail', '?variant=studioThumbnail']));
});
