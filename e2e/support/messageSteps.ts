import type { Page } from '@playwright/test';

import { openTab } from './locators';
import { API_URL } from './stack';

export async function openThread(page: Page, buyerName: string) {
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: buyerName }).click();
}

/** Makes every saved search due, and runs the background task if it is registered. */
export async function runSearchCheck(page: Page, apiToken: string) {
  await page.request.post(`${API_URL}/dev/saved-searches/age`, {
    data: { minutes: 31 },
    headers: { Authorization: `Token ${apiToken}` },
    failOnStatusCode: true,
  });
  await page.evaluate(() => window.dispatchEvent(new Event('backgroundtask')));
}
