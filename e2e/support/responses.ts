import type { Page } from '@playwright/test';

import { API_URL } from './stack';

/** Alters the API's responses for `path`, to hold a state that is brief or rare. */
export async function overrideResponses<Body>(page: Page, path: string, getChanges: (body: Body) => Partial<Body>) {
  await page.route(`${API_URL}${path}`, async (route) => {
    const response = await route.fetch();
    const body = (await response.json()) as Body;
    await route.fulfill({ response, json: { ...body, ...getChanges(body) } });
  });
}
