import pLimit from 'p-limit';
import { browser } from 'wxt/browser';

import { isItemPushError } from '../../../src/services/marketplace/pushErrors';
import { convertToFailure } from '../failure';
import type { PushCommand } from '../messages';
import { setPushState } from '../pushStates';
import type { PushState, PushStep } from '../storage';
import { pushItem, reconcilePush } from './push';

/** The browser stops a service worker that makes no extension API call for 30 s. */
const KEEP_ALIVE_INTERVAL_MS = 20_000;

const runInSequence = pLimit(1);
const queuedItemIds = new Set<string>();
let runningItemId: string | undefined;

/** Drops the commands that have not started. The running one still finishes. */
export async function clearQueue(): Promise<void> {
  const itemIds = [...queuedItemIds];
  queuedItemIds.clear();
  await Promise.all(itemIds.map((itemId) => setPushState(itemId, undefined)));
}

/** Returns the item's final state. */
async function runCommand({ type, item }: PushCommand): Promise<PushState | undefined> {
  const setStep = (step: PushStep): Promise<void> => setPushState(item.id, { status: 'running', step });
  const keepAliveTimer = setInterval(() => void browser.runtime.getPlatformInfo(), KEEP_ALIVE_INTERVAL_MS);
  runningItemId = item.id;
  try {
    await setStep('checking');
    const savedDraft = await (type === 'pushItem' ? pushItem(item.id, setStep) : reconcilePush(item));
    return savedDraft && { status: 'saved', ...savedDraft };
  } catch (error) {
    console.warn(`${type} failed for item ${item.id}`, error);
    if (!isItemPushError(error)) await clearQueue();
    return { status: 'failed', failure: convertToFailure(error) };
  } finally {
    clearInterval(keepAliveTimer);
    runningItemId = undefined;
  }
}

/** Runs commands one at a time, independently of the popup, and ignores a second command for the same item. */
export async function enqueuePushCommand(command: PushCommand): Promise<void> {
  const itemId = command.item.id;
  if (queuedItemIds.has(itemId) || itemId === runningItemId) return;
  queuedItemIds.add(itemId);
  await setPushState(itemId, { status: 'running', step: 'queued' });
  await runInSequence(async () => {
    const isStillQueued = queuedItemIds.delete(itemId);
    if (isStillQueued) await setPushState(itemId, await runCommand(command));
  });
}
