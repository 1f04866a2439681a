import { Router } from 'express';
import multer from 'multer';
import sharp from 'sharp';
import { z } from 'zod';

import { BRANDS, CATALOG, listCategorySizes, SIZES, type Option } from '../data/catalog';
import { consumeFault } from '../faults';
import { createId, listItems, type Item, type Photo, type Shop } from '../model';
import { createValidationError, requireFound } from './errors';
import { priceCentsSchema } from './items';
import { sendChange, sendPage, serializeItem, type SessionResponse } from './responses';

const MAX_PHOTO_BYTES = 9 * 1024 * 1024;

type DraftContent = Omit<Item, 'id' | 'sellerId' | 'sellerLogin' | 'status' | 'likeCount' | 'createdAt'>;

function createOptionIdSchema(options: Option[]): z.ZodType<number | null> {
  const isKnown = (optionId: number): boolean => options.some(({ id }) => id === optionId);
  return z.number().refine(isKnown, 'Choose a value from the list.').nullable();
}

const draftSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(5, 'The title needs at least 5 characters.')
      .max(100, 'The title can have 100 characters at most.')
      .refine((title) => !/(\p{Lu}\s*){7}/u.test(title), 'The title has too many capital letters.')
      .refine((title) => !/[\p{P}\p{S}]{3}/u.test(title), 'The title has too many symbols.'),
    description: z.string().max(2000, 'The description can have 2,000 characters at most.'),
    price: priceCentsSchema,
    photo_ids: z.array(z.number()).min(1, 'Add at least one photo.').max(20, 'Add 20 photos at most.'),
    category_id: createOptionIdSchema(CATALOG.categories),
    brand_id: createOptionIdSchema(BRANDS),
    size_id: createOptionIdSchema(SIZES),
    colour_id: createOptionIdSchema(CATALOG.colours),
    condition_id: createOptionIdSchema(CATALOG.conditions),
  })
  .refine(
    (body) => body.size_id === null || listCategorySizes(body.category_id).some(({ id }) => id === body.size_id),
    {
      path: ['size_id'],
      error: 'This size does not exist in this category.',
    },
  );

function getUploadedPhoto(shop: Shop, id: number): Photo {
  if (!shop.uploadsById.has(id)) throw createValidationError([{ field: 'photo_ids', message: 'A photo is missing.' }]);
  return { id, path: `/photos/${id}` };
}

function parseDraftContent(shop: Shop, requestBody: unknown): DraftContent {
  const body = draftSchema.parse(requestBody);
  const content = {
    title: body.title,
    description: body.description,
    priceCents: body.price,
    photos: body.photo_ids.map((id) => getUploadedPhoto(shop, id)),
    categoryId: body.category_id,
    brandId: body.brand_id,
    sizeId: body.size_id,
    colourId: body.colour_id,
    conditionId: body.condition_id,
  };
  return consumeFault(shop.faults, 'emptyDraft') ? { ...content, priceCents: 0, photos: [] } : content;
}

async function readImageFormat(bytes: Buffer): Promise<string> {
  try {
    return (await sharp(bytes).metadata()).format;
  } catch {
    throw createValidationError([{ field: 'photo', message: 'This file is not a photo.' }]);
  }
}

function requireDraft(shop: Shop, draftId: string): Item {
  return requireFound(listItems(shop, 'draft').find(({ id }) => id === Number(draftId)));
}

export const draftRouter = Router()
  .use('/photos', multer({ limits: { fileSize: MAX_PHOTO_BYTES } }).single('photo'))
  .post('/photos', async (request, response: SessionResponse) => {
    const { shop } = response.locals;
    const bytes = request.file?.buffer ?? Buffer.alloc(0);
    const id = createId();
    shop.uploadsById.set(id, { bytes, format: await readImageFormat(bytes) });
    response.json({ id, url: getUploadedPhoto(shop, id).path });
  })
  .get('/drafts', (request, response: SessionResponse) => {
    sendPage(response, listItems(response.locals.shop, 'draft'), (draft) => serializeItem(request, draft));
  })
  .post('/drafts', (request, response: SessionResponse) => {
    const { shop } = response.locals;
    sendChange(response, () => {
      const id = createId();
      const owner = { sellerId: shop.id, sellerLogin: shop.login };
      const content = parseDraftContent(shop, request.body);
      shop.items.unshift({
        id,
        ...owner,
        ...content,
        status: 'draft',
        likeCount: 0,
        createdAt: new Date().toISOString(),
      });
      return { id };
    });
  })
  .put('/drafts/:id', (request, response: SessionResponse) => {
    const { shop } = response.locals;
    const draft = requireDraft(shop, request.params.id);
    sendChange(response, () => {
      Object.assign(draft, parseDraftContent(shop, request.body));
      return { id: draft.id };
    });
  })
  .post('/drafts/:id/publish', (request, response: SessionResponse) => {
    const { shop } = response.locals;
    shop.publishCallCount += 1;
    const draft = requireDraft(shop, request.params.id);
    draft.status = 'active';
    response.json({ id: draft.id });
  });
