import type { Faults } from './faults';

export type ItemStatus = 'active' | 'reserved' | 'hidden' | 'sold' | 'draft';
export type Role = 'buyer' | 'seller';

export interface Photo {
  id: number;
  path: string;
}

/** A listing or a draft. */
export interface Item {
  id: number;
  sellerId: number;
  sellerLogin: string;
  status: ItemStatus;
  title: string;
  description: string;
  priceCents: number;
  likeCount: number;
  photos: Photo[];
  categoryId: number | null;
  brandId: number | null;
  sizeId: number | null;
  colourId: number | null;
  conditionId: number | null;
  createdAt: string;
}

export type MessageContent =
  | { type: 'text'; sender: Role; text: string }
  | { type: 'offer'; sender: Role; priceCents: number }
  | { type: 'status'; text: string }
  /** A type that the wire contract does not list. */
  | { type: 'promotion'; campaign: string };

export type Message = MessageContent & { id: number; createdAt: string };

export interface Conversation {
  id: number;
  /** The shop owner's role. */
  role: Role;
  otherLogin: string;
  itemId: number;
  isUnread: boolean;
  messages: Message[];
}

/** Everything that one login name can see or change. */
export interface Shop {
  id: number;
  login: string;
  /** Newest first. */
  items: Item[];
  /** Other sellers' listings, which a search returns. Newest first. */
  marketItems: Item[];
  conversations: Conversation[];
  uploadsById: Map<number, { bytes: Buffer; format: string }>;
  faults: Faults;
  /** The changes that a `delayedChange` fault holds back. */
  delayedChanges: (() => void)[];
  publishCallCount: number;
  /** Method and path of each authenticated API request, oldest first. */
  requestLog: string[];
}

export const CURRENCY = 'EUR';

// Starting from the clock keeps ids unique across restarts, since Hemlist stores draft and photo ids.
let lastId = Date.now();

export function createId(): number {
  return ++lastId;
}

export function findVisibleItem(shop: Shop, itemId: number): Item | undefined {
  return shop.items.find(({ id }) => id === itemId) ?? shop.marketItems.find(({ id }) => id === itemId);
}

export function listItems(shop: Shop, status: ItemStatus): Item[] {
  return shop.items.filter((item) => item.status === status);
}

export function appendMessage(conversation: Conversation, content: MessageContent): Message {
  const message = { ...content, id: createId(), createdAt: new Date().toISOString() };
  conversation.messages.push(message);
  return message;
}
