import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ItemHeadline } from '../../../src/components/items/ItemHeadline';
import { useLiveUpdates } from '../../../src/hooks/useLiveUpdates';
import type { ScreenProps } from '../../../src/navigation/routes';
import { BatchReviewScreen } from '../../../src/screens/items/BatchReviewScreen';
import { subscribeToEvents } from '../../../src/services/api/events';
import type { Item } from '../../../src/services/api/types';
import { MarketplaceError } from '../../../src/services/marketplace/errors';
import type { PushResult } from '../../../src/services/marketplace/types';
import type { Services } from '../../../src/services/services';
import { sendAllEdits } from '../../../src/store/items/sendEdits';
import { createErrorResponse, FREE_QUOTA } from '../../support/fakeServer';
import { installFakeTimers, pressButton, pressRadio } from '../../support/interactions';
import { createItemServices, createPushDraft, REFUSAL } from '../../support/itemRoutes';
import { createBatch, createItem, UNRECOGNISED_FIELDS } from '../../support/items';
import { renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/services/api/events', () => ({ subscribeToEvents: jest.fn(() => jest.fn()) }));
// Records which rows render.
jest.mock('../../../src/components/items/ItemHeadline', () => {
  const original = jest.requireActual<{ ItemHeadline: () => unknown }>('../../../src/components/items/ItemHeadline');
  return { ItemHeadline: jest.fn(original.ItemHeadline) };
});

function LiveBatchReview(props: ScreenProps<'BatchReview'>) {
  useLiveUpdates();
  return <BatchReviewScreen {...props} />;
}

async function renderBatch(services: Services) {
  await renderScreen(LiveBatchReview, services, { batchId: 'batch-1' });
  await screen.findByText('3 of 3 free listings left');
}

/** The items get the ids "item-1", "item-2" and so on. */
async function openBatch(...itemFields: Partial<Item>[]) {
  const context = await createItemServices(
    itemFields.map((fields, index) => createItem({ id: `item-${index + 1}`, ...fields })),
  );
  await renderBatch(context.services);
  return context;
}

function announceChange(itemId: string) {
  const [{ onEvent }] = jest.mocked(subscribeToEvents).mock.lastCall!;
  onEvent({ type: 'itemChanged', itemId, batchId: 'batch-1' });
}

beforeEach(installFakeTimers);

test('an event renders only the row of its item', async () => {
  const { updateItem } = await openBatch({}, { status: 'generating' }, { status: 'generating' });
  jest.mocked(ItemHeadline).mockClear();

  updateItem({ status: 'ready', title: 'Green jumper' }, 'item-2');
  announceChange('item-2');

  await screen.findByText('Green jumper');
  const renderedIds = jest.mocked(ItemHeadline).mock.calls.map(([{ item }]) => item.id);
  expect(new Set(renderedIds)).toEqual(new Set(['item-2']));
});

test('retries a failed generation', async () => {
  const { server, updateItem } = await openBatch({ status: 'failed', generationError: 'timeout' });
  server.setHandler('POST /items/item-1/generate', () => updateItem({ status: 'generating' }));

  await pressButton('Retry');

  expect(await screen.findByText('Generating…')).toBeVisible();
});

test('a retry beyond the quota opens Plans', async () => {
  const { server } = await openBatch({ status: 'failed' });
  server.setHandler('POST /items/item-1/generate', () => createErrorResponse(402, 'quotaExceeded'));
  server.setHandler('GET /quota', () => ({ ...FREE_QUOTA, plan: 'starter', remaining: 0, remainingGenerations: 0 }));

  await pressButton('Retry');

  expect(await screen.findByText('{"reason":"generationsUsed"}')).toBeVisible();
});

test('opens Grouping for the items that are not generated', async () => {
  await openBatch({}, { status: 'draftLocal' });

  await pressButton('Generate the remaining item');

  expect(await screen.findByText('Opened Grouping')).toBeVisible();
});

test('links to an overflow batch', async () => {
  const { services, server } = await createItemServices();
  server.setHandler('GET /batches/batch-1', () => createBatch([createItem()], { overflowBatchIds: ['batch-2'] }));
  server.setHandler('GET /batches/batch-2', () => createBatch([createItem({ id: 'item-2' })], { status: 'grouped' }));
  await renderBatch(services);

  await pressButton(/1 more item in another batch/);

  expect(await screen.findByText('{"batchId":"batch-2"}')).toBeVisible();
});

test('names the empty fields that buyers filter by', async () => {
  await openBatch({ size: null, material: null });

  expect(screen.getByText('Missing: Size')).toBeVisible();
});

test('says that no garment was recognised, and what to do', async () => {
  await openBatch(UNRECOGNISED_FIELDS);

  expect(screen.getByText('No garment recognised')).toBeVisible();
  expect(screen.getByText(/^Add a photo of the whole garment/)).toBeVisible();
});

test('one tap sets the department of the items that have none', async () => {
  const { services, getItem } = await openBatch({ department: null }, { department: 'women' }, { department: null });

  await pressRadio('Men');

  await act(() => sendAllEdits(services));
  expect(['item-1', 'item-2', 'item-3'].map((id) => getItem(id).department)).toEqual(['men', 'women', 'men']);
});

test('links to the saved drafts while other items remain', async () => {
  await openBatch({ status: 'pushed' }, {});

  await pressButton(/1 of 2 saved as a draft/);

  expect(await screen.findByText('Opened MarketplacePage')).toBeVisible();
});

describe('Save all as drafts', () => {
  test('asks which items use the free listings when there are more than those', async () => {
    const { getItem } = await openBatch({}, {}, {}, { title: 'Green jumper' });
    await pressButton('Save all as drafts');

    await userEvent.press(screen.getByRole('checkbox', { name: 'Green jumper' }));
    await pressButton('Save 1 as a draft');

    await screen.findByText('1 of 4 saved as a draft');
    expect(['item-1', 'item-4'].map((id) => getItem(id).status)).toEqual(['ready', 'pushed']);
  });

  test('does not count an item from an ended plan against the free listings', async () => {
    await openBatch({}, {}, {}, { isPushPrepaid: true });

    await pressButton('Save all as drafts');

    expect(await screen.findByText('4 of 4 saved as drafts')).toBeVisible();
  });

  test('leaves out an unrecognised item, which needs no free listing', async () => {
    const { getItem } = await openBatch(UNRECOGNISED_FIELDS, {}, {}, {});

    await pressButton('Save all as drafts');

    await screen.findByText('3 of 4 saved as drafts');
    expect(getItem('item-1').status).toBe('ready');
  });

  test('skips an incomplete item and continues after a refusal', async () => {
    const { marketplace, getItem } = await openBatch({ priceChosen: null }, {}, {});
    marketplace.pushDraft.mockImplementationOnce(createPushDraft(REFUSAL));

    await pressButton('Save all as drafts');

    await screen.findByText('1 of 3 saved as a draft');
    expect(['item-1', 'item-2', 'item-3'].map((id) => getItem(id).status)).toEqual(['ready', 'pushFailed', 'pushed']);
  });

  test('stops and opens Plans when the quota runs out', async () => {
    const { server, marketplace } = await openBatch({}, {}, {});
    server.setHandler('POST /items/item-2/push', () => createErrorResponse(402, 'quotaExceeded'));

    await pressButton('Save all as drafts');

    await screen.findByText('Opened Plans');
    expect(marketplace.pushDraft).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['blocked', /turning requests away/],
    ['sessionExpired', /sign-in has expired/],
    ['rateLimited', /asked for a pause/],
  ] as const)('stops when the marketplace reports %s', async (kind, expectedMessage) => {
    const { marketplace } = await openBatch({}, {});
    marketplace.pushDraft.mockRejectedValue(new MarketplaceError(kind, kind));

    await pressButton('Save all as drafts');

    await screen.findAllByText(expectedMessage);
    await screen.findByText('Save all as drafts');
    expect(marketplace.pushDraft).toHaveBeenCalledTimes(1);
  });

  test('stops after the current item on request', async () => {
    const { marketplace } = await openBatch({}, {});
    let finishPush: (result: PushResult) => void;
    marketplace.pushDraft.mockReturnValueOnce(new Promise((resolve) => (finishPush = resolve)));
    await pressButton('Save all as drafts');

    await pressButton('Stop');
    act(() => finishPush({ draftId: 'draft-1', unfilledFields: [] }));

    await waitFor(() => expect(screen.queryByText(/Saving draft/)).toBeNull());
    expect(marketplace.pushDraft).toHaveBeenCalledTimes(1);
  });
});
