import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import { SAMPLE_PHOTO_DIRECTORY } from '../../dev/stack/stack';
import { getButton } from './locators';

type Files = Parameters<FileChooser['setFiles']>[0];

/** Each garment has three photos: a jumper, jeans, a T-shirt and a dress. */
export function getSamplePhotos(count: number) {
  const fileNames = readdirSync(SAMPLE_PHOTO_DIRECTORY).sort().slice(0, count);
  return fileNames.map((fileName) => path.join(SAMPLE_PHOTO_DIRECTORY, fileName));
}

/** Presses the button that opens the photo library, and picks `files`. */
export async function pickPhotos(page: Page, files: Files, buttonName = 'Choose from library') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await fileChooser.setFiles(files);
}

export function getGroups(page: Page) {
  return page.getByRole('group', { name: /^Item \d+$/ });
}

/** Goes from Home to Grouping, and waits for the groups. */
export async function groupPhotos(page: Page, files: Files) {
  await getButton(page, 'New batch').click();
  await pickPhotos(page, files);
  await getButton(page, 'Generate grouping').click();
  await expect(getGroups(page).first()).toBeVisible({ timeout: 120_000 });
}

/** Goes from Home to Batch Review. The items may still be generating. */
export async function generateListings(page: Page, files: Files) {
  await groupPhotos(page, files);
  await page.getByRole('radio', { name: 'Women' }).click();
  await getButton(page, /^Generate \d+ listings?$/).click();
  await expect(page.getByRole('heading', { name: 'Check the groups' })).toBeHidden();
}

export async function movePointer(page: Page, target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
}

/** Holds `photo` until it lifts. `page.mouse.up()` drops it. */
export async function startDrag(page: Page, photo: Locator) {
  await photo.hover();
  await page.mouse.down();
  await expect(page.getByTestId('drag-preview')).toBeVisible();
}

export async function dragPhoto(page: Page, photo: Locator, target: Locator) {
  await startDrag(page, photo);
  await movePointer(page, target);
  await page.mouse.up();
}
