import type { Page } from '@playwright/test';

import type { Batch } from '../src/services/api/types';
import { getGroups, getSamplePhotos, groupPhotos, movePointer, pickPhotos, startDrag } from './support/batchSteps';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { overrideResponses } from './support/responses';
import { captureEnlarged, captureScreen, SMALL_DARK_GERMAN } from './support/screenshots';
import { signIn } from './support/signIn';
import { API_URL } from './support/stack';

async function reopenBatch(page: Page) {
  await page.goto('/');
  await getButton(page, /Ready to generate/).click();
}

test('From Home to Generate', async ({ app }) => {
  await expect(getVisibleText(app, 'How it works')).toBeVisible();
  await expect(app.getByRole('status')).toBeHidden();
  await captureScreen(app, 'batches/home-first-run');

  await getButton(app, 'New batch').click();
  await captureScreen(app, 'batches/picker-empty');
  await pickPhotos(app, getSamplePhotos(12));
  await expect(getVisibleText(app, '12 of 12 photos uploaded')).toBeVisible();
  await captureScreen(app, 'batches/picker-uploaded');

  await getButton(app, 'Generate grouping').click();
  await expect(getGroups(app).first()).toBeVisible({ timeout: 120_000 });
  await app.getByRole('radio', { name: 'Women' }).click();
  await captureScreen(app, 'batches/grouping');

  await startDrag(app, getButton(app, 'Item 1, photo 2'));
  await movePointer(app, getGroups(app).nth(1));
  await captureScreen(app, 'batches/grouping-drag');
  await app.mouse.up();
  await getButton(app, 'Undo').click();

  await getButton(app, 'Item 1, photo 2').click();
  await captureScreen(app, 'batches/grouping-photo-actions');
  await getButton(app, /View full screen/).click();
  await captureScreen(app, 'batches/grouping-viewer');
  await app.keyboard.press('Escape');

  await getButton(app, 'Options for Item 1').click();
  await captureScreen(app, 'batches/grouping-item-actions');
  await getButton(app, 'Merge with another item').click();
  await captureScreen(app, 'batches/grouping-merge');
  await getButton(app, 'Close').click();

  await getButton(app, /^Generate \d+ listings$/).click();
  await expect(app.getByRole('heading', { name: 'Check the groups' })).toBeHidden();
  await getButton(app, 'Back').click();
  await getButton(app, 'New batch').click();
  await pickPhotos(app, getSamplePhotos(12).slice(6));
  await getButton(app, 'Back').click();
  await expect(getVisibleText(app, 'Ready to group')).toBeVisible();
  await expect(getVisibleText(app, 'Ready to review')).toBeVisible({ timeout: 120_000 });
  await captureScreen(app, 'batches/home');

  await getButton(app, /^Delete the batch/)
    .first()
    .click();
  await captureScreen(app, 'batches/home-deletion');
});

test('Home before its batches load', async ({ page, seller }) => {
  // A route that is never answered keeps its requests running.
  await page.route(`${API_URL}/batches`, () => undefined);
  await signIn(page, seller.email);
  await getButton(page, 'Later').click();
  await captureScreen(page, 'batches/home-loading');

  await page.route(`${API_URL}/batches`, (route) => route.abort());
  await page.goto('/');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'batches/home-error');
});

test('Upload problems', async ({ app, context }) => {
  await getButton(app, 'New batch').click();
  await pickPhotos(app, getSamplePhotos(3));
  await pickPhotos(app, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }, 'Add photos');
  await expect(getVisibleText(app, "1 photo can't be used")).toBeVisible();
  await expect(getVisibleText(app, '3 of 3 photos uploaded')).toBeVisible();

  await app.route(`${API_URL}/photos/*`, (route) => route.abort());
  await pickPhotos(app, getSamplePhotos(8).slice(3), 'Add photos');
  await expect(app.getByRole('img', { name: /Waiting/ })).toHaveCount(2);
  await captureScreen(app, 'batches/picker-uploading');
  await expect(getButton(app, 'Continue without these')).toBeVisible();
  await captureScreen(app, 'batches/picker-failed');

  await getButton(app, 'Retry').click();
  await context.setOffline(true);
  await expect(app.getByRole('img', { name: /Uploading/ })).toHaveCount(0);
  await captureScreen(app, 'batches/picker-offline');
  await getButton(app, 'Back').click();
  await captureScreen(app, 'batches/home-offline');

  await context.setOffline(false);
  await app.evaluate(() => localStorage.setItem('deniedPhotoSources', 'library camera'));
  await getButton(app, 'New batch').click();
  await captureScreen(app, 'batches/picker-denied');
});

test('Grouping states', async ({ app, context }) => {
  await groupPhotos(app, getSamplePhotos(9));

  await overrideResponses(app, '/quota', () => ({ plan: 'starter', limit: 30, remaining: 2, remainingGenerations: 2 }));
  await overrideResponses<Batch>(app, '/batches/*', ({ items }) => ({
    items: items.map((item, index) => ({ ...item, isGroupUncertain: index === 1 })),
  }));
  await context.setOffline(true);
  await captureScreen(app, 'batches/grouping-offline');
  await context.setOffline(false);
  await expect(getVisibleText(app, 'Not sure about this group')).toBeVisible();
  await captureScreen(app, 'batches/grouping-uncertain');

  await getButton(app, /^Generate \d+ listings$/).click();
  await app.getByRole('checkbox', { name: 'Item 1' }).click();
  await captureScreen(app, 'batches/grouping-quota');

  await overrideResponses<Batch>(app, '/batches/*', ({ id }) => ({ overflowBatchIds: [id] }));
  await reopenBatch(app);
  await expect(getVisibleText(app, /the rest are waiting/)).toBeVisible();
  await captureScreen(app, 'batches/grouping-overflow');

  await overrideResponses<Batch>(app, '/batches/*', () => ({ items: [] }));
  await reopenBatch(app);
  await expect(getVisibleText(app, 'Nothing left to group')).toBeVisible();
  await captureScreen(app, 'batches/grouping-empty');

  await overrideResponses<Batch>(app, '/batches/*', () => ({ status: 'grouping', analysedPhotoCount: 6 }));
  await reopenBatch(app);
  await expect(getVisibleText(app, 'Sorting your photos')).toBeVisible();
  await captureScreen(app, 'batches/grouping-waiting');

  await overrideResponses<Batch>(app, '/batches/*', () => ({ status: 'failed', itemCount: 0 }));
  await reopenBatch(app);
  await expect(getButton(app, 'Retry')).toBeVisible();
  await captureScreen(app, 'batches/grouping-failed');
});

test.describe(() => {
  test.use(SMALL_DARK_GERMAN);

  test('A batch on a small phone', async ({ app }) => {
    await expect(app.getByRole('status')).toBeHidden();
    await captureEnlarged(app, 'batches/home-small');
    await getButton(app, 'Neuer Stapel').click();
    await captureEnlarged(app, 'batches/picker-empty-small');

    await pickPhotos(app, getSamplePhotos(6), 'Aus der Galerie wählen');
    await expect(getVisibleText(app, '6 von 6 Fotos hochgeladen')).toBeVisible();
    await captureEnlarged(app, 'batches/picker-small');

    await getButton(app, 'Fotos gruppieren').click();
    await expect(getButton(app, 'Artikel 1, Foto 2')).toBeVisible({ timeout: 120_000 });
    await captureEnlarged(app, 'batches/grouping-small');

    await getButton(app, 'Artikel 1, Foto 2').click();
    await captureEnlarged(app, 'batches/grouping-photo-actions-small');
  });
});
