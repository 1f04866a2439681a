import { Router } from 'express';
import { z } from 'zod';

import { getItemAttributes } from '../data/catalog';
import type { Item, Shop } from '../model';
import { createValidationError, requireFound } from './errors';
import { sendChange, sendPage, serializeItem, type SessionResponse } from './responses';

export const priceCentsSchema = z
  .string('Enter a price.')
  .regex(/^\d+(\.\d{1,2})?$/, 'Enter a price.')
  .transform((amount) => Math.round(Number(amount) * 100))
  .refine((cents) => cents >= 100 && cents <= 3_000_000, 'The price must be between 1 and 30,000.');

const searchQuerySchema = z.object({
  text: z.string().default(''),
  brand: z.string().default(''),
  size: z.string().default(''),
  price_to: z.coerce.number().optional(),
});

export function requireOwnItem(shop: Shop, itemId: string | number): Item {
  return requireFound(shop.items.find(({ id }) => id === Number(itemId)));
}

function matchesQuery(item: Item, query: z.infer<typeof searchQuerySchema>): boolean {
  const { brand, size } = getItemAttributes(item);
  const itemText = `${item.title} ${brand?.title ?? ''}`.toLowerCase();
  const queryWords = `${query.text} ${query.brand}`.toLowerCase().split(/\s+/);
  const sizes = size ? [size.title, ...size.title.split(' / ')] : [];
  return (
    queryWords.every((word) => itemText.includes(word)) &&
    (query.size === '' || sizes.some((title) => title.toLowerCase() === query.size.toLowerCase())) &&
    (query.price_to === undefined || item.priceCents <= Math.round(query.price_to * 100))
  );
}

/** Each search moves another old match to the top and inserts a promoted listing, whatever the query. */
function searchItems(shop: Shop, query: z.infer<typeof searchQuerySchema>): Item[] {
  const searchCount = shop.requestLog.filter((line) => line === 'GET /search').length;
  const matches = shop.marketItems.filter((item) => matchesQuery(item, query));
  const resurfacedItem = matches.at(-(searchCount % matches.length));
  const promotedItem = shop.marketItems.at(-(searchCount % shop.marketItems.length));
  return [...new Set([resurfacedItem, promotedItem, ...matches])].filter((item) => item !== undefined);
}

export const itemRouter = Router()
  .get('/users/current/items', (request, response: SessionResponse) => {
    sendPage(response, response.locals.shop.items, (item) => serializeItem(request, item));
  })
  .get('/users/current/items/:id', (request, response: SessionResponse) => {
    response.json(serializeItem(request, requireOwnItem(response.locals.shop, request.params.id)));
  })
  .put('/users/current/items/:id/price', (request, response: SessionResponse) => {
    const item = requireOwnItem(response.locals.shop, request.params.id);
    const { price } = z.object({ price: priceCentsSchema }).parse(request.body);
    if (item.status === 'sold') throw createValidationError([{ field: 'item', message: 'This item is sold.' }]);
    sendChange(response, () => {
      item.priceCents = price;
      return serializeItem(request, item);
    });
  })
  .get('/search', (request, response: SessionResponse) => {
    const items = searchItems(response.locals.shop, searchQuerySchema.parse(request.query));
    sendPage(response, items, (item) => serializeItem(request, item));
  });
