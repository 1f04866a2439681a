import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import { MarketplaceError } from '../../services/marketplace/errors';
import { getPriceRulesQuery, shopKeys, updateCachedListing, type PriceRule } from '../../store/shop/shopQueries';
import { useServices } from '../useServices';

export type RulesByListingId = ReadonlyMap<string, PriceRule>;
export type RuleEdit = Pick<PriceRule, 'listingId' | 'enabled' | 'dropPercent' | 'floorPrice'>;

function indexRules(rules: PriceRule[]): RulesByListingId {
  return new Map(rules.map((rule) => [rule.listingId, rule]));
}

export function usePriceRules(shopId: string): UseQueryResult<RulesByListingId> {
  const { api } = useServices();
  return useQuery({ ...getPriceRulesQuery(api, shopId), select: indexRules });
}

export function usePriceRuleSave(shopId: string): UseMutationResult<PriceRule, Error, RuleEdit> {
  const { api, marketplace, queryClient } = useServices();

  /** A cached count could miss a like from before the switch was turned on, and that like would drop the price. */
  async function fetchLikeCount(listingId: string): Promise<number> {
    const listing = await marketplace.findListing(listingId);
    if (!listing) throw new MarketplaceError('notFound', `Listing ${listingId} is deleted`);
    updateCachedListing(queryClient, shopId, listingId, listing);
    return listing.likeCount;
  }

  return useMutation({
    scope: { id: 'priceRules' },
    async mutationFn({ listingId, enabled, dropPercent, floorPrice }) {
      // Switching off must not depend on the marketplace.
      const body = { enabled, dropPercent, floorPrice, likeCount: enabled ? await fetchLikeCount(listingId) : 0 };
      const params = { path: { shop_id: shopId, listing_id: listingId } };
      return readData(api.PUT('/shops/{shop_id}/price-rules/{listing_id}', { params, body }));
    },
    async onSuccess(savedRule) {
      const queryKey = shopKeys.getPriceRulesKey(shopId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<PriceRule[]>(queryKey, (rules = []) => [
        savedRule,
        ...rules.filter(({ listingId }) => listingId !== savedRule.listingId),
      ]);
    },
  });
}
