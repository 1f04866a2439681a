import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type BrowserContext, type Page } from '@playwright/test';

import { getEnvironment, ROOT_DIRECTORY, SAMPLE_PHOTO_DIRECTORY } from '../../dev/stack/stack';
import { readData, type ApiClient } from '../../src/services/api/client';
import type { Schemas } from '../../src/services/api/types';
import { launchOptions } from './browser';
import { expect, test as baseTest } from './fixtures';
import { MARKETPLACE_URL, stack } from './stack';

/** `computer` is the seller's desktop browser, with the built extension installed. */
export const test = baseTest.extend<{ computer: BrowserContext }, { extensionDirectory: string }>({
  extensionDirectory: [
    async ({}, use) => {
      const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hemlist-extension-'));
      const env = { ...getEnvironment(stack), EXTENSION_OUTPUT_DIRECTORY: outputDirectory };
      execSync('npm run --workspace extension build', { cwd: ROOT_DIRECTORY, env, stdio: 'pipe' });
      await use(path.join(outputDirectory, 'chrome-mv3'));
      rmSync(outputDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  computer: async ({ extensionDirectory, locale, colorScheme, deviceScaleFactor }, use) => {
    const extensionArguments = ['--disable-extensions-except', '--load-extension'].map(
      (name) => `${name}=${extensionDirectory}`,
    );
    const computer = await chromium.launchPersistentContext('', {
      ...launchOptions,
      args: [...launchOptions.args, ...extensionArguments],
      // The size of the popup.
      viewport: { width: 380, height: 600 },
      locale,
      colorScheme,
      deviceScaleFactor,
    });
    await use(computer);
    await computer.close();
  },
});

/** Playwright cannot attach to the toolbar's popup, so its page opens in a tab. */
export async function openPopup(computer: BrowserContext) {
  const serviceWorker = computer.serviceWorkers()[0] ?? (await computer.waitForEvent('serviceworker'));
  const popup = await computer.newPage();
  await popup.goto(new URL('popup.html', serviceWorker.url()).href);
  return popup;
}

export async function enterPairingCode(popup: Page, code: string) {
  await popup.getByRole('textbox').fill(code);
  await popup.getByRole('textbox').press('Enter');
}

export async function openPairedPopup(computer: BrowserContext, api: ApiClient) {
  const popup = await openPopup(computer);
  await enterPairingCode(popup, (await readData(api.POST('/pairing/code'))).code);
  await expect(popup.getByRole('textbox')).toBeHidden();
  return popup;
}

export async function signInToWebsite(computer: BrowserContext, login: string) {
  const website = await computer.newPage();
  await website.goto(MARKETPLACE_URL);
  await website.getByLabel('Username').fill(login);
  await website.getByRole('button', { name: 'Continue with a social account' }).click();
  await expect(website.getByRole('heading', { name: login })).toBeVisible();
  await website.close();
}

/** Generates one item from sample photos through the API, and then applies `edits`. */
export async function createReadyItem(
  api: ApiClient,
  edits: Schemas['PatchedItemEditRequest'] = {},
  fileNames = ['01-jumper-front.jpg'],
) {
  const batchId = crypto.randomUUID();
  const itemId = crypto.randomUUID();
  const batchParams = { path: { id: batchId } };
  const itemParams = { path: { id: itemId } };
  await readData(api.POST('/batches', { body: { id: batchId } }));

  const photoIds = [];
  for (const [order, fileName] of fileNames.entries()) {
    const body = { file: new Blob([readFileSync(path.join(SAMPLE_PHOTO_DIRECTORY, fileName))]), batchId, order };
    const form = new FormData();
    for (const [name, value] of Object.entries(body)) form.append(name, value instanceof Blob ? value : String(value));
    const params = { path: { id: crypto.randomUUID() } };
    photoIds.push((await readData(api.PUT('/photos/{id}', { params, body, bodySerializer: () => form }))).id);
  }

  await readData(api.POST('/batches/{id}/group', { params: batchParams }));
  await expect
    .poll(() => readData(api.GET('/batches/{id}', { params: batchParams })))
    .toMatchObject({ status: 'grouped' });
  await readData(
    api.PUT('/batches/{id}/groups', { params: batchParams, body: { groups: [{ id: itemId, photoIds }] } }),
  );
  await readData(
    api.POST('/batches/{id}/generate', { params: batchParams, body: { itemIds: [itemId], department: 'women' } }),
  );
  await expect.poll(() => readData(api.GET('/items/{id}', { params: itemParams }))).toMatchObject({ status: 'ready' });

  // With the studio off, no pending photo can delay a push.
  return readData(api.PATCH('/items/{id}', { params: itemParams, body: { isStudioEnabled: false, ...edits } }));
}
