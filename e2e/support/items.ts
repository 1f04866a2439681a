import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY, SAMPLE_PHOTO_DIRECTORY } from '../../dev/stack/stack';
import { readData, type ApiClient } from '../../src/services/api/client';
import type { Item, Photo } from '../../src/services/api/types';
import { overrideResponses } from './responses';

const ANALYSIS_TIMEOUT_MS = 120_000;

export const JUMPER_PHOTOS = ['01-jumper-front.jpg', '02-jumper-back.jpg', '03-jumper-label.jpg'];
export const JEANS_PHOTOS = ['04-jeans-front.jpg', '05-jeans-back.jpg', '06-jeans-label.jpg'];
export const T_SHIRT_PHOTOS = ['07-t-shirt-front.jpg', '08-t-shirt-back.jpg', '09-t-shirt-label.jpg'];
export const DRESS_PHOTOS = ['10-dress-front.jpg', '11-dress-back.jpg', '12-dress-label.jpg'];
export const BLANK_PHOTOS = [path.join(ROOT_DIRECTORY, 'e2e/support/blank.png')];

async function uploadPhoto(api: ApiClient, batchId: string, order: number, fileName: string) {
  const body = { file: new Blob([readFileSync(path.resolve(SAMPLE_PHOTO_DIRECTORY, fileName))]), batchId, order };
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, value instanceof Blob ? value : String(value));
  const params = { path: { id: crypto.randomUUID() } };
  return (await readData(api.PUT('/photos/{id}', { params, body, bodySerializer: () => form }))).id;
}

/** Generates one batch through the API, with an item for each list of sample photos. */
export async function createReadyItems(api: ApiClient, garments: string[][]) {
  const batchId = crypto.randomUUID();
  const params = { path: { id: batchId } };
  const fetchBatch = () => readData(api.GET('/batches/{id}', { params }));
  await readData(api.POST('/batches', { body: { id: batchId } }));

  const groups = [];
  let order = 0;
  for (const fileNames of garments) {
    const photoIds = [];
    for (const fileName of fileNames) photoIds.push(await uploadPhoto(api, batchId, order++, fileName));
    groups.push({ id: crypto.randomUUID(), photoIds });
  }

  await readData(api.POST('/batches/{id}/group', { params }));
  await expect.poll(fetchBatch, { timeout: ANALYSIS_TIMEOUT_MS }).toMatchObject({ status: 'grouped' });
  await readData(api.PUT('/batches/{id}/groups', { params, body: { groups } }));
  const itemIds = groups.map(({ id }) => id);
  await readData(api.POST('/batches/{id}/generate', { params, body: { itemIds, department: 'women' } }));
  await expect
    .poll(fetchBatch, { timeout: ANALYSIS_TIMEOUT_MS })
    .toMatchObject({ itemCounts: { ready: garments.length } });
  return (await fetchBatch()).items as [Item, ...Item[]];
}

export function fetchItem(api: ApiClient, { id }: Item) {
  return readData(api.GET('/items/{id}', { params: { path: { id } } }));
}

/** Opens the editor from Batch Review or the Items tab. */
export async function openItem(page: Page, title: string | RegExp) {
  await page.getByRole('button', { name: title }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Shows the open editor a state that the sample photos do not cause. */
export async function overrideItem(page: Page, api: ApiClient, item: Item, changes: Partial<Item>) {
  await overrideResponses(page, `/items/${item.id}`, () => ({ ...changes, updatedAt: '2100-01-01T00:00:00Z' }));
  // An empty edit sends the event that makes the app refetch.
  await readData(api.PATCH('/items/{id}', { params: { path: { id: item.id } }, body: {} }));
}

export function markStudioSkip(photo: Photo, studioSkipReason: Photo['studioSkipReason']): Photo {
  return { ...photo, studioStatus: 'skipped', studioSkipReason, isStudioShown: false };
}
