import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/stack';

/** Sheets and images animate in JavaScript, which Playwright does not wait for. */
const ANIMATION_DURATION_MS = 900;
const CONNECTION_TOAST_PATTERN = /^(Connected to|Mit) seller\./;

export async function captureScreen(page: Page, name: string) {
  await page.getByText(CONNECTION_TOAST_PATTERN).waitFor({ state: 'detached' });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`) });
}

/** The hardest conditions for a layout. Pass them to `test.use`, and capture with `captureEnlarged`. */
export const SMALL_DARK_GERMAN = {
  viewport: { width: 360, height: 640 },
  colorScheme: 'dark',
  locale: 'de-DE',
} as const;

/** Imitates a system font scale of 130 % for the text that is on screen. Icons and tab labels do not scale on a phone. */
export async function enlargeText(page: Page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const selector = ':is([dir=auto], input, textarea):not([aria-hidden], [role=tab] *, [data-enlarged])';
  await page.locator(selector).evaluateAll((elements: HTMLElement[]) => {
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      Object.assign(element.style, { fontSize: `calc(${fontSize} * 1.3)`, lineHeight: `calc(${lineHeight} * 1.3)` });
      element.dataset.enlarged = 'true';
    }
  });
}

export async function captureEnlarged(page: Page, name: string) {
  await enlargeText(page);
  await captureScreen(page, name);
}

export async function scrollToCard(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading: HTMLElement) => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView();
  });
}
