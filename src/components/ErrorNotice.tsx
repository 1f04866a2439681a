import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { ApiError, isTransientApiError } from '../services/api/errors';
import { Notice } from './Notice';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Explains a failed action, and offers a retry unless the server would refuse it again. */
export function ErrorNotice({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isFinal = error instanceof ApiError && !isTransientApiError(error);
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      actions={isFinal ? [] : [{ label: t('retry'), onPress: onRetry }]}
    />
  );
}
