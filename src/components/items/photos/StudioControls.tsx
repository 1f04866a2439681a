import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Item, Photo, Schemas } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { buildPhotoStudioEdits } from '../../../store/items/itemEdits';
import { isStudioUnrendered } from '../../../store/items/itemState';
import { MenuRow } from '../../MenuRow';
import { Notice } from '../../Notice';
import { Toggle } from '../../Toggle';

/** The seller expects a studio version of these photos, so their notice shows whichever photo is selected. */
const UNEXPECTED_SKIP_REASONS: Schemas['StudioSkipReason'][] = ['colourGuard', 'shapeGuard', 'failure'];

interface Props {
  item: Item;
  /** The selected photo. */
  photo: Photo;
}

function PhotoStudioStatus({ item, photo }: Props): ReactElement | null {
  const { t } = useTranslation('editor');
  const isOnline = useIsOnline();
  const reason = photo.studioSkipReason;

  if (isStudioUnrendered(photo)) {
    return <Notice icon="hourglass-outline" message={t(isOnline ? 'studio.pending' : 'studio.pendingOffline')} />;
  }
  if (reason)
    return UNEXPECTED_SKIP_REASONS.includes(reason) ? null : <Notice message={t(`studio.skipped.${reason}`)} />;
  return (
    <MenuRow icon="image-outline" label={t('studio.photoSwitch')}>
      <Toggle
        label={t('studio.photoSwitch')}
        value={photo.isStudioEnabled}
        onChange={(isEnabled) => editItem(item.id, buildPhotoStudioEdits(item, photo.id, isEnabled))}
      />
    </MenuRow>
  );
}

function SkippedPhotosNotice({
  item,
  reason,
}: {
  item: Item;
  reason: Schemas['StudioSkipReason'];
}): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const numbers = item.photos.flatMap((photo, index) => (photo.studioSkipReason === reason ? [index + 1] : []));
  if (numbers.length === 0) return null;

  // The server renders failed photos again whenever it receives the switch as on.
  const retryAction = { label: t('common:retry'), onPress: () => editItem(item.id, { isStudioEnabled: true }) };
  return (
    <Notice
      tone="warning"
      icon={reason === 'failure' ? 'warning-outline' : 'shield-checkmark-outline'}
      title={t(`studio.skipped.${reason}`)}
      message={t('studio.originalKept', { count: numbers.length, numbers: numbers.join(', ') })}
      actions={reason === 'failure' ? [retryAction] : []}
    />
  );
}

export function StudioControls({ item, photo }: Props): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      <MenuRow icon="sparkles-outline" label={t('studio.title')} description={t('studio.description')}>
        <Toggle
          label={t('studio.title')}
          value={item.isStudioEnabled}
          onChange={(isStudioEnabled) => editItem(item.id, { isStudioEnabled })}
        />
      </MenuRow>
      {item.isStudioEnabled && (
        <>
          <PhotoStudioStatus item={item} photo={photo} />
          {UNEXPECTED_SKIP_REASONS.map((reason) => (
            <SkippedPhotosNotice key={reason} item={item} reason={reason} />
          ))}
        </>
      )}
    </>
  );
}
