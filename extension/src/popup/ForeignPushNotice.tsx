import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../src/services/api/types';
import { getDraftsUrl } from '../../../src/services/marketplace/urls';
import { reportPush } from '../api';
import { config } from '../config';
import { ErrorNotice } from './FailureNotice';
import { ITEMS_QUERY_KEY } from './useItems';

/** Without the photo ids of another browser's push, only the seller can tell whether it saved a draft. */
export function ForeignPushNotice({ itemId, push }: { itemId: string; push: Schemas['Push'] }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const report = useMutation({
    mutationFn: (outcome: Schemas['PushOutcome']) => reportPush(itemId, { pushId: push.id, outcome }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ITEMS_QUERY_KEY }),
  });

  if (!push.isLeaseExpired) return <p className="notice">{t('push.elsewhere')}</p>;
  return (
    <>
      <p className="notice warning">
        {t('push.question')}{' '}
        <a href={getDraftsUrl(config.marketplace)} target="_blank" rel="noreferrer">
          {t('push.openDrafts')}
        </a>
      </p>
      <ErrorNotice error={report.error} />
      <div className="actions">
        <button disabled={report.isPending} onClick={() => report.mutate('cancelled')}>
          {t('push.no')}
        </button>
        <button disabled={report.isPending} onClick={() => report.mutate('pushed')}>
          {t('push.yes')}
        </button>
      </div>
    </>
  );
}
