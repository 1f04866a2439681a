import pRetry from 'p-retry';
import { browser } from 'wxt/browser';

import { MarketplaceError } from '../../../src/services/marketplace/errors';
import { config } from '../config';
import { FormInterruptedError } from '../failure';
import type { FormCommand, FormStatus } from '../messages';
import { LISTING_FORM_PATH } from '../website/listingForm';

/** The content script listens only once the page has loaded: tries for 20 s. */
const PAGE_LOAD_RETRY_OPTIONS = { retries: 100, minTimeout: 200, factor: 1 };

export type SendFormCommand = (command: FormCommand) => Promise<FormStatus>;

/** Rejects with a `refused` error when the website displays one. */
async function checkReply(reply: Promise<FormStatus>): Promise<FormStatus> {
  const status = await reply.catch((cause: unknown) => {
    throw new FormInterruptedError('The content script did not reply', { cause });
  });
  if (status.errorText !== undefined) {
    const fieldMessages = [{ field: 'form', message: status.errorText }];
    throw new MarketplaceError('refused', 'The listing form displays an error', { fieldMessages });
  }
  if (status.exception !== undefined) throw new FormInterruptedError(status.exception);
  return status;
}

/** Opens the listing form in a background tab, which leaves the popup open, and closes it after `operation`. */
export async function runInFormTab<Result>(
  operation: (sendCommand: SendFormCommand) => Promise<Result>,
): Promise<Result> {
  const { id: tabId } = await browser.tabs.create({
    url: config.marketplace.origin + LISTING_FORM_PATH,
    active: false,
  });
  if (tabId === undefined) throw new FormInterruptedError('The new tab has no id');
  const sendMessage: SendFormCommand = (command) => browser.tabs.sendMessage(tabId, command);

  try {
    await checkReply(pRetry(() => sendMessage({ type: 'waitForForm' }), PAGE_LOAD_RETRY_OPTIONS));
    return await operation((command) => checkReply(sendMessage(command)));
  } finally {
    // The seller may have closed it already.
    await browser.tabs.remove(tabId).catch(() => undefined);
  }
}
