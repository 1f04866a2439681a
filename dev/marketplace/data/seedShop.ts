import { createHash } from 'node:crypto';

import type { Conversation, Item, ItemStatus, Shop } from '../model';
import { BACKDROP_NAMES } from '../pictures/drawGarment';
import { BRANDS, CATALOG, listCategorySizes } from './catalog';
import { CONVERSATION_SEEDS } from './conversations';
import { GARMENTS } from './garments';

export const DEFAULT_LISTING_COUNT = 120;
export const MAX_LISTING_COUNT = 5000;

const INACTIVE_STATUSES: ItemStatus[] = ['sold', 'reserved', 'sold', 'hidden', 'sold', 'reserved'];
const MARKET_ITEM_COUNT = 90;
const MARKET_LOGINS = ['attic.finds', 'nordic.rail', 'la.penderie', 'kleiderkiste', 'slow.closet', 'rewear.club'];
const PRICE_FACTORS = [1, 1.25, 0.8, 1.1, 0.9, 1.45, 0.7];
const CONDITION_TITLES = ['Very good', 'Good', 'Very good', 'New without tags', 'Good', 'New with tags', 'Very good'];
const REMARKS = ['Fits true to size.', 'From a smoke-free home.', 'Relaxed fit.', 'Happy to bundle with other items.'];
const HOUR_MS = 60 * 60_000;

/** Seeded ids are the shop's id followed by five digits, so they are the same after a restart. */
const ID_RANGE = 100_000;
const ID_OFFSETS = { item: 10_000, marketItem: 20_000, conversation: 30_000, message: 40_000, photo: 50_000 };

function selectCyclic<Value>(values: readonly Value[], index: number): Value {
  return values[index % values.length] as Value;
}

function getPastTime(hours: number): string {
  return new Date(Date.now() - hours * HOUR_MS).toISOString();
}

/** The same `variant` always gives the same garment. */
function createItem(id: number, variant: number, ageHours: number, seller: Pick<Shop, 'id' | 'login'>): Item {
  const garment = selectCyclic(GARMENTS, variant);
  const choice = Math.floor(variant / GARMENTS.length) + (variant % GARMENTS.length);
  const brandTitle = selectCyclic(garment.brands, choice);
  const colourCode = selectCyclic(garment.colours, choice);
  const conditionTitle = selectCyclic(CONDITION_TITLES, variant);
  const categoryId = CATALOG.categories.find(({ title }) => title === garment.categoryTitle)?.id ?? null;
  const size = selectCyclic(listCategorySizes(categoryId).slice(-6, -2), choice);
  const backdrop = selectCyclic(BACKDROP_NAMES, variant);

  return {
    id,
    sellerId: seller.id,
    sellerLogin: seller.login,
    status: 'active',
    title: `${brandTitle} ${colourCode.replace('-', ' ')} ${garment.noun}`,
    description: `${brandTitle} ${garment.noun}, size ${size.title}. ${garment.material}. ${selectCyclic(REMARKS, variant)}`,
    priceCents: Math.round(garment.typicalPrice * selectCyclic(PRICE_FACTORS, variant) * 2) * 50,
    likeCount: (variant * 7 + 3) % (variant % 4 === 1 ? 23 : 9),
    photos: [
      {
        id: id + ID_OFFSETS.photo,
        path: `/pictures/${garment.shape}/${colourCode}/${garment.pattern}/${backdrop}.jpg`,
      },
    ],
    categoryId,
    brandId: BRANDS.find(({ title }) => title === brandTitle)?.id ?? null,
    sizeId: size.id,
    colourId: CATALOG.colours.find(({ code }) => code === colourCode)?.id ?? null,
    conditionId: CATALOG.conditions.find(({ title }) => title === conditionTitle)?.id ?? null,
    createdAt: getPastTime(ageHours),
  };
}

function createConversations(firstId: number, items: Item[], marketItems: Item[]): Conversation[] {
  return CONVERSATION_SEEDS.flatMap(({ createMessages, ...seed }, index) => {
    const item = (seed.role === 'seller' ? items : marketItems)[index];
    if (!item) return [];
    const contents = createMessages(item.priceCents);
    const messages = contents.map((content, messageIndex) => ({
      ...content,
      id: firstId + ID_OFFSETS.message + index * 100 + messageIndex,
      createdAt: getPastTime(index ** 2 + (contents.length - messageIndex) / 5),
    }));
    return { ...seed, id: firstId + ID_OFFSETS.conversation + index, itemId: item.id, messages };
  });
}

/** The shop has `listingCount` active listings, followed by a few sold, reserved and hidden ones. */
export function createSeededShop(login: string, listingCount = DEFAULT_LISTING_COUNT): Shop {
  const id = createHash('sha256').update(login).digest().readUInt32BE();
  const firstId = id * ID_RANGE;

  const statuses = [...Array<ItemStatus>(listingCount).fill('active'), ...INACTIVE_STATUSES];
  const items = statuses.map((status, index) => ({
    ...createItem(firstId + ID_OFFSETS.item - index, index, 24 + index * 13, { id, login }),
    status,
  }));
  const marketItems = Array.from({ length: MARKET_ITEM_COUNT }, (_, index) => {
    const seller = { id: 1 + (index % MARKET_LOGINS.length), login: selectCyclic(MARKET_LOGINS, index) };
    return createItem(firstId + ID_OFFSETS.marketItem - index, MAX_LISTING_COUNT + index, 2 + index * 5, seller);
  });

  return {
    id,
    login,
    items,
    marketItems,
    conversations: createConversations(firstId, items, marketItems),
    uploadsById: new Map(),
    faults: new Map(),
    delayedChanges: [],
    publishCallCount: 0,
    requestLog: [],
  };
}
