import { Router } from 'express';
import sharp from 'sharp';
import { z } from 'zod';

import { requireFound } from '../api/errors';
import type { ShopStore } from '../shops';
import { BACKDROP_NAMES, COLOUR_CODES, drawGarment, PATTERN_NAMES } from './drawGarment';
import { SHAPE_NAMES } from './shapes';

const CACHE_HEADERS = { 'Cache-Control': 'public, max-age=86400' };

const pictureSchema = z.object({
  shape: z.enum(SHAPE_NAMES),
  colour: z.enum(COLOUR_CODES),
  pattern: z.enum(PATTERN_NAMES),
  backdrop: z.enum(BACKDROP_NAMES),
});

/** Serves generated pictures and uploaded photos without a cookie, as an image CDN does. */
export function createPictureRouter(shops: ShopStore): Router {
  const jpegsBySvg = new Map<string, Promise<Buffer>>();

  return Router()
    .get('/pictures/:shape/:colour/:pattern/:backdrop.jpg', async (request, response) => {
      const svg = drawGarment(pictureSchema.parse(request.params));
      const jpeg = jpegsBySvg.get(svg) ?? sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
      jpegsBySvg.set(svg, jpeg);
      response.set(CACHE_HEADERS).type('jpeg');
      response.send(await jpeg);
    })
    .get('/photos/:id', (request, response) => {
      const upload = requireFound(shops.findInAnyShop((shop) => shop.uploadsById.get(Number(request.params.id))));
      response.set(CACHE_HEADERS).type(upload.format).send(upload.bytes);
    });
}
