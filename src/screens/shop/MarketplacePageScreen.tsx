import { useEffect, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../components/Layout';
import { LoadingState } from '../../components/LoadingState';
import { MarketplaceWebView } from '../../components/MarketplaceWebView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useConnectedShop } from '../../hooks/useConnectedShop';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { invalidateListings } from '../../store/shop/shopQueries';

/** Shows a draft or a listing on the website. The app and the page can each renew the session, so both get the cookies. */
export function MarketplacePageScreen({ route }: ScreenProps<'MarketplacePage'>): ReactElement {
  const { config, device, queryClient } = useServices();
  const { name, origin } = config.marketplace;
  const insets = useSafeAreaInsets();
  const shopId = useConnectedShop()?.id;
  const [hasCookies, setHasCookies] = useState(false);

  useEffect(() => {
    void device.cookieStore.synchronizeCookies(origin).finally(() => setHasCookies(true));
  }, [device, origin]);

  // The seller can publish, edit or delete listings on the website.
  useEffect(() => () => invalidateListings(queryClient, shopId), [queryClient, shopId]);

  return (
    <Screen>
      <Column fill style={{ paddingBottom: insets.bottom }}>
        <ScreenHeader title={route.params.title} subtitle={name} />
        {hasCookies ? (
          <MarketplaceWebView
            url={route.params.url}
            onNavigate={() => void device.cookieStore.synchronizeCookies(origin)}
          />
        ) : (
          <LoadingState />
        )}
      </Column>
    </Screen>
  );
}
