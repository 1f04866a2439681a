import { expect, type Page } from '@playwright/test';

import { readData, type ApiClient } from '../../src/services/api/client';
import { getButton } from './locators';
import type { MarketplaceControls } from './marketplaceControls';

export async function selectFirstListings(page: Page, count: number) {
  for (let index = 0; index < count; index++) await page.getByRole('checkbox').nth(index).click();
}

/** Opens Bulk Price from Home, and previews the default rule of −10 % for the first `count` listings. */
export async function previewFirstListings(page: Page, count: number) {
  await getButton(page, 'Bulk price').click();
  await selectFirstListings(page, count);
  await getButton(page, 'Preview').click();
}

export async function applyPreview(page: Page) {
  await getButton(page, 'Apply').click();
  await getButton(page, 'Change prices').click();
}

export async function switchOnLikeDrop(page: Page, listingIndex: number, floorPrice: string) {
  await page.getByRole('switch').nth(listingIndex).click();
  await page.getByLabel('Floor price').fill(floorPrice);
  await getButton(page, 'Switch on').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function checkLikes(page: Page) {
  const response = page.waitForResponse(/\/like-checks$/);
  await getButton(page, 'Check now').click();
  await response;
  await expect(getButton(page, 'Check now')).toBeEnabled();
}

export async function listPriceChanges(api: ApiClient, marketplace: MarketplaceControls) {
  const path = { shop_id: (await marketplace.getState()).shopId };
  return (await readData(api.GET('/shops/{shop_id}/price-changes', { params: { path } }))).results;
}

export async function getFirstPrices(marketplace: MarketplaceControls, count: number) {
  return (await marketplace.getState()).listings.slice(0, count).map(({ priceCents }) => priceCents);
}
