import { z } from 'zod';

import { requireConversation } from '../api/conversations';
import { requireFound } from '../api/errors';
import { requireOwnItem } from '../api/items';
import { BRANDS, SIZES } from '../data/catalog';
import { createSeededShop, DEFAULT_LISTING_COUNT, MAX_LISTING_COUNT } from '../data/seedShop';
import { DEFAULT_REFUSAL_MESSAGE, FAULT_NAMES } from '../faults';
import { appendMessage, createId, type Item, type MessageContent, type Shop } from '../model';
import type { SessionStore } from '../sessions';

interface ActionContext {
  shop: Shop;
  sessions: SessionStore;
}

/** The control page's forms send numbers as text. */
const integerSchema = z.coerce.number<number | string>().int().min(0);

function defineAction<Shape extends z.ZodRawShape>(
  shape: Shape,
  run: (input: z.output<z.ZodObject<Shape>>, context: ActionContext) => void,
): (input: z.input<z.ZodObject<Shape>>, context: ActionContext) => void {
  return (input, context) => run(z.object(shape).parse(input), context);
}

function receiveMessage(shop: Shop, threadId: number, content: MessageContent): void {
  const conversation = requireConversation(shop, threadId);
  conversation.isUnread = true;
  appendMessage(conversation, content);
}

/** Returns the other seller's listing whose title shares the most words with `title`, to borrow its picture. */
function findSimilarMarketItem(shop: Shop, title: string): Item {
  const words = title.toLowerCase().split(/\s+/);
  const countSharedWords = (item: Item): number =>
    words.filter((word) => item.title.toLowerCase().includes(word)).length;
  return shop.marketItems.reduce((best, item) => (countSharedWords(item) > countSharedWords(best) ? item : best));
}

export const CONTROL_ACTIONS = {
  'add-like': defineAction({ listingId: integerSchema }, ({ listingId }, { shop }) => {
    requireOwnItem(shop, listingId).likeCount += 1;
  }),

  'update-listing': defineAction(
    {
      listingId: integerSchema,
      priceCents: integerSchema.optional(),
      likeCount: integerSchema.optional(),
      status: z.enum(['active', 'reserved', 'hidden', 'sold']).optional(),
    },
    ({ listingId, ...changes }, { shop }) => Object.assign(requireOwnItem(shop, listingId), changes),
  ),

  'delete-listing': defineAction({ listingId: integerSchema }, ({ listingId }, { shop }) => {
    shop.items.splice(shop.items.indexOf(requireOwnItem(shop, listingId)), 1);
  }),

  'send-message': defineAction({ threadId: integerSchema, text: z.string() }, ({ threadId, text }, { shop }) =>
    receiveMessage(shop, threadId, { type: 'text', sender: 'buyer', text }),
  ),

  'send-offer': defineAction({ threadId: integerSchema, priceCents: integerSchema }, (input, { shop }) =>
    receiveMessage(shop, input.threadId, { type: 'offer', sender: 'buyer', priceCents: input.priceCents }),
  ),

  'list-item': defineAction(
    { title: z.string(), brand: z.string().optional(), size: z.string().optional(), priceCents: integerSchema },
    ({ title, brand, size, priceCents }, { shop }) => {
      shop.marketItems.unshift({
        ...findSimilarMarketItem(shop, title),
        id: createId(),
        title,
        description: `${title}, just listed.`,
        priceCents,
        likeCount: 0,
        brandId: brand ? requireFound(BRANDS.find((option) => option.title === brand)).id : null,
        sizeId: size ? requireFound(SIZES.find((option) => option.title.split(' / ').includes(size))).id : null,
        createdAt: new Date().toISOString(),
      });
    },
  ),

  'expire-session': defineAction({}, (_input, { shop, sessions }) => sessions.revokeSessions(shop)),

  'inject-fault': defineAction(
    {
      name: z.enum(FAULT_NAMES),
      count: integerSchema.min(1).default(1),
      skipCount: integerSchema.default(0),
      retryAfterSeconds: integerSchema.default(1),
      message: z.string().default(DEFAULT_REFUSAL_MESSAGE),
    },
    ({ name, ...fault }, { shop }) => shop.faults.set(name, fault),
  ),

  'clear-faults': defineAction({}, (_input, { shop }) => {
    shop.faults.clear();
    for (const applyChange of shop.delayedChanges.splice(0)) applyChange();
  }),

  reset: defineAction(
    { listingCount: integerSchema.max(MAX_LISTING_COUNT).default(DEFAULT_LISTING_COUNT) },
    // The object is kept because sessions refer to it.
    ({ listingCount }, { shop }) => Object.assign(shop, createSeededShop(shop.login, listingCount)),
  ),
};

export type ActionName = keyof typeof CONTROL_ACTIONS;
export type ActionInput<Name extends ActionName> = Parameters<(typeof CONTROL_ACTIONS)[Name]>[0];
