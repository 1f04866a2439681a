import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeServer';
import { pressButton, typeText } from '../../support/interactions';
import { createItemServices, createPushDraft, REFUSAL } from '../../support/itemRoutes';
import { createItem, createPush } from '../../support/items';
import { openEditor, renderEditor } from './support';

const PUSHED = { status: 'pushed', marketplaceDraftId: 'draft-1' } as const;

test('names the fields that are left to fill in', async () => {
  const { marketplace } = await openEditor();
  marketplace.pushDraft.mockImplementation(createPushDraft({ draftId: 'draft-1', unfilledFields: ['brand', 'size'] }));

  await pressButton('Save as draft');

  expect(await screen.findByText('Brand, Size')).toBeVisible();
});

test('cannot push offline', async () => {
  await openEditor();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save as draft' })).toBeDisabled();
});

test('cannot push a title that the marketplace would refuse', async () => {
  await openEditor();

  typeText('Title', 'Blue jeans!!!');

  expect(screen.getByText('Loopstall refuses three symbols in a row.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save as draft' })).toBeDisabled();
});

test('retries after a refusal', async () => {
  const { marketplace } = await openEditor();
  marketplace.pushDraft.mockImplementationOnce(createPushDraft(REFUSAL));
  await pressButton('Save as draft');
  await screen.findByText('This brand needs a check.');

  await pressButton('Retry');

  expect(await screen.findByText('Saved as a draft on Loopstall')).toBeVisible();
});

test('opens Plans when no free listing is left', async () => {
  const { server } = await openEditor();
  server.setHandler('POST /items/item-1/push', () => createErrorResponse(402, 'quotaExceeded'));

  await pressButton('Save as draft');

  expect(await screen.findByText('{"reason":"freeListingsUsed"}')).toBeVisible();
});

test('a pushed item is read-only', async () => {
  await openEditor(PUSHED);

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a pushed item links to its draft', async () => {
  await openEditor(PUSHED);

  await pressButton('Open on Loopstall');

  expect(await screen.findByText(/marketplace\.example\/drafts\/draft-1/)).toBeVisible();
});

test('a pushed item leads to the next one of its batch that awaits a push', async () => {
  const { services } = await createItemServices([
    createItem({ id: 'earlier' }),
    createItem(PUSHED),
    createItem({ id: 'pushed', ...PUSHED }),
    createItem({ id: 'later' }),
  ]);
  await renderEditor(services);

  await pressButton('Next item');

  expect(await screen.findByText('{"itemId":"later"}')).toBeVisible();
});

test('reopens an item whose draft is gone', async () => {
  const { services, server, marketplace, updateItem } = await createItemServices([createItem(PUSHED)]);
  marketplace.getDraftStatus.mockResolvedValue('deleted');
  server.setHandler('POST /items/item-1/reopen', () => updateItem({ status: 'ready', marketplaceDraftId: null }));
  await renderEditor(services);

  await pressButton('Edit and save again');

  expect(await screen.findByRole('button', { name: 'Save as draft' })).toBeEnabled();
});

test.each([
  ["Yes, it's there", 'pushed'],
  ["No, it isn't", 'ready'],
])('the answer "%s" makes an unconfirmed item %s', async (answer, expectedStatus) => {
  const { getItem } = await openEditor({
    status: 'pushing',
    push: createPush({ owner: 'extension', isLeaseExpired: true }),
  });

  await pressButton(answer);

  await waitFor(() => expect(getItem().status).toBe(expectedStatus));
});

test('offers to connect a shop or use the extension when there is neither', async () => {
  const { services } = await createItemServices([createItem()], { isConnected: false });

  await renderEditor(services);

  expect(screen.getByText(/with the browser extension, or connect Loopstall/)).toBeVisible();
});

test('tells a seller with only the extension to finish on their computer', async () => {
  const { services, server } = await createItemServices([createItem()], { isConnected: false });
  server.setHandler('GET /pairing/extensions', () => ({ results: [{ id: 'extension-1' }], nextCursor: null }));

  await renderEditor(services);

  expect(await screen.findByText('Finish on your computer')).toBeVisible();
});
