import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByStatus, type Upload } from '../../domain/uploads';
import type { ButtonAction } from '../Button';
import { Notice } from '../Notice';

interface Props {
  uploads: Upload[];
  /** Adds a Retry button to the notice about failed uploads. */
  onRetry?: () => void;
}

/** Explains the photos that were refused, and those that failed after the last retry. */
export function UploadProblems({ uploads, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['batches', 'common', 'errors']);
  const failedCount = filterByStatus(uploads, 'failed').length;
  const refusalCodes = uploads.flatMap(({ state }) => (state.status === 'refused' ? [state.code] : []));
  const actions: ButtonAction[] = onRetry ? [{ label: t('common:retry'), onPress: onRetry }] : [];

  return (
    <>
      {refusalCodes.length > 0 && (
        <Notice
          tone="warning"
          title={t('uploads.refused', { count: refusalCodes.length })}
          message={[...new Set(refusalCodes)].map((code) => t(`errors:api.${code}`)).join(' ')}
        />
      )}
      {failedCount > 0 && (
        <Notice
          tone="danger"
          title={t('uploads.failed', { count: failedCount })}
          message={t('uploads.failedHint')}
          actions={actions}
        />
      )}
    </>
  );
}
