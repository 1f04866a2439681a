import { browser } from 'wxt/browser';

import { createWriteQueue } from '../../../src/services/marketplace/writeQueue';
import { convertToFailure } from '../failure';
import type { PushCommand } from '../messages';
import { setPushState } from '../pushStates';
import type { PushStep } from '../storage';
import { pushItem, reconcilePush } from './push';

/** The browser stops a service worker that makes no extension API call for 30 s. */
const KEEP_ALIVE_INTERVAL_MS = 20_000;

const enqueue = createWriteQueue();
const activeItemIds = new Set<string>();

/** Runs commands one at a time, independently of the popup, and ignores a second command for the same item. */
export async function enqueuePushCommand({ type, item }: PushCommand): Promise<void> {
  if (activeItemIds.has(item.id)) return;
  activeItemIds.add(item.id);
  const keepAliveTimer = setInterval(() => void browser.runtime.getPlatformInfo(), KEEP_ALIVE_INTERVAL_MS);
  const setStep = (step: PushStep): Promise<void> => setPushState(item.id, { status: 'running', step });

  try {
    await setStep('queued');
    const savedDraft = await enqueue(async () => {
      await setStep('checking');
      return type === 'pushItem' ? pushItem(item.id, setStep) : reconcilePush(item);
    });
    await setPushState(item.id, savedDraft && { status: 'saved', ...savedDraft });
  } catch (error) {
    console.warn(`${type} failed for item ${item.id}`, error);
    await setPushState(item.id, { status: 'failed', failure: convertToFailure(error) });
  } finally {
    clearInterval(keepAliveTimer);
    activeItemIds.delete(item.id);
  }
}
