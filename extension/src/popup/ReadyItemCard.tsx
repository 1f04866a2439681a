import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../../src/services/api/types';
import { getLoginUrl } from '../../../src/services/marketplace/urls';
import { downloadPhoto } from '../api';
import { config } from '../config';
import type { Failure } from '../failure';
import { PUSH_STEPS, type PushState, type PushStep } from '../storage';
import { FailureNotice } from './FailureNotice';
import { ForeignPushNotice } from './ForeignPushNotice';
import { ItemCard } from './ItemCard';
import { sendCommand } from './sendCommand';
import { isItemComplete, type ItemEntry } from './useItems';

function PushProgress({ step }: { step: PushStep }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="push-progress" role="status">
      <p className="secondary">{t(`push.steps.${step}`)}</p>
      <progress value={PUSH_STEPS.indexOf(step)} max={PUSH_STEPS.length} aria-hidden />
    </div>
  );
}

function PushActions({ item, failure }: { item: Item; failure: Failure | undefined }): ReactElement {
  const { t } = useTranslation(['extension', 'common']);
  const isSignedOut = failure?.source === 'marketplace' && failure.kind === 'sessionExpired';
  return (
    <>
      {failure && <FailureNotice failure={failure} />}
      {!failure && item.errorMessage && (
        <p className="notice danger" dir="auto">
          {item.errorMessage}
        </p>
      )}
      <div className="actions">
        {isSignedOut && (
          <a className="button" href={getLoginUrl(config.marketplace)} target="_blank" rel="noreferrer">
            {t('push.signIn')}
          </a>
        )}
        <button onClick={() => sendCommand({ type: 'pushItem', item })}>
          {failure ? t('common:retry') : t('push.save')}
        </button>
      </div>
    </>
  );
}

interface ReadyItemCardProps extends ItemEntry {
  state: Exclude<PushState, { status: 'saved' }> | undefined;
}

export function ReadyItemCard({ item, foreignPush, state }: ReadyItemCardProps): ReactElement {
  const { t } = useTranslation();
  const [cover] = item.photos;
  const variant = cover?.isStudioShown ? 'studioThumbnail' : 'thumbnail';
  const thumbnail = useQuery({
    queryKey: ['photo', cover?.id, variant],
    queryFn: cover ? () => downloadPhoto(cover.id, variant) : skipToken,
    staleTime: Infinity,
  });

  function renderControls(): ReactElement {
    if (state?.status === 'running') return <PushProgress step={state.step} />;
    if (foreignPush) return <ForeignPushNotice itemId={item.id} push={foreignPush} />;
    if (!isItemComplete(item)) return <p className="notice warning">{t('items.incomplete')}</p>;
    return <PushActions item={item} failure={state?.failure} />;
  }

  return (
    <ItemCard item={item} photoUrl={thumbnail.data}>
      {renderControls()}
    </ItemCard>
  );
}
