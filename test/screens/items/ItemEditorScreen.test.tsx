import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeServer';
import { pressButton, pressRadio, typeText } from '../../support/interactions';
import { createFieldRefusal } from '../../support/itemRoutes';
import { UNRECOGNISED_FIELDS } from '../../support/items';
import { openEditor, waitUntilSaved } from './support';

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
