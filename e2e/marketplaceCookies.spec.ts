import type { Request } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openTab } from './support/locators';
import { API_URL } from './support/stack';

// The API shares the fake marketplace's host name, and cookies ignore ports, so any credentialed request would leak.
test("No marketplace cookie reaches Hemlist's server", async ({ app, context }) => {
  const secrets = (await context.cookies(API_URL)).filter(({ httpOnly }) => httpOnly).map(({ value }) => value);
  const apiRequests: Request[] = [];
  app.on('response', (response) => {
    if (response.url().startsWith(API_URL)) apiRequests.push(response.request());
  });

  await Promise.all([app.waitForResponse(`${API_URL}/events`), app.reload()]);
  await Promise.all([app.waitForResponse(`${API_URL}/pairing/extensions*`), openTab(app, 'Settings')]);

  expect(secrets).toHaveLength(2);
  for (const request of apiRequests) {
    const requestText = JSON.stringify([request.url(), await request.allHeaders(), request.postData()]);
    expect(requestText).not.toMatch(new RegExp(secrets.join('|')));
  }
});
