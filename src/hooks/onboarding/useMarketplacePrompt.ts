import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { useSessionStore } from '../../store/sessionStore';

/** Opens Marketplace Connect over the current screen after a sign-in, and when the marketplace session expires. */
export function useMarketplacePrompt(): void {
  const navigation = useNavigation();
  const isExpired = useMarketplaceLinkStore((link) => link.status === 'expired');

  useEffect(() => {
    const isUnlinked = useMarketplaceLinkStore.getState().status === 'none';
    if (isUnlinked && useSessionStore.getState().isFreshSignIn) navigation.navigate('MarketplaceConnect');
  }, [navigation]);

  useEffect(() => {
    if (isExpired) navigation.navigate('MarketplaceConnect');
  }, [isExpired, navigation]);
}
