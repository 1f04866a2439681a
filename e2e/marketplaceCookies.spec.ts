import type { Request } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openTab } from './support/locators';
import { API_URL, MARKETPLACE_URL } from './support/stack';

test("No marketplace cookie reaches Hemlist's server", async ({ app, context }) => {
  const secrets = (await context.cookies(MARKETPLACE_URL)).filter(({ httpOnly }) => httpOnly).map(({ value }) => value);
  const apiRequests: Request[] = [];
  app.on('response', (response) => {
    if (response.url().startsWith(API_URL)) apiRequests.push(response.request());
  });

  await Promise.all([app.waitForResponse(`${API_URL}/events`), app.reload()]);
  await Promise.all([app.waitForResponse(`${API_URL}/pairing/extensions*`), openTab(app, 'Settings')]);

  expect(secrets).toHaveLength(2);
  for (const request of apiRequests) {
    const headers = await request.allHeaders();
    // The API shares the fake's host, so a credentialed request would carry its `access_expires_at` cookie.
    expect(headers.cookie).toBeUndefined();
    expect(JSON.stringify([request.url(), headers, request.postData()])).not.toMatch(new RegExp(secrets.join('|')));
  }
});
