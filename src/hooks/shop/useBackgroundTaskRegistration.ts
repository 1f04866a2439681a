import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPriceRulesQuery } from '../../store/shop/shopQueries';
import { useSavedSearches } from '../alerts/useSavedSearches';
import { useConnectedShop } from '../useConnectedShop';
import { useServices } from '../useServices';

/** Lets the system wake the app only while a like drop or a search alert is switched on for a connected shop. */
export function useBackgroundTaskRegistration(): void {
  const { api, device } = useServices();
  const shop = useConnectedShop();
  const searches = useSavedSearches().data;
  const rules = useQuery({ ...getPriceRulesQuery(api, shop?.id ?? ''), enabled: shop !== null }).data;

  const isNeeded = shop !== null && [...(searches ?? []), ...(rules ?? [])].some(({ enabled }) => enabled);
  // A launch without a connection must not cancel the registration.
  const isUnknown = shop !== null && !(searches && rules);

  useEffect(() => {
    if (isNeeded) void device.backgroundTask.registerTask();
    else if (!isUnknown) void device.backgroundTask.unregisterTask();
  }, [device, isNeeded, isUnknown]);
}
