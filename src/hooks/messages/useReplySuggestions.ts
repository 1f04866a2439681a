import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../services/marketplace/types';
import { fetchReplySuggestions, type ReplySuggestion } from '../../store/messages/replySuggestions';
import { getMarketplaceKey } from '../../store/shop/shopQueries';
import { useServices } from '../useServices';

export function useReplySuggestions(shopId: string, thread: Thread): UseQueryResult<ReplySuggestion[]> {
  const services = useServices();
  const { language } = useTranslation().i18n;
  const lastMessageId = thread.messages.at(-1)?.id;

  return useQuery({
    queryKey: getMarketplaceKey(shopId, ['replySuggestions', thread.id, lastMessageId, thread.listing, language]),
    queryFn: () => fetchReplySuggestions(services, shopId, thread, language),
    // A cached counter-offer could be below a floor price that the seller has raised since.
    gcTime: 0,
  });
}
