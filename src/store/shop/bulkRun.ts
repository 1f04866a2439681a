import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { BulkPreview, PreviewRow } from '../../domain/bulkPrice';
import type { Services } from '../../services/services';
import { getConnectedShop } from '../marketplaceLinkStore';
import { applyBulkEntry } from './applyBulkEntry';
import { filterEntries, getBulkEntries, saveBulkEntries, type BulkEntry } from './bulkRunStore';
import { invalidateListings, invalidatePricingQueries } from './shopQueries';

interface BulkActivity {
  phase: 'idle' | 'running' | 'stopping';
  doneCount: number;
  totalCount: number;
  /** What stopped the run. */
  error: unknown;
}

const NO_ACTIVITY: BulkActivity = { phase: 'idle', doneCount: 0, totalCount: 0, error: null };

export const useBulkActivityStore = create<BulkActivity>(() => NO_ACTIVITY);

function createEntry({ listingId, title, oldPriceCents, newPriceCents }: PreviewRow): BulkEntry {
  return { changeId: randomUUID(), listingId, title, oldPriceCents, newPriceCents, status: 'waiting' };
}

/** Saves `entries` as the shop's run, then applies those in `queue` one at a time. Does nothing during another run. */
async function runQueue(services: Services, shopId: string, entries: BulkEntry[], queue: BulkEntry[]): Promise<void> {
  if (useBulkActivityStore.getState().phase !== 'idle') return;
  useBulkActivityStore.setState({ ...NO_ACTIVITY, phase: 'running', totalCount: queue.length });

  try {
    await saveBulkEntries(shopId, entries);
    for (const [index, queuedEntry] of queue.entries()) {
      if (useBulkActivityStore.getState().phase === 'stopping' || getConnectedShop()?.id !== shopId) break;
      const { status, sellerMessage } = await applyBulkEntry(services, shopId, queuedEntry);
      const updatedEntries = getBulkEntries(shopId)?.map((entry) =>
        entry.changeId === queuedEntry.changeId ? { ...entry, status, sellerMessage } : entry,
      );
      await saveBulkEntries(shopId, updatedEntries);
      useBulkActivityStore.setState({ doneCount: index + 1 });
    }
  } catch (error) {
    useBulkActivityStore.setState({ error });
  }

  useBulkActivityStore.setState({ phase: 'idle' });
  invalidatePricingQueries(services.queryClient, shopId);
  invalidateListings(services.queryClient, shopId);
}

/** Applies today's rows, and keeps the deferred ones. Does nothing while the shop has an open run. */
export async function startBulkRun(services: Services, shopId: string, preview: BulkPreview): Promise<void> {
  if (getBulkEntries(shopId)) return;
  const queue = preview.todayRows.map(createEntry);
  await runQueue(services, shopId, [...queue, ...preview.deferredRows.map(createEntry)], queue);
}

/** Applies up to `maxCount` of the entries that have `status`. */
export async function resumeBulkRun(
  services: Services,
  shopId: string,
  status: 'waiting' | 'failed',
  maxCount: number,
): Promise<void> {
  const entries = getBulkEntries(shopId);
  if (entries) await runQueue(services, shopId, entries, filterEntries(entries, status).slice(0, maxCount));
}

/** The listing that is being changed still finishes. */
export function stopBulkRun(): void {
  if (useBulkActivityStore.getState().phase === 'running') useBulkActivityStore.setState({ phase: 'stopping' });
}

export async function closeBulkRun(shopId: string): Promise<void> {
  useBulkActivityStore.setState({ error: null });
  await saveBulkEntries(shopId, undefined);
}
