import { browser } from 'wxt/browser';

import { findStatusErrorKind, MarketplaceError } from '../../../src/services/marketplace/errors';
import { config } from '../config';
import { FormInterruptedError } from '../failure';
import type { FormCommand, FormStatus } from '../messages';
import { LISTING_FORM_PATH } from '../website/listingForm';

const FORM_URL = config.marketplace.origin + LISTING_FORM_PATH;
const POLL_INTERVAL_MS = 100;
const PAGE_TIMEOUT_MS = 60_000;

function assertNoWebsiteError(status: FormStatus | undefined): void {
  if (status?.errorText === undefined) return;
  const summary = `The listing form displays an error after status ${status.responseStatus}`;
  const kind = status.responseStatus === undefined ? undefined : findStatusErrorKind(status.responseStatus);
  if (kind) throw new MarketplaceError(kind, summary);
  throw new MarketplaceError('refused', summary, { fieldMessages: [{ field: 'form', message: status.errorText }] });
}

/** Returns undefined when no content script replies: while a page loads, on another page, or in a closed tab. */
function sendMessage(tabId: number, command: FormCommand): Promise<FormStatus | undefined> {
  return browser.tabs.sendMessage<FormCommand, FormStatus>(tabId, command).catch(() => undefined);
}

/** Polls until the tab has loaded a page that meets `condition`. */
async function waitForPage(
  tabId: number,
  condition: (url: string | undefined, status: FormStatus | undefined) => boolean,
): Promise<void> {
  const deadline = Date.now() + PAGE_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const tab = await browser.tabs.get(tabId).catch((cause: unknown) => {
      throw new FormInterruptedError(`Tab ${tabId} is closed`, { cause });
    });
    if (tab.status === 'complete') {
      const status = await sendMessage(tabId, { type: 'readStatus' });
      assertNoWebsiteError(status);
      if (condition(tab.url, status)) return;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new FormInterruptedError(`Tab ${tabId} did not load the expected page in ${PAGE_TIMEOUT_MS} ms`);
}

/** Rejects with a `MarketplaceError` when the website displays an error. */
export async function sendFormCommand(tabId: number, command: FormCommand): Promise<FormStatus> {
  const status = await sendMessage(tabId, command);
  assertNoWebsiteError(status);
  if (!status || status.exception !== undefined) {
    throw new FormInterruptedError(`${command.type} failed: ${status?.exception ?? 'no reply'}`);
  }
  return status;
}

/** The website leaves the form once it has saved the draft. */
export async function saveForm(tabId: number): Promise<void> {
  await sendFormCommand(tabId, { type: 'clickSaveButton' });
  await waitForPage(tabId, (url) => url !== FORM_URL);
}

/** Opens the listing form in a background tab, which leaves the popup open, and closes it after `operation`. */
export async function runInFormTab<Result>(operation: (tabId: number) => Promise<Result>): Promise<Result> {
  const { id: tabId } = await browser.tabs.create({ url: FORM_URL, active: false });
  if (tabId === undefined) throw new FormInterruptedError('The new tab has no id');

  try {
    await waitForPage(tabId, (_url, status) => status !== undefined);
    return await operation(tabId);
  } finally {
    // The seller may have closed it already, and the push does not depend on it.
    browser.tabs.remove(tabId).catch(() => undefined);
  }
}
