import type { Item, Schemas } from '../../src/services/api/types';
import { MarketplaceError } from '../../src/services/marketplace/errors';
import type { PushRequest, PushResult } from '../../src/services/marketplace/types';
import { applyEdits, type ItemEdits } from '../../src/store/items/itemEdits';
import { usePushActivityStore } from '../../src/store/items/pushActivityStore';
import { createBatch, createItem, createPush } from './items';
import { createTestServices } from './testServices';

const STATUSES_BY_OUTCOME = { pushed: 'pushed', failed: 'pushFailed', cancelled: 'ready' } as const;

export const UPLOADED_PHOTO_IDS = ['901', '902'];

export const REFUSAL = new MarketplaceError('refused', 'POST /drafts returned status 400', {
  fieldMessages: [{ field: 'brand', message: 'This brand needs a check.' }],
});

export function createFieldRefusal(field: string) {
  const fieldErrors = [{ field, code: 'invalid', message: 'Invalid.' }];
  return Response.json({ code: 'invalidRequest', message: 'Invalid.', fieldErrors }, { status: 400 });
}

/** Returns a `pushDraft` that uploads the photos, and whose create call then ends with `outcome`. */
export function createPushDraft(outcome: PushResult | Error) {
  return async ({ onPhotosUploaded }: PushRequest) => {
    await onPhotosUploaded(UPLOADED_PHOTO_IDS);
    if (outcome instanceof Error) throw outcome;
    return outcome;
  };
}

/** Returns test services whose server holds `initialItems` in "batch-1", and whose marketplace accepts every push. */
export async function createItemServices(initialItems = [createItem()], options?: { isConnected: boolean }) {
  const context = await createTestServices(options);
  const { server, marketplace, device } = context;
  const items = new Map(initialItems.map((item) => [item.id, item]));
  const getItem = (itemId = 'item-1') => items.get(itemId)!;

  function updateItem(changes: Partial<Item>, itemId = 'item-1') {
    const updatedAt = new Date(Date.parse(getItem(itemId).updatedAt) + 1000).toISOString();
    items.set(itemId, { ...getItem(itemId), ...changes, updatedAt });
    return getItem(itemId);
  }

  server.setHandler('GET /batches/batch-1', () => createBatch([...items.values()]));
  server.setHandler('GET /items', () => ({ results: [...items.values()], nextCursor: null }));
  for (const id of items.keys()) {
    server.setHandler(`GET /items/${id}`, () => getItem(id));
    server.setHandler(`PATCH /items/${id}`, (edits: ItemEdits) => updateItem(applyEdits(getItem(id), edits), id));
    server.setHandler(`POST /items/${id}/push`, ({ pushId }: Schemas['PushReservationRequest']) =>
      updateItem({ status: 'pushing', push: createPush({ id: pushId }) }, id),
    );
    server.setHandler(`POST /items/${id}/push/result`, ({ pushId, outcome, ...fields }: Schemas['PushReportRequest']) =>
      updateItem({ status: STATUSES_BY_OUTCOME[outcome], push: null, ...fields }, id),
    );
  }

  marketplace.pushDraft.mockImplementation(createPushDraft({ draftId: 'draft-1', unfilledFields: [] }));
  marketplace.findDraftId.mockResolvedValue(null);
  marketplace.findEmptyDraftId.mockResolvedValue(null);
  marketplace.getDraftStatus.mockResolvedValue('draft');
  device.photoPicker.getAccess.mockResolvedValue('undecided');
  usePushActivityStore.setState({}, true);
  return { ...context, getItem, updateItem };
}
