import { getItemAttributes, type AttributeName } from '../data/catalog';
import { listItems, type Item, type Message, type Role, type Shop } from '../model';

export interface ItemState extends Record<AttributeName, string | null> {
  id: string;
  title: string;
  description: string;
  priceCents: number;
  likeCount: number;
  photoIds: string[];
}

/** What the control endpoint reports. Ids are strings, as in the app. */
export interface ShopState {
  shopId: string;
  /** The active listings, newest first. */
  listings: ItemState[];
  drafts: ItemState[];
  threads: { id: string; role: Role; otherLogin: string; listingId: string; messages: Message[] }[];
  publishCallCount: number;
  requestLog: string[];
}

function getItemState(item: Item): ItemState {
  const { category, brand, size, colour, condition } = getItemAttributes(item);
  return {
    id: String(item.id),
    title: item.title,
    description: item.description,
    priceCents: item.priceCents,
    likeCount: item.likeCount,
    photoIds: item.photos.map(({ id }) => String(id)),
    category: category?.title ?? null,
    brand: brand?.title ?? null,
    size: size?.title ?? null,
    colour: colour?.title ?? null,
    condition: condition?.title ?? null,
  };
}

export function getShopState(shop: Shop): ShopState {
  return {
    shopId: String(shop.id),
    listings: listItems(shop, 'active').map(getItemState),
    drafts: listItems(shop, 'draft').map(getItemState),
    threads: shop.conversations.map(({ id, role, otherLogin, itemId, messages }) => {
      return { id: String(id), role, otherLogin, listingId: String(itemId), messages };
    }),
    publishCallCount: shop.publishCallCount,
    requestLog: shop.requestLog,
  };
}
