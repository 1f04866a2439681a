/** Each shop's open bulk run. It holds absolute prices, so resuming it never lowers a price a second time. */
import { z } from 'zod';

import { createAccountStore } from '../accountStore';

const entrySchema = z.object({
  /** The id of the server's PriceChange, in every attempt. */
  changeId: z.string(),
  listingId: z.string(),
  title: z.string(),
  oldPriceCents: z.int(),
  newPriceCents: z.int(),
  /** `priceChanged` and `notActive` are skips: the listing changed after the preview. */
  status: z.enum(['waiting', 'applied', 'failed', 'priceChanged', 'notActive']),
  /** The marketplace's reason for a refusal. */
  sellerMessage: z.string().optional(),
});

export type BulkEntry = z.infer<typeof entrySchema>;
export type BulkEntryStatus = BulkEntry['status'];

interface BulkRunState {
  entriesByShopId: Record<string, BulkEntry[] | undefined>;
}

export const useBulkRunStore = createAccountStore<BulkRunState>({
  name: 'bulk-runs',
  version: 1,
  schema: z.object({ entriesByShopId: z.record(z.string(), z.array(entrySchema)) }),
  initialState: { entriesByShopId: {} },
});

export function getBulkEntries(shopId: string): BulkEntry[] | undefined {
  return useBulkRunStore.getState().entriesByShopId[shopId];
}

export function filterEntries(entries: BulkEntry[] | undefined, ...statuses: BulkEntryStatus[]): BulkEntry[] {
  return entries?.filter(({ status }) => statuses.includes(status)) ?? [];
}

/** Resolves once the entries are on disk. `undefined` closes the run. */
export async function saveBulkEntries(shopId: string, entries: BulkEntry[] | undefined): Promise<void> {
  await useBulkRunStore.setState((state) => ({ entriesByShopId: { ...state.entriesByShopId, [shopId]: entries } }));
}
