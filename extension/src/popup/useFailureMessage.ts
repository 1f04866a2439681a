import { useTranslation } from 'react-i18next';

import type { Failure } from '../failure';

/** Returns a function that puts a failure in the seller's words. */
export function useFailureMessage(): (failure: Failure) => string {
  const { t } = useTranslation(['extension', 'errors']);

  return (failure) => {
    switch (failure.source) {
      case 'api':
        if (failure.code === 'quotaExceeded') return t('failures.quotaExceeded');
        return t([`errors:api.${failure.code}`, 'errors:unknown']);
      case 'marketplace':
        if (failure.kind === 'sessionExpired') return t('failures.signedOut');
        return failure.sellerMessage ?? t([`errors:marketplace.${failure.kind}`, 'errors:unknown']);
      case 'form':
        return t('failures.interrupted');
      case 'unknown':
        return t('errors:unknown');
    }
  };
}
