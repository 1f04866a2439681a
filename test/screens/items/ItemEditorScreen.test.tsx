import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { Schemas } from '../../../src/services/api/types';
import { createErrorResponse } from '../../support/fakeServer';
import { pressButton, pressRadio, typeText } from '../../support/interactions';
import { createFieldRefusal } from '../../support/itemRoutes';
import { createPhoto, UNRECOGNISED_FIELDS } from '../../support/items';
import { openEditor } from './support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const READING: Schemas['LabelReading'] = {
  field: 'brand',
  value: 'Wrangler',
  isCertain: false,
  photoId: 'photo-2',
  region: { left: 0.2, top: 0.2, width: 0.5, height: 0.1, textQuarterTurns: 0 },
};

async function waitUntilSaved() {
  await screen.findByText('All changes saved');
}

describe('edits', () => {
  test('sends an offline edit when the connection returns', async () => {
    const { getItem } = await openEditor();
    act(() => onlineManager.setOnline(false));
    typeText('Size', 'W31');

    act(() => onlineManager.setOnline(true));

    await waitUntilSaved();
    expect(getItem().size).toBe('W31');
  });

  test('a refetch updates the other fields and keeps an unsent edit', async () => {
    const { services, updateItem } = await openEditor();
    typeText('Title', 'My own title');
    updateItem({ title: 'Generated title', size: 'W32' });

    await act(() => services.queryClient.invalidateQueries());

    await screen.findByDisplayValue('W32');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My own title');
  });

  test('keeps a trailing space that the server trims', async () => {
    const { server, updateItem } = await openEditor();
    server.setHandler('PATCH /items/item-1', () => updateItem({ brand: 'Pepe' }));

    typeText('Brand', 'Pepe ');

    await waitUntilSaved();
    expect(screen.getByLabelText('Brand')).toHaveProp('value', 'Pepe ');
  });

  test('drops pasted control characters, and keeps all other text', async () => {
    const { getItem } = await openEditor();

    typeText('Your note', '<b>Like\0 new</b> 👩‍🎤\r\nمرحبا 12,50');

    await waitUntilSaved();
    expect(getItem().sellerNote).toBe('<b>Like new</b> 👩‍🎤\nمرحبا 12,50');
  });

  test('discarding a refused edit restores the saved value', async () => {
    const { server } = await openEditor();
    server.setHandler('PATCH /items/item-1', () => createFieldRefusal('brand'));
    typeText('Brand', 'Lee');

    await pressButton('Discard that change');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue("Levi's");
  });

  test('changes the language of the item', async () => {
    const { getItem } = await openEditor();

    await pressButton('Language, English');
    await pressRadio('Français');

    await waitUntilSaved();
    expect(getItem().language).toBe('fr');
  });

  test('regenerates from the unsent edits', async () => {
    const { server, getItem, updateItem } = await openEditor();
    server.setHandler('POST /items/item-1/regenerate', () => updateItem({ title: `Jeans by ${getItem().brand!}` }));
    typeText('Brand', 'Lee');

    await pressButton('Regenerate');

    expect(await screen.findByDisplayValue('Jeans by Lee')).toBeVisible();
  });

  test('undoes a regeneration', async () => {
    const { server, updateItem } = await openEditor({ canUndoRegeneration: true });
    server.setHandler('POST /items/item-1/regenerate/undo', () => updateItem({ title: 'Earlier title' }));

    await pressButton('Undo');

    expect(await screen.findByDisplayValue('Earlier title')).toBeVisible();
  });

  test('says when the item has been deleted on another phone', async () => {
    const { services, server } = await openEditor();
    server.setHandler('GET /items/item-1', () => createErrorResponse(404, 'notFound'));

    await act(() => services.queryClient.invalidateQueries());

    expect(await screen.findByText('This item is gone')).toBeVisible();
  });

  test('deletes the item after a confirmation', async () => {
    const { server } = await openEditor();
    server.setHandler('DELETE /items/item-1', () => null);

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(await screen.findByText('Previous screen')).toBeVisible();
  });
});

describe('hashtags', () => {
  test('stores a new hashtag while it is being typed', async () => {
    const { getItem } = await openEditor();
    await pressButton('Add a hashtag');

    for (const text of ['jeans', 'jeans501']) typeText('New hashtag', text);

    await waitUntilSaved();
    expect(getItem().hashtags).toEqual(['levis', 'jeans', 'jeans501']);
  });

  test('removes a hashtag with one tap', async () => {
    const { getItem } = await openEditor();

    await pressButton('Remove #levis');

    await waitUntilSaved();
    expect(getItem().hashtags).toEqual(['jeans']);
  });

  test('says that hashtags beyond the fifth are not kept', async () => {
    await openEditor();
    await pressButton('Add a hashtag');

    typeText('New hashtag', 'blue denim vintage straight');

    expect(screen.getByText('Only the first 5 hashtags are kept.')).toBeVisible();
  });
});

describe('prices', () => {
  test('says what the prices rest on', async () => {
    await openEditor();

    expect(screen.getByText("Based on about 1,200 Levi's jeans")).toBeVisible();
  });

  test('saves a custom price with the currency that it was typed in', async () => {
    const { server } = await openEditor();

    typeText('Your own price', '12,5');

    await waitUntilSaved();
    expect(server.getRequestBodies('PATCH /items/item-1')).toEqual([
      { priceChoice: null, priceChosen: '12.50', currency: 'EUR' },
    ]);
  });

  test('an invalid price prevents the push of an earlier one', async () => {
    await openEditor();
    typeText('Your own price', '12,50');

    typeText('Your own price', '12,500');

    expect(screen.getByRole('button', { name: 'Save as draft' })).toBeDisabled();
  });

  test('clearing the custom price selects the default chip', async () => {
    await openEditor({ priceChoice: null, priceChosen: '7.00' });

    typeText('Your own price', '');

    expect(screen.getByRole('radio', { name: /Fair/ })).toBeChecked();
  });

  test("switches the item to the shop's currency", async () => {
    const { getItem } = await openEditor({ currency: 'GBP', priceChoice: null, priceChosen: '7.00' });

    await pressButton('Switch to EUR');

    await waitUntilSaved();
    expect(getItem()).toMatchObject({ currency: 'EUR', priceChoice: 'fair' });
  });
});

describe('an unrecognised item', () => {
  test('says why it is empty, and shows no title error', async () => {
    await openEditor(UNRECOGNISED_FIELDS);

    expect(screen.getByText('No garment recognised')).toBeVisible();
    expect(screen.getByText(/^Choose a category to get suggested prices/)).toBeVisible();
    expect(screen.queryByText('Write at least 5 characters.')).toBeNull();
  });

  test.each(['Save as draft', 'Regenerate'])('disables %s', async (name) => {
    await openEditor(UNRECOGNISED_FIELDS);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('becomes a draft with a typed title and price', async () => {
    await openEditor(UNRECOGNISED_FIELDS);
    typeText('Title', 'Silk scarf');
    typeText('Your own price', '6');

    await pressButton('Save as draft');

    expect(await screen.findByText('Saved as a draft on Loopstall')).toBeVisible();
  });
});

describe('labels', () => {
  test.each([
    [1, { width: 47, height: 96, transform: [{ rotate: '-90deg' }] }],
    [2, { width: 96, height: 47, transform: [{ rotate: '-180deg' }] }],
    [undefined, { width: 96, height: 47, transform: [{ rotate: '0deg' }] }],
  ])('shows the crop upright when textQuarterTurns is %s', async (textQuarterTurns, expectedStyle) => {
    const region = { ...READING.region, textQuarterTurns } as Schemas['Region'];

    await openEditor({ labelReadings: [{ ...READING, region }] });

    expect(screen.getByTestId('label-crop')).toHaveStyle(expectedStyle);
  });

  test('fills in an uncertain reading with one tap', async () => {
    await openEditor({ brand: null, labelReadings: [READING] });

    await pressButton('Use Wrangler');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Wrangler');
  });

  test('suggests the condition for a hang tag', async () => {
    await openEditor({ hasHangTag: true });

    await pressButton('Use New with tags');

    expect(screen.getByRole('radio', { name: 'New with tags' })).toBeChecked();
  });

  test.each([
    ['no label was legible', []],
    ['only the brand was read', [{ ...READING, isCertain: true }]],
  ])('offers to add a label photo when %s', async (_case, labelReadings) => {
    await openEditor({ labelReadings });

    expect(screen.getByRole('button', { name: 'Add a label photo' })).toBeVisible();
  });
});

describe('photos', () => {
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
});

describe('listing by hand', () => {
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
});
