import { readFileSync } from 'node:fs';

import { readData } from '../src/services/api/client';
import {
  dragPhoto,
  getGroups,
  getSamplePhotos,
  groupPhotos,
  movePointer,
  pickPhotos,
  startDrag,
} from './support/batchSteps';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { API_URL } from './support/stack';

test('Photos group into items', async ({ app }) => {
  await groupPhotos(app, getSamplePhotos(9));
  await expect(getGroups(app)).toContainText(['3 photos', '3 photos', '3 photos']);

  await dragPhoto(app, getButton(app, 'Item 1, photo 2'), getGroups(app).nth(1));

  await expect(getGroups(app)).toContainText(['2 photos', '4 photos', '3 photos']);
  await expect(app.getByRole('dialog')).toBeHidden();
});

test('The preview uploads a photo whose type the browser does not know', async ({ app }) => {
  const buffer = readFileSync(getSamplePhotos(1)[0]!);
  await getButton(app, 'New batch').click();

  await pickPhotos(app, { name: 'IMG_0001.HEIC', mimeType: 'application/octet-stream', buffer });

  await expect(getVisibleText(app, '1 of 1 photo uploaded')).toBeVisible();
});

test('Photos picked offline upload when the connection returns', { tag: '@fault' }, async ({ app, context }) => {
  await getButton(app, 'New batch').click();
  await context.setOffline(true);
  await pickPhotos(app, getSamplePhotos(2));
  await expect(app.getByRole('img', { name: /Waiting/ })).toHaveCount(2);
  await expect(getButton(app, 'Generate grouping')).toBeDisabled();

  await context.setOffline(false);

  await expect(getVisibleText(app, '2 of 2 photos uploaded')).toBeVisible();
});

test('An upload goes on after the app was closed', { tag: '@fault' }, async ({ app, api }) => {
  // A route that is never answered keeps its requests running.
  await app.route(`${API_URL}/photos/*`, () => undefined);
  await getButton(app, 'New batch').click();
  await pickPhotos(app, getSamplePhotos(4));
  await expect(app.getByRole('img', { name: /Waiting/ })).toHaveCount(1);

  await app.goto('about:blank');
  await app.unrouteAll({ behavior: 'ignoreErrors' });
  await app.goto('/');

  await expect(getButton(app, /4 photos.*Ready to group/)).toBeVisible();
  expect((await readData(api.GET('/batches'))).results).toMatchObject([{ photoCount: 4 }]);
});

test('Group edits survive a restart and shape the generated items', { tag: '@fault' }, async ({ app, api }) => {
  await groupPhotos(app, getSamplePhotos(3));
  await dragPhoto(app, getButton(app, 'Item 1, photo 2'), app.getByText('Drop here to make a new item'));
  await expect(getGroups(app)).toHaveCount(2);

  await app.goto('/');
  await getButton(app, /Ready to generate/).click();
  await app.getByRole('radio', { name: 'Men', exact: true }).click();
  await getButton(app, 'Generate 2 listings').click();

  await expect(async () => {
    const { results } = await readData(api.GET('/items'));
    const items = results.map(({ department, photos }) => `${department ?? 'none'}: ${photos.length}`);
    expect(items.sort()).toEqual(['men: 1', 'men: 2']);
  }).toPass();
});

test.describe(() => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('A photo that is held at the edge scrolls the list', async ({ app }) => {
    await groupPhotos(app, getSamplePhotos(12));
    const lastGroup = getGroups(app).last();
    await expect(lastGroup).not.toBeInViewport();
    const lastGroupPhotos = getButton(lastGroup, /photo/);
    const initialPhotoCount = await lastGroupPhotos.count();
    const list = (await app.getByTestId('group-list').boundingBox())!;

    await startDrag(app, getButton(app, 'Item 1, photo 2'));
    await app.mouse.move(list.width / 2, list.y + list.height - 5, { steps: 5 });
    await expect(lastGroup).toBeInViewport({ ratio: 1 });
    await movePointer(app, lastGroup);
    await app.mouse.up();

    await expect(lastGroupPhotos).toHaveCount(initialPhotoCount + 1);
  });
});
