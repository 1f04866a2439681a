import type { Item } from '../../../src/services/api/types';
import { getItemState, hasRunningWork, type ItemContext, type ItemState } from '../../../src/store/items/itemState';
import type { PushRecord } from '../../../src/store/items/pushRecordStore';
import { createItem, createPhoto, createPush, UNRECOGNISED_FIELDS } from '../../support/items';

const SHOP = { id: 'shop-1', name: 'second.rail', currency: 'EUR' };
const CONTEXT: ItemContext = {
  shop: SHOP,
  pushRecord: undefined,
  isPushRunning: false,
  hasRefusedEdits: false,
  hasQueuedPhotos: false,
};
const RECORD: PushRecord = {
  itemId: 'item-1',
  pushId: 'push-1',
  shopId: 'shop-1',
  stage: 'creating',
  photoIds: ['901'],
  draftId: null,
  unfilledFields: [],
};
const PUSHING = { status: 'pushing', push: createPush() } as const;

test.each<[string, ItemState, Partial<Item>, Partial<ItemContext>]>([
  ['a complete listing', 'ready', {}, {}],
  ['a refused edit', 'refusedEdits', {}, { hasRefusedEdits: true }],
  ['no facts and no title', 'noGarment', UNRECOGNISED_FIELDS, {}],
  ['no facts and an unread photo', 'preparingPhotos', { ...UNRECOGNISED_FIELDS, isReadingLabels: true }, {}],
  ['only a typed title', 'missingPrice', { ...UNRECOGNISED_FIELDS, title: 'Silk scarf' }, {}],
  ['only a typed title and price', 'ready', { ...UNRECOGNISED_FIELDS, title: 'Silk scarf', priceChosen: '6.00' }, {}],
  ['a category and no title', 'missingTitle', { ...UNRECOGNISED_FIELDS, category: 'skirt' }, {}],
  ['a title in capitals', 'invalidTitle', { title: 'BLUE JEANS' }, {}],
  ["a currency other than the shop's", 'otherCurrency', { currency: 'GBP' }, {}],
  ['any currency without a shop', 'ready', { currency: 'GBP' }, { shop: null }],
  ['no price', 'missingPrice', { priceChosen: null }, {}],
  ['a photo in the upload queue', 'preparingPhotos', {}, { hasQueuedPhotos: true }],
  ['a pending studio photo', 'preparingPhotos', { photos: [createPhoto({ studioStatus: 'pending' })] }, {}],
  ['the studio off', 'ready', { isStudioEnabled: false, photos: [createPhoto({ studioStatus: 'none' })] }, {}],
  ['a running push', 'pushing', PUSHING, { pushRecord: RECORD, isPushRunning: true }],
  ["this phone's open push", 'pushInterrupted', PUSHING, { pushRecord: RECORD }],
  ['an open push to another shop', 'pushUnconfirmed', PUSHING, { pushRecord: { ...RECORD, shopId: 'shop-2' } }],
  ["another device's push", 'pushingElsewhere', PUSHING, {}],
  ["another device's expired push", 'pushUnconfirmed', { ...PUSHING, push: createPush({ isLeaseExpired: true }) }, {}],
])('an item with %s is %s', (_description, expectedState, fields, context) => {
  expect(getItemState(createItem(fields), { ...CONTEXT, ...context })).toBe(expectedState);
});

test.each<[string, Partial<Item>, boolean]>([
  ['a ready item', {}, false],
  ['a generation', { status: 'generating' }, true],
  ['a push', { status: 'pushing' }, true],
  ['a label reading', { isReadingLabels: true }, true],
  ['a studio rendering', { photos: [createPhoto({ studioStatus: 'pending' })] }, true],
])('hasRunningWork recognises %s', (_description, overrides, expected) => {
  expect(hasRunningWork(createItem(overrides))).toBe(expected);
});
