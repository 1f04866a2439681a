import { useTranslation } from 'react-i18next';

import { isApiError } from '../../services/api/errors';
import { isMarketplaceError } from '../../services/marketplace/errors';
import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import type { Tone } from '../../theme/theme';
import { useErrorMessage } from '../useErrorMessage';
import { useServices } from '../useServices';
import type { ItemView } from './useItem';

interface ItemMessage {
  tone: Tone;
  title?: string;
  message: string;
}

/** Returns what keeps the item from becoming a draft, in the seller's words. */
export function useItemMessage({ item, state, pushActivity }: ItemView): ItemMessage | undefined {
  const { t } = useTranslation('items');
  const getErrorMessage = useErrorMessage();
  const marketplace = useServices().config.marketplace.name;
  const currency = useMarketplaceLinkStore((link) => link.shop?.currency);

  const error = pushActivity?.error;
  // These two open Plans and Marketplace Connect, and no longer apply when the seller returns from there.
  const hasOwnScreen = isApiError(error, 'quotaExceeded') || isMarketplaceError(error, 'sessionExpired');
  const errorMessage = error === undefined || hasOwnScreen ? undefined : getErrorMessage(error);

  switch (state) {
    case 'failed':
      return { tone: 'danger', message: t(`messages.generation.${item.generationError ?? 'failure'}`) };
    case 'pushFailed':
      return {
        tone: 'danger',
        title: t('messages.pushFailed', { marketplace }),
        message: errorMessage ?? item.errorMessage ?? '',
      };
    case 'ready':
      return errorMessage === undefined ? undefined : { tone: 'danger', message: errorMessage };
    case 'pushInterrupted':
      return {
        tone: 'warning',
        title: t('messages.pushInterrupted'),
        message: errorMessage ?? t('messages.safeRetry'),
      };
    case 'noGarment':
      return { tone: 'warning', title: t('messages.noGarment'), message: t('messages.noGarmentHint') };
    case 'refusedEdits':
    case 'missingTitle':
    case 'invalidTitle':
    case 'otherCurrency':
    case 'missingPrice':
    case 'pushUnconfirmed':
      return { tone: 'warning', message: t(`messages.${state}`, { marketplace, currency }) };
    case 'preparingPhotos':
    case 'pushingElsewhere':
      return { tone: 'primary', message: t(`messages.${state}`) };
    default:
      return undefined;
  }
}
