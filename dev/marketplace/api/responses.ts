import type { Request, Response } from 'express';
import { z } from 'zod';

import { getItemAttributes } from '../data/catalog';
import { consumeFault } from '../faults';
import { CURRENCY, type Item } from '../model';
import type { Session } from '../sessions';
import { ApiError, createUnavailableError, createValidationError } from './errors';

/** The authentication middleware puts the session in `locals`. */
export type SessionResponse = Response<unknown, Session>;

const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).default(1),
  per_page: z.coerce.number().int().min(1).max(96).default(24),
});

/** The scale varies: "42.5", "399.0", "12.99". */
export function serializePrice(cents: number): object {
  return { amount: (cents / 100).toFixed(cents % 10 === 0 ? 1 : 2), currency_code: CURRENCY };
}

export function serializeItem(request: Request, item: Item): object {
  return {
    id: item.id,
    user_id: item.sellerId,
    status: item.status,
    title: item.title,
    description: item.description,
    price: serializePrice(item.priceCents),
    like_count: item.likeCount,
    photos: item.photos.map(({ id, path }) => ({ id, url: `${request.protocol}://${request.host}${path}` })),
    ...getItemAttributes(item),
    created_at: item.createdAt,
  };
}

export function sendPage<Entry>(
  response: SessionResponse,
  entries: Entry[],
  serialize: (entry: Entry) => object,
): void {
  const { page, per_page: pageSize } = pageQuerySchema.parse(response.req.query);
  if (page > 1 && consumeFault(response.locals.shop.faults, 'pageFailure')) throw createUnavailableError();
  response.json({
    entries: entries.slice((page - 1) * pageSize, page * pageSize).map(serialize),
    total_pages: Math.ceil(entries.length / pageSize),
    total_entries: entries.length,
  });
}

/** Applies a change and responds with its result, unless an injected fault prevents either step. */
export function sendChange(response: SessionResponse, applyChange: () => object): void {
  const { faults, delayedChanges } = response.locals.shop;
  const refusal = consumeFault(faults, 'refusal');
  if (refusal) throw createValidationError([{ field: 'item', message: refusal.message }]);
  if (consumeFault(faults, 'serverError')) throw createUnavailableError();
  if (consumeFault(faults, 'delayedChange')) {
    delayedChanges.push(applyChange);
    throw new ApiError(504, 'gateway_timeout', 'This is taking too long.');
  }

  const result = applyChange();
  if (consumeFault(faults, 'lostResponse')) {
    // The response is cut after its first byte, because browsers silently resend a request that got no byte at all.
    response.type('json').write('{', () => response.destroy());
  } else {
    response.json(result);
  }
}
