import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { GroupingScreen } from '../../../src/screens/home/GroupingScreen';
import type { Batch, Item, Quota } from '../../../src/services/api/types';
import { createErrorResponse, failNetwork, FREE_QUOTA } from '../../support/fakeServer';
import { pressRadio } from '../../support/interactions';
import { createBatch, createItem, createPhoto } from '../../support/items';
import { renderScreen } from '../../support/renderScreen';
import { createTestServices } from '../../support/testServices';

const PUT_GROUPS = 'PUT /batches/batch-1/groups';
const GENERATE = 'POST /batches/batch-1/generate';

function createGroup(id: string, photoIds: string[], overrides: Partial<Item> = {}) {
  const photos = photoIds.map((photoId) => createPhoto({ id: photoId }));
  return createItem({ id, status: 'draftLocal', photos, ...overrides });
}

const COAT = createGroup('coat', ['a', 'b', 'c'], { isGroupUncertain: true });
const HAT = createGroup('hat', ['d']);
const BATCH = createBatch([COAT, HAT], { status: 'grouped' });

async function renderGrouping(batch: Batch = BATCH, quota: Partial<Quota> = {}) {
  const { services, server } = await createTestServices();
  for (const route of ['GET /batches/batch-1', PUT_GROUPS, GENERATE]) server.setHandler(route, () => batch);
  server.setHandler('GET /quota', () => ({ ...FREE_QUOTA, ...quota }));
  await renderScreen(GroupingScreen, services, { batchId: 'batch-1' });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  return server;
}

async function pressButtons(...names: (string | RegExp)[]) {
  // A sheet's buttons come after those of the screen.
  for (const name of names) await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

test('shows the progress of the analysis while the photos are being grouped', async () => {
  await renderGrouping(createBatch([], { status: 'grouping', photoCount: 9, analysedPhotoCount: 4 }));

  expect(screen.getByText('4 of 9 photos checked')).toBeOnTheScreen();
});

test('offers a retry when grouping has failed', async () => {
  const server = await renderGrouping(createBatch([], { status: 'failed', photoCount: 4 }));
  for (const route of ['POST /batches/batch-1/group', 'GET /batches/batch-1']) server.setHandler(route, () => BATCH);

  await pressButtons('Retry');

  expect(await screen.findByText('2 items · 4 photos')).toBeOnTheScreen();
});

test.each([
  ['a new cover', ['Item 1, photo 3', 'Use as cover'], ['cab', 'd']],
  ['a move', ['Item 1, photo 2', 'Move to another item', /^Item 2/], ['ac', 'db']],
  ['a move to a new item', ['Item 1, photo 2', 'Move to another item', 'A new item'], ['ac', 'b', 'd']],
  ['a split', ['Item 1, photo 2', /Split here/], ['a', 'bc', 'd']],
  ['a merge', ['Options for Item 2', 'Merge with another item', /^Item 1/], ['abcd']],
  ['a deleted photo', ['Item 1, photo 2', 'Delete photo'], ['ac', 'd']],
  ['a deleted item', ['Options for Item 1', 'Delete item and its photos'], ['d']],
  ['an undone deletion', ['Item 2, cover photo', 'Delete photo', 'Undo'], ['abc', 'd']],
])('Generate sends the groups after %s', async (_edit, buttonNames, expectedPhotoIds) => {
  const server = await renderGrouping();

  await pressButtons(...buttonNames, /^Generate/);

  await screen.findByText('Opened BatchReview');
  const groups = expectedPhotoIds.map((ids) => ({ photoIds: ids.split('') }));
  expect(server.getRequestBodies(PUT_GROUPS)).toMatchObject([{ groups }]);
});

test('sends the edits when the seller leaves', async () => {
  const server = await renderGrouping();

  await pressButtons('Item 1, photo 2', 'Delete photo', 'Back');

  await waitFor(() => expect(server.getRequestBodies(PUT_GROUPS)).toHaveLength(1));
});

test('deletes the batch when the seller leaves it without a photo', async () => {
  const server = await renderGrouping(createBatch([HAT], { status: 'grouped' }));
  server.setHandler(PUT_GROUPS, () => createBatch([], { status: 'grouped' }));

  await pressButtons('Item 1, cover photo', 'Delete photo', 'Done');

  await waitFor(() => expect(server.getRequestBodies('DELETE /batches/batch-1')).toHaveLength(1));
});

test('keeps unsent edits over a restart', async () => {
  const server = await renderGrouping();
  server.setHandler(PUT_GROUPS, failNetwork);
  await pressButtons('Item 1, photo 2', 'Delete photo');

  screen.unmount();
  await renderGrouping();

  expect(screen.getByText('2 items · 3 photos')).toBeOnTheScreen();
});

test('generates nothing when the edits cannot be sent', async () => {
  const server = await renderGrouping();
  server.setHandler(PUT_GROUPS, failNetwork);

  await pressButtons('Item 1, photo 2', 'Delete photo', 'Generate 2 listings');

  expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
  expect(server.getRequestBodies(GENERATE)).toEqual([]);
});

test('counts the uncertain groups above the list', async () => {
  await renderGrouping();

  expect(screen.getByText('1 group needs a look')).toBeOnTheScreen();
});

test('marks an uncertain group until the seller changes its photos', async () => {
  await renderGrouping();
  expect(screen.getByText(/Not sure about this group/)).toBeOnTheScreen();

  await pressButtons('Item 1, photo 3', /Split here/);

  expect(screen.queryByText(/Not sure about this group/)).not.toBeOnTheScreen();
});

test("pages through a group's photos full screen", async () => {
  await renderGrouping();

  await pressButtons('Item 1, photo 2', /View full screen/, 'Next photo');

  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
});

test('generates with the condition and department that were chosen last time', async () => {
  await renderGrouping();
  await pressRadio('Good');
  await pressRadio('Men');
  screen.unmount();
  const server = await renderGrouping();

  await pressButtons('Generate 2 listings');

  await screen.findByText('Opened BatchReview');
  expect(server.getRequestBodies(GENERATE)).toEqual([
    { itemIds: ['coat', 'hat'], condition: 'good', department: 'men' },
  ]);
});

test('disables Generate offline', async () => {
  await renderGrouping();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate 2 listings' })).toBeDisabled();
});

test('tells the seller that further groups went to a new batch', async () => {
  await renderGrouping({ ...BATCH, overflowBatchIds: ['batch-2'] });

  expect(screen.getByText(/the rest are waiting in a new batch/)).toBeOnTheScreen();
});

test('leaves a group beyond the twentieth item for a new batch', async () => {
  const readyItems = Array.from({ length: 19 }, (_, index) => createItem({ id: `ready-${index}` }));
  await renderGrouping(createBatch([...readyItems, COAT]));

  await pressButtons('Item 1, photo 2', /Split here/);

  expect(screen.getByText(/The ones below will move to a new batch/)).toBeOnTheScreen();
  expect(screen.getByText('Generate 1 listing')).toBeOnTheScreen();
});

describe('when the quota does not cover the batch', () => {
  test('the seller chooses the items that use it', async () => {
    const server = await renderGrouping(BATCH, { remainingGenerations: 1 });
    await pressButtons('Generate 2 listings');

    await userEvent.press(screen.getByRole('checkbox', { name: 'Item 2' }));
    expect(screen.getByRole('checkbox', { name: 'Item 1' })).toBeDisabled();
    await pressButtons('Generate 1 listing');

    await screen.findByText('Opened BatchReview');
    expect(server.getRequestBodies(GENERATE)).toMatchObject([{ itemIds: ['hat'] }]);
  });

  test.each<[string, Partial<Quota>, string[]]>([
    ['batchExceedsQuota', { remainingGenerations: 1 }, ['See plans']],
    ['freeListingsUsed', { remaining: 0, remainingGenerations: 0 }, []],
    ['dailyFreeLimit', { remainingGenerations: 0 }, []],
    ['generationsUsed', { plan: 'pro', remaining: 0, remainingGenerations: 0 }, []],
  ])('Plans opens with the reason %s', async (reason, quota, buttonNames) => {
    await renderGrouping(BATCH, quota);

    await pressButtons('Generate 2 listings', ...buttonNames);

    expect(await screen.findByText(JSON.stringify({ reason }))).toBeOnTheScreen();
  });

  test("Plans opens after the server's refusal, if the known quota was out of date", async () => {
    const server = await renderGrouping();
    server.setHandler(GENERATE, () => createErrorResponse(402, 'quotaExceeded'));

    await pressButtons('Generate 2 listings');

    expect(await screen.findByText('Opened Plans')).toBeOnTheScreen();
  });
});
