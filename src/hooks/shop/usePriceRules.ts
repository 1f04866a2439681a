import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPriceRules, shopKeys, type PriceRule } from '../../store/shop/shopQueries';
import { useServices } from '../useServices';

export type RulesByListingId = ReadonlyMap<string, PriceRule>;

function indexRules(rules: PriceRule[]): RulesByListingId {
  return new Map(rules.map((rule) => [rule.listingId, rule]));
}

export function usePriceRules(shopId: string): UseQueryResult<RulesByListingId> {
  const { api } = useServices();
  return useQuery({
    queryKey: shopKeys.getPriceRulesKey(shopId),
    queryFn: () => fetchPriceRules(api, shopId),
    select: indexRules,
  });
}
