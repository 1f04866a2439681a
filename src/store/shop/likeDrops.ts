import { create } from 'zustand';

import { formatDecimalAmount } from '../../domain/money';
import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { isMarketplaceError } from '../../services/marketplace/errors';
import type { Listing } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { getConnectedShop } from '../marketplaceLinkStore';
import { useSessionStore } from '../sessionStore';
import { stopChecksIfBlocked } from './blockStore';
import { isPriceApplied, reportPriceChange, writePrice } from './priceChanges';
import {
  fetchPriceRules,
  getMarketplaceKey,
  invalidatePricingQueries,
  shopKeys,
  type PriceChange,
  type PriceRule,
} from './shopQueries';

interface LikeCheckState {
  isChecking: boolean;
  /** Why the latest check did not finish. */
  error: unknown;
}

export const useLikeCheckStore = create<LikeCheckState>(() => ({ isChecking: false, error: null }));

let runningCheck: Promise<void> | undefined;

function buildLikeCheck(rules: PriceRule[], listings: Listing[]): Schemas['LikeCheckRequest'] {
  const ruleListingIds = new Set(rules.map(({ listingId }) => listingId));
  const unsoldListings = listings.filter(({ id, status }) => ruleListingIds.has(id) && status !== 'sold');
  const unsoldIds = new Set(unsoldListings.map(({ id }) => id));

  return {
    listings: unsoldListings.map(({ id, priceCents, likeCount, status }) => ({
      listingId: id,
      price: formatDecimalAmount(priceCents),
      likeCount,
      isActive: status === 'active',
    })),
    endedListingIds: [...ruleListingIds].filter((id) => !unsoldIds.has(id)),
  };
}

/** After any error but a refusal the change stays pending, and the next check reconciles it with the live price. */
async function applyDrop(services: Services, shopId: string, change: PriceChange): Promise<void> {
  const isApplied = await writePrice(services, change).then(isPriceApplied, (error: unknown) => {
    if (isMarketplaceError(error, 'refused')) return false;
    throw error;
  });
  await reportPriceChange(services, shopId, change, isApplied);
}

async function checkShop(services: Services, shopId: string): Promise<void> {
  const { api, marketplace, queryClient } = services;
  const rules = await fetchPriceRules(api, shopId);
  if (!rules.some(({ enabled }) => enabled)) return;

  const listings = await marketplace.listListings({ includeInactive: true });
  // Another shop's listings would make every rule look ended.
  if (getConnectedShop()?.id !== shopId) return;
  queryClient.setQueryData(getMarketplaceKey(shopId, shopKeys.listings), listings);

  const request = { params: { path: { shop_id: shopId } }, body: buildLikeCheck(rules, listings) };
  const { changes } = await readData(api.POST('/shops/{shop_id}/like-checks', request));
  for (const change of changes) await applyDrop(services, shopId, change);
}

async function checkConnectedShop(services: Services): Promise<void> {
  const shop = getConnectedShop();
  if (!shop || !useSessionStore.getState().session) return;

  useLikeCheckStore.setState({ isChecking: true, error: null });
  try {
    await checkShop(services, shop.id);
  } catch (error) {
    useLikeCheckStore.setState({ error });
    await stopChecksIfBlocked(error);
  }
  useLikeCheckStore.setState({ isChecking: false });
  invalidatePricingQueries(services.queryClient, shop.id);
}

/**
 * Drops the prices of the connected shop's newly liked listings. It never rejects: the screen shows its error.
 * A call during a check joins it, because the system suspends the app when the background task resolves.
 */
export function checkLikeDrops(services: Services): Promise<void> {
  runningCheck ??= checkConnectedShop(services).finally(() => {
    runningCheck = undefined;
  });
  return runningCheck;
}
