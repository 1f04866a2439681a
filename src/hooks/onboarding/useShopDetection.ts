import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import { queryKeys } from '../../services/api/queryKeys';
import type { Shop } from '../../services/marketplace/types';
import { MARKETPLACE_QUERY_SCOPE } from '../../services/queryCache';
import { connectShop } from '../../store/marketplaceLinkStore';
import { useServices } from '../useServices';

/** Checks whether the web view holds a marketplace session. If so, links its shop and adopts the shop's currency. */
export function useShopDetection(): UseMutationResult<Shop | null, Error, void> {
  const { api, marketplace, queryClient } = useServices();

  return useMutation({
    scope: { id: 'shopDetection' },
    async mutationFn() {
      const shop = await marketplace.detectSignIn();
      if (!shop) return null;

      const account = await readData(api.PATCH('/account', { body: { currency: shop.currency } }));
      queryClient.setQueryData(queryKeys.account, account);
      connectShop(shop);
      void queryClient.invalidateQueries({ queryKey: [MARKETPLACE_QUERY_SCOPE] });
      return shop;
    },
  });
}
