import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SendFailure } from '../../hooks/messages/useReplyComposer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { isMarketplaceError } from '../../services/marketplace/errors';
import { Notice } from '../Notice';

export function SendFailureNotice({ error, isUnconfirmed }: SendFailure): ReactElement {
  const { t } = useTranslation('messages');
  const getErrorMessage = useErrorMessage();
  // The thread is hidden until the seller has signed in again, so the expiry is over when this appears.
  const reason = isMarketplaceError(error, 'sessionExpired') ? t('composer.signedInAgain') : getErrorMessage(error);

  if (!isUnconfirmed) return <Notice tone="danger" title={t('composer.notSent')} message={reason} />;
  return (
    <Notice tone="danger" title={t('composer.unconfirmed')} message={t('composer.unconfirmedMessage', { reason })} />
  );
}
