import { z } from 'zod';

import { parseDecimalAmount } from '../../domain/money';
import { removeInvalidCharacters } from './text';
import type { Listing, Message, Shop } from './types';

const idSchema = z.number().transform(String);
/** Text that any member can write. */
const textSchema = z.string().transform(removeInvalidCharacters);
const titleSchema = z.object({ title: textSchema }).nullable();
const priceSchema = z
  .object({ amount: z.string().regex(/^\d+(\.\d+)?$/), currency_code: z.string() })
  .transform((price) => ({ priceCents: parseDecimalAmount(price.amount), currency: price.currency_code }));

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).default([]),
});

export const csrfTokenSchema = z.object({ csrf_token: z.string() }).transform((body) => body.csrf_token);

export const createdIdSchema = z.object({ id: idSchema }).transform((body) => body.id);

export const shopSchema = z
  .object({ id: idSchema, login: z.string(), currency_code: z.string() })
  .transform((user): Shop => ({ id: user.id, name: user.login, currency: user.currency_code }));

export const listingSchema = z
  .object({
    id: idSchema,
    user_id: idSchema,
    // An unknown status must neither fail the list nor let a shop tool act on the listing.
    status: z.enum(['active', 'reserved', 'hidden', 'sold', 'draft']).catch('hidden'),
    title: textSchema,
    description: textSchema,
    price: priceSchema,
    like_count: z.number(),
    photos: z.array(z.object({ id: idSchema, url: z.string() })),
    brand: titleSchema,
    size: titleSchema,
    colour: titleSchema,
    condition: titleSchema,
    created_at: z.string(),
  })
  .transform((item): Listing => ({
    id: item.id,
    sellerId: item.user_id,
    status: item.status,
    title: item.title,
    description: item.description,
    ...item.price,
    likeCount: item.like_count,
    photoUrl: item.photos[0]?.url ?? null,
    photoIds: item.photos.map((photo) => photo.id),
    brand: item.brand?.title ?? null,
    size: item.size?.title ?? null,
    colour: item.colour?.title ?? null,
    condition: item.condition?.title ?? null,
    createdAt: item.created_at,
  }));

const messageFields = { id: idSchema, created_at: z.string() };
const senderSchema = z.enum(['buyer', 'seller']);

export const messageSchema = z
  .discriminatedUnion('type', [
    z.object({ ...messageFields, type: z.literal('text'), sender: senderSchema, text: textSchema }),
    z.object({ ...messageFields, type: z.literal('offer'), sender: senderSchema, price: priceSchema }),
    z.object({ ...messageFields, type: z.literal('status'), text: z.string() }),
  ])
  .transform(({ created_at: sentAt, ...message }): Message => {
    if (message.type !== 'offer') return { ...message, sentAt };
    const { price, ...offer } = message;
    return { ...offer, ...price, sentAt };
  });

/** Parses a message of an unknown type to null. */
const optionalMessageSchema = messageSchema.nullable().catch(null);

const conversationFields = {
  id: idSchema,
  /** The signed-in user's role. */
  role: senderSchema,
  other_user: z.object({ login: z.string() }),
  item: listingSchema.nullable(),
};

export const conversationSummarySchema = z.object({
  ...conversationFields,
  unread: z.boolean(),
  updated_at: z.string(),
  last_message: optionalMessageSchema,
});

export const conversationSchema = z.object({ ...conversationFields, messages: z.array(optionalMessageSchema) });

const optionSchema = z.object({ id: z.number(), title: z.string() });
const codedOptionSchema = optionSchema.extend({ code: z.string() });
const sizeGroupSchema = z.object({ id: z.number(), systems: z.array(z.string()), sizes: z.array(optionSchema) });

export const brandsSchema = z.object({ brands: z.array(optionSchema) });

export const catalogSchema = z.object({
  categories: z.array(codedOptionSchema.extend({ department: z.string(), size_group_id: z.number().nullable() })),
  size_groups: z.array(sizeGroupSchema),
  colours: z.array(codedOptionSchema),
  conditions: z.array(codedOptionSchema),
});

export type AttributeOption = z.infer<typeof optionSchema>;
export type SizeGroup = z.infer<typeof sizeGroupSchema>;
