import AsyncStorage from '@react-native-async-storage/async-storage';

import { MarketplaceError } from '../../../src/services/marketplace/errors';
import { editItem } from '../../../src/store/items/editStore';
import { pushItem } from '../../../src/store/items/pushItem';
import { reconcilePushes } from '../../../src/store/items/reconcilePushes';
import { createErrorResponse, failNetwork } from '../../support/fakeServer';
import {
  createFieldRefusal,
  createItemServices,
  createPushDraft,
  REFUSAL,
  UPLOADED_PHOTO_IDS,
} from '../../support/itemRoutes';
import { createPush } from '../../support/items';
import { SHOP } from '../../support/testServices';

const LOST_RESPONSE = new MarketplaceError('network', 'POST /drafts got no complete response');
const OTHER_SHOP = { ...SHOP, id: 'shop-2' };

/** The create call loses its response, and the marketplace does not list a draft yet. */
async function interruptPush() {
  const context = await createItemServices();
  context.marketplace.pushDraft.mockImplementationOnce(createPushDraft(LOST_RESPONSE));
  await expect(pushItem(context.services, 'item-1', SHOP)).rejects.toBe(LOST_RESPONSE);
  return context;
}

describe('pushItem', () => {
  test('pushes the unsent edits', async () => {
    const { services, marketplace } = await createItemServices();
    editItem('item-1', { title: 'Edited title', priceChoice: 'max' });

    await pushItem(services, 'item-1', SHOP);

    expect(marketplace.pushDraft.mock.lastCall?.[0].fields).toMatchObject({ title: 'Edited title', priceCents: 2500 });
  });

  test('uploads the shown version of each photo, cover first', async () => {
    const { services, server, marketplace } = await createItemServices();
    for (const id of ['photo-1', 'photo-2'])
      server.setHandler(`GET /photos/${id}`, (_body, url) => new Response(id + url.search));
    editItem('item-1', { photoOrder: ['photo-2'], studioDisabledPhotoIds: ['photo-2'] });

    await pushItem(services, 'item-1', SHOP);

    const [{ photos }] = marketplace.pushDraft.mock.lastCall!;
    const contents = await Promise.all(photos.map(async (photo) => (await photo.loadBlob()).text()));
    expect(contents).toEqual(['photo-2?variant=original', 'photo-1?variant=studio']);
  });

  test('creates one draft after a double tap', async () => {
    const { services, marketplace } = await createItemServices();

    await Promise.all([pushItem(services, 'item-1', SHOP), pushItem(services, 'item-1', SHOP)]);

    expect(marketplace.pushDraft).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['quotaExceeded', 'POST /items/item-1/push', () => createErrorResponse(402, 'quotaExceeded')],
    ['invalidRequest', 'PATCH /items/item-1', () => createFieldRefusal('brand')],
  ])('does not reach the marketplace after %s', async (code, route, createResponse) => {
    const { services, server, marketplace } = await createItemServices();
    server.setHandler(route, createResponse);
    editItem('item-1', { brand: 'Lee' });

    await expect(pushItem(services, 'item-1', SHOP)).rejects.toMatchObject({ code });

    expect(marketplace.pushDraft).not.toHaveBeenCalled();
  });

  test('withholds the create call when the photo ids cannot be stored', async () => {
    const { services, marketplace } = await createItemServices();
    const createDraft = jest.fn();
    marketplace.pushDraft.mockImplementation(({ onPhotosUploaded }) => {
      jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
      return onPhotosUploaded(UPLOADED_PHOTO_IDS).then(createDraft);
    });

    await expect(pushItem(services, 'item-1', SHOP)).rejects.toThrow('Disk full');

    expect(createDraft).not.toHaveBeenCalled();
  });

  test("reports a refusal with the marketplace's message", async () => {
    const { services, marketplace, getItem } = await createItemServices();
    marketplace.pushDraft.mockImplementation(createPushDraft(REFUSAL));

    await expect(pushItem(services, 'item-1', SHOP)).rejects.toBe(REFUSAL);

    expect(getItem()).toMatchObject({ status: 'pushFailed', errorMessage: REFUSAL.sellerMessage });
  });

  test('cancels the push after a failure before the create call', async () => {
    const { services, marketplace, getItem } = await createItemServices();
    marketplace.pushDraft.mockRejectedValue(LOST_RESPONSE);

    await expect(pushItem(services, 'item-1', SHOP)).rejects.toBe(LOST_RESPONSE);

    expect(getItem().status).toBe('ready');
  });

  test('adopts the draft of a create call that lost its response', async () => {
    const { services, marketplace, getItem } = await createItemServices();
    marketplace.pushDraft.mockImplementation(createPushDraft(LOST_RESPONSE));
    marketplace.findDraftId.mockResolvedValue('draft-7');
    marketplace.updateDraft.mockImplementation((draftId) => Promise.resolve({ draftId, unfilledFields: [] }));

    await pushItem(services, 'item-1', SHOP);

    expect(getItem()).toMatchObject({ status: 'pushed', marketplaceDraftId: 'draft-7' });
  });

  test('sends no further request after a block', async () => {
    const { services, marketplace } = await createItemServices();
    marketplace.pushDraft.mockImplementation(createPushDraft(new MarketplaceError('blocked', 'Status 403')));

    await expect(pushItem(services, 'item-1', SHOP)).rejects.toMatchObject({ kind: 'blocked' });

    expect(marketplace.findDraftId).not.toHaveBeenCalled();
  });

  test('resumes an interrupted push with its photo ids', async () => {
    const { services, marketplace } = await interruptPush();

    await pushItem(services, 'item-1', SHOP);

    expect(marketplace.pushDraft.mock.lastCall?.[0].previousPhotoIds).toEqual(UPLOADED_PHOTO_IDS);
  });

  test('passes the time of an unanswered create call to every retry', async () => {
    const { services, marketplace } = await interruptPush();
    marketplace.pushDraft.mockRejectedValueOnce(new MarketplaceError('createPending', 'No response yet'));
    await expect(pushItem(services, 'item-1', SHOP)).rejects.toThrow();

    await pushItem(services, 'item-1', SHOP);

    expect(marketplace.pushDraft.mock.lastCall?.[0].unansweredCreateTime).toEqual(expect.any(Number));
  });

  test('does not delay the retry of a create call that the marketplace answered', async () => {
    const { services, marketplace } = await createItemServices();
    marketplace.pushDraft.mockImplementationOnce(createPushDraft(new MarketplaceError('unavailable', 'Status 503')));
    await expect(pushItem(services, 'item-1', SHOP)).rejects.toThrow();

    await pushItem(services, 'item-1', SHOP);

    expect(marketplace.pushDraft.mock.lastCall?.[0].unansweredCreateTime).toBeUndefined();
  });

  test('resumes an interrupted push under its reservation', async () => {
    const { services, server, getItem } = await interruptPush();
    const pushId = getItem().push?.id;

    await pushItem(services, 'item-1', SHOP);

    expect(server.getRequestBodies('POST /items/item-1/push/result')).toMatchObject([{ pushId, outcome: 'pushed' }]);
  });

  test('does not resume an interrupted push in another shop', async () => {
    const { services } = await interruptPush();

    await expect(pushItem(services, 'item-1', OTHER_SHOP)).rejects.toMatchObject({ code: 'pushInProgress' });
  });
});

describe('reconcilePushes', () => {
  test('reports a draft that appeared later', async () => {
    const { services, marketplace, getItem } = await interruptPush();
    marketplace.findDraftId.mockResolvedValue('draft-7');

    await reconcilePushes(services, SHOP);

    expect(getItem()).toMatchObject({ status: 'pushed', marketplaceDraftId: 'draft-7' });
  });

  test.each([
    ['keeps the push open while its lease lasts', false, SHOP, 'pushing'],
    ['cancels the push once its lease has expired', true, SHOP, 'ready'],
    ['keeps the push open when another shop is connected', true, OTHER_SHOP, 'pushing'],
  ])('without a draft, %s', async (_description, isLeaseExpired, shop, expectedStatus) => {
    const { services, getItem, updateItem } = await interruptPush();
    updateItem({ push: { ...getItem().push!, isLeaseExpired } });

    await reconcilePushes(services, shop);

    expect(getItem().status).toBe(expectedStatus);
  });

  test('keeps the push of an empty draft open after its lease has expired', async () => {
    const { services, marketplace, getItem, updateItem } = await interruptPush();
    updateItem({ push: { ...getItem().push!, isLeaseExpired: true } });
    marketplace.findEmptyDraftId.mockResolvedValue('draft-7');

    await reconcilePushes(services, SHOP);

    expect(getItem().status).toBe('pushing');
  });

  test('cancels a reservation that lost its response', async () => {
    const { services, server, getItem, updateItem } = await createItemServices();
    server.setHandler('POST /items/item-1/push', ({ pushId }: { pushId: string }) => {
      updateItem({ status: 'pushing', push: createPush({ id: pushId }) });
      failNetwork();
    });
    await expect(pushItem(services, 'item-1', SHOP)).rejects.toMatchObject({ code: 'network' });

    await reconcilePushes(services, SHOP);

    expect(getItem().status).toBe('ready');
  });

  test('repeats a report that failed, even without a connected shop', async () => {
    const { services, server } = await createItemServices();
    server.setHandler('POST /items/item-1/push/result', failNetwork);
    await expect(pushItem(services, 'item-1', SHOP)).rejects.toMatchObject({ code: 'network' });

    await reconcilePushes(services, null);

    const report = { outcome: 'pushed', marketplaceDraftId: 'draft-1' };
    expect(server.getRequestBodies('POST /items/item-1/push/result')).toMatchObject([report, report]);
  });
});
