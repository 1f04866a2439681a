import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToFailure, type Failure } from '../failure';

export function FailureNotice({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation(['extension', 'errors']);

  function getMessage(): string {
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
  }

  return (
    <p role="alert" className="notice danger" dir="auto">
      {getMessage()}
    </p>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <FailureNotice failure={convertToFailure(error)} />;
}
