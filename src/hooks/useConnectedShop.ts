import type { Shop } from '../services/marketplace/types';
import { selectConnectedShop, useMarketplaceLinkStore } from '../store/marketplaceLinkStore';

/** Returns null when no shop is linked or its session has expired. */
export function useConnectedShop(): Shop | null {
  return useMarketplaceLinkStore(selectConnectedShop);
}
