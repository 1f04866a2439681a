import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DraftStatus } from '../../services/marketplace/types';
import { getDraftsUrl, getDraftUrl, getListingUrl } from '../../services/marketplace/urls';
import { MARKETPLACE_QUERY_SCOPE } from '../../services/queryCache';
import { useConnectedShop } from '../useConnectedShop';
import { useServices } from '../useServices';

/** Returns undefined while the status is unknown, as it is without a connected shop or a `draftId`. */
export function useDraftStatus(draftId: string | null): DraftStatus | undefined {
  const { marketplace } = useServices();
  const shop = useConnectedShop();
  return useQuery({
    queryKey: [MARKETPLACE_QUERY_SCOPE, 'draftStatus', draftId],
    queryFn: shop && draftId !== null ? () => marketplace.getDraftStatus(draftId) : skipToken,
    // The seller can publish or delete the draft on its page, so the status is checked on each return to the screen.
    subscribed: useIsFocused(),
    staleTime: 0,
  }).data;
}

/** Returns a function that opens a draft on the marketplace's website, or the list of drafts when `draftId` is null. */
export function useDraftPage(): (draftId: string | null, status?: DraftStatus) => void {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const { marketplace } = useServices().config;

  return (draftId, status) => {
    const getUrl = status === 'published' ? getListingUrl : getDraftUrl;
    const url = draftId === null ? getDraftsUrl(marketplace) : getUrl(marketplace, draftId);
    navigation.navigate('MarketplacePage', { url, title: t('marketplacePageTitle') });
  };
}
