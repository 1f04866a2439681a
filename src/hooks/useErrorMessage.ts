import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/api/errors';
import { MarketplaceError } from '../services/marketplace/errors';
import { showToast } from '../store/toastStore';
import { useServices } from './useServices';

/** Returns a function that puts any error in the seller's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  const marketplace = useServices().config.marketplace.name;

  return (error) => {
    // A newer server can send a code that this build has no text for.
    if (error instanceof ApiError) return t([`api.${error.code}`, 'unknown']);
    if (error instanceof MarketplaceError) {
      return error.sellerMessage ?? t(`marketplace.${error.kind}`, { marketplace, currency: error.shopCurrency });
    }
    return t('unknown');
  };
}

export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error), 'danger');
}
