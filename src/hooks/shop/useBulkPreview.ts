import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildBulkPreview, type BulkPreview, type BulkRule } from '../../domain/bulkPrice';
import { parseDecimalAmount } from '../../domain/money';
import { readData } from '../../services/api/client';
import type { Listing } from '../../services/marketplace/types';
import { shopKeys } from '../../store/shop/shopQueries';
import { useServices } from '../useServices';
import { usePriceRules } from './usePriceRules';
import { getRemainingCount, useUsage } from './useUsage';

interface BulkPreviewState {
  /** Undefined until the floors, the recent reductions and today's usage are known. */
  preview: BulkPreview | undefined;
  /** The query that the preview waits for. */
  pendingQuery: UseQueryResult;
}

export function useBulkPreview(shopId: string, listings: Listing[], rule: BulkRule): BulkPreviewState {
  const { api } = useServices();
  const usageQuery = useUsage();
  const rulesQuery = usePriceRules(shopId);
  const reductionsQuery = useQuery({
    queryKey: [...shopKeys.getPriceChangesKey(shopId), 'recentReductions'],
    queryFn: () => readData(api.GET('/shops/{shop_id}/recent-reductions', { params: { path: { shop_id: shopId } } })),
    // A cached copy could miss a reduction, and the preview would not flag it.
    gcTime: 0,
  });
  const usage = usageQuery.data;
  const rules = rulesQuery.data;
  const reductions = reductionsQuery.data;

  const preview = useMemo(() => {
    if (!usage || !rules || !reductions) return undefined;
    return buildBulkPreview(listings, rule, {
      floorCentsByListingId: new Map([...rules].map(([id, { floorPrice }]) => [id, parseDecimalAmount(floorPrice)])),
      recentlyReducedIds: new Set(reductions.listingIds),
      remainingCount: getRemainingCount(usage.bulkPrice),
    });
  }, [listings, rule, usage, rules, reductions]);

  return { preview, pendingQuery: [usageQuery, rulesQuery].find(({ data }) => !data) ?? reductionsQuery };
}
