import { formatDecimalAmount } from '../../domain/money';
import { readData } from '../../services/api/client';
import { isMarketplaceError, isWriteUncertain, type MarketplaceErrorKind } from '../../services/marketplace/errors';
import type { Services } from '../../services/services';
import type { BulkEntry } from './bulkRunStore';
import { isPriceApplied, reportPriceChange, writePrice } from './priceChanges';
import type { PriceChange } from './shopQueries';

/** These errors would also hit every following listing. */
const RUN_STOPPING_KINDS: MarketplaceErrorKind[] = ['sessionExpired', 'rateLimited', 'blocked'];

function requestChange({ api }: Services, shopId: string, entry: BulkEntry): Promise<PriceChange> {
  const body = {
    id: entry.changeId,
    listingId: entry.listingId,
    oldPrice: formatDecimalAmount(entry.oldPriceCents),
    newPrice: formatDecimalAmount(entry.newPriceCents),
  };
  return readData(api.POST('/shops/{shop_id}/price-changes', { params: { path: { shop_id: shopId } }, body }));
}

/** Returns the entry's outcome, or rejects when the run must stop. Every step is safe to repeat. */
export async function applyBulkEntry(
  services: Services,
  shopId: string,
  entry: BulkEntry,
): Promise<Pick<BulkEntry, 'status' | 'sellerMessage'>> {
  const change = await requestChange(services, shopId, entry);
  if (change.result === 'ok') return { status: 'applied' };

  try {
    const result = await writePrice(services, change);
    await reportPriceChange(services, shopId, change, isPriceApplied(result));
    return { status: result.outcome === 'alreadyApplied' ? 'applied' : result.outcome };
  } catch (error) {
    if (!isMarketplaceError(error)) throw error;
    const isApplied =
      isWriteUncertain(error) &&
      (await services.marketplace.findListing(entry.listingId))?.priceCents === entry.newPriceCents;
    await reportPriceChange(services, shopId, change, isApplied);

    if (RUN_STOPPING_KINDS.includes(error.kind)) throw error;
    return isApplied ? { status: 'applied' } : { status: 'failed', sellerMessage: error.sellerMessage };
  }
}
