import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type BrowserContext, type Page } from '@playwright/test';

import { getEnvironment, ROOT_DIRECTORY } from '../../dev/stack/stack';
import { readData, type ApiClient } from '../../src/services/api/client';
import type { Schemas } from '../../src/services/api/types';
import { launchOptions } from './browser';
import { expect, test as baseTest } from './fixtures';
import { createReadyItems } from './items';
import { MARKETPLACE_URL, stack } from './stack';

/** Markup, an emoji, right-to-left text, and a word that is wider than the popup. */
export const EDGE_CASE_TEXT = `سترة صوف <img src=x onerror=alert(1)> 🧶 ${'W'.repeat(55)}`;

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
  const [item] = await createReadyItems(api, [fileNames]);
  const params = { path: { id: item.id } };
  // With the studio off, no pending photo can delay a push.
  return readData(api.PATCH('/items/{id}', { params, body: { isStudioEnabled: false, ...edits } }));
}
