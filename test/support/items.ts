import type { Batch, Item, Photo, Schemas } from '../../src/services/api/types';

/** The fields of an item in whose photos nothing was recognised. */
export const UNRECOGNISED_FIELDS: Partial<Item> = {
  brand: null,
  size: null,
  material: null,
  colour: null,
  pattern: null,
  category: null,
  title: '',
  description: '',
  hashtags: [],
  priceQuick: null,
  priceFair: null,
  priceMax: null,
  priceChosen: null,
  priceBasis: null,
};

export function createPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    id: 'photo-1',
    batchId: 'batch-1',
    itemId: 'item-1',
    order: 0,
    isCover: true,
    width: 1200,
    height: 1600,
    view: 'whole',
    studioStatus: 'ready',
    studioSkipReason: null,
    isStudioEnabled: true,
    isStudioShown: true,
    ...overrides,
  };
}

export function createItem(overrides: Partial<Item> = {}): Item {
  return {
    id: 'item-1',
    batchId: 'batch-1',
    createdAt: '2027-01-01T10:00:00Z',
    updatedAt: '2027-01-01T10:00:00Z',
    status: 'ready',
    generationError: null,
    photos: [createPhoto(), createPhoto({ id: 'photo-2', order: 1, isCover: false })],
    isGroupUncertain: false,
    isStudioEnabled: true,
    brand: "Levi's",
    size: 'W30 L32',
    material: '100% cotton',
    colour: 'blue',
    pattern: 'plain',
    category: 'jeans',
    condition: 'good',
    department: 'women',
    sellerNote: null,
    labelReadings: [],
    isReadingLabels: false,
    hasHangTag: false,
    language: 'en',
    title: "Levi's blue jeans",
    description: 'Blue jeans in good condition.',
    hashtags: ['levis', 'jeans'],
    isTextEdited: false,
    canUndoRegeneration: false,
    currency: 'EUR',
    priceQuick: '12.00',
    priceFair: '18.00',
    priceMax: '25.00',
    priceChosen: '18.00',
    priceChoice: 'fair',
    priceBasis: { sampleCount: 1234, brand: "Levi's", isRough: false },
    push: null,
    isPushPrepaid: false,
    marketplaceDraftId: null,
    errorMessage: null,
    ...overrides,
  };
}

export function createPush(overrides: Partial<Schemas['Push']> = {}): Schemas['Push'] {
  return { id: 'push-1', owner: 'app', leaseExpiresAt: '2027-01-01T10:05:00Z', isLeaseExpired: false, ...overrides };
}

export function createBatch(items: Item[], overrides: Partial<Batch> = {}): Batch {
  const itemCounts = { draftLocal: 0, generating: 0, ready: 0, failed: 0, pushing: 0, pushed: 0, pushFailed: 0 };
  for (const item of items) itemCounts[item.status] += 1;
  const photoCount = items.flatMap((item) => item.photos).length;
  return {
    id: 'batch-1',
    createdAt: '2027-01-01T10:00:00Z',
    status: 'done',
    photoCount,
    analysedPhotoCount: photoCount,
    itemCount: items.length,
    itemCounts,
    thumbnailPhotoIds: [],
    items,
    ungroupedPhotos: [],
    overflowBatchIds: [],
    ...overrides,
  };
}
