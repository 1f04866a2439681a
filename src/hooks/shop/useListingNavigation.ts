import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getListingUrl } from '../../services/marketplace/urls';
import { useServices } from '../useServices';

/** Returns a function that opens a listing in the marketplace web view. */
export function useListingNavigation(): (listingId: string, title: string) => void {
  const navigation = useNavigation();
  const { marketplace } = useServices().config;
  return useCallback(
    (listingId, title) => navigation.navigate('MarketplacePage', { url: getListingUrl(marketplace, listingId), title }),
    [navigation, marketplace],
  );
}
