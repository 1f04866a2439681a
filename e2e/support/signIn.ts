import { expect, type Page } from '@playwright/test';

import { API_URL } from './stack';

/** Returns the app's path for the newest sign-in link that was sent to `email`. */
export async function getSignInPath(page: Page, email: string) {
  const response = await page.request.get(`${API_URL}/dev/inbox.json`, { params: { to: email } });
  const [message] = (await response.json()) as { link: string }[];
  return `/sign-in?${new URL(message!.link).hash.slice(1)}`;
}

/** Signs in with a magic link. */
export async function signIn(page: Page, email: string) {
  await page.request.post(`${API_URL}/auth/magic`, { data: { email }, failOnStatusCode: true });
  await page.goto(await getSignInPath(page, email));
}

/** Signs in on Marketplace Connect, and waits until it closes. */
export async function connectMarketplace(page: Page, login: string) {
  const loginField = page.frameLocator('iframe').locator('input[name=login]');
  await loginField.fill(login);
  await loginField.press('Enter');
  await expect(page.locator('iframe')).toHaveCount(0);
}
