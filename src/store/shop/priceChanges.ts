import { parseDecimalAmount } from '../../domain/money';
import { readData } from '../../services/api/client';
import type { SetPriceResult } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { updateCachedListing, type PriceChange } from './shopQueries';

/** Safe to repeat: the client writes the new price only while the listing still has the old one. */
export function writePrice({ marketplace }: Services, change: PriceChange): Promise<SetPriceResult> {
  return marketplace.setPrice({
    listingId: change.listingId,
    expectedPriceCents: parseDecimalAmount(change.oldPrice),
    newPriceCents: parseDecimalAmount(change.newPrice),
  });
}

export function isPriceApplied({ outcome }: SetPriceResult): boolean {
  return outcome === 'applied' || outcome === 'alreadyApplied';
}

export async function reportPriceChange(
  { api, queryClient }: Services,
  shopId: string,
  { id, listingId, newPrice }: PriceChange,
  isApplied: boolean,
): Promise<void> {
  if (isApplied) updateCachedListing(queryClient, shopId, listingId, { priceCents: parseDecimalAmount(newPrice) });
  await readData(api.POST('/price-changes/{id}/result', { params: { path: { id } }, body: { isApplied } }));
}
