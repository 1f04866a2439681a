import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removePhotos, setCover, splitGroup } from '../../domain/groups';
import { IconBadge } from '../IconBadge';
import { Column } from '../Layout';
import { MenuRow } from '../MenuRow';
import { OptionRow } from '../OptionRow';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { GroupTargetList, OPTION_THUMBNAIL_SIZE, type GroupActionProps } from './GroupTargetList';

interface Props extends GroupActionProps {
  photoId: string;
  onView: (photoIndex: number) => void;
}

/** The content of the sheet that a press on a photo opens. */
export function PhotoActions({ photoId, onView, ...actionProps }: Props): ReactElement {
  const { t } = useTranslation('batches');
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const { groups, group, onChange } = actionProps;
  const photoIndex = group.photoIds.indexOf(photoId);
  const trailingPhotoIds = group.photoIds.slice(photoIndex);

  function createGroup(photoIds: string[]): void {
    onChange(splitGroup(groups, { id: randomUUID(), photoIds }));
  }

  if (isChoosingTarget) {
    return (
      <GroupTargetList {...actionProps} prompt={t('actions.movePrompt')} photoIds={[photoId]}>
        {group.photoIds.length > 1 && (
          <OptionRow label={t('actions.newItem')} onPress={() => createGroup([photoId])}>
            <IconBadge icon="add" size={OPTION_THUMBNAIL_SIZE} />
          </OptionRow>
        )}
      </GroupTargetList>
    );
  }

  return (
    <Column gap="sm">
      <OptionRow
        label={t('actions.view')}
        description={t('actions.viewDescription')}
        onPress={() => onView(photoIndex)}
      >
        <PhotoThumbnail photoId={photoId} size={72} aspectRatio={3 / 4} />
      </OptionRow>
      {photoIndex > 0 && (
        <MenuRow
          icon="star-outline"
          label={t('actions.setCover')}
          hasChevron={false}
          onPress={() => onChange(setCover(groups, photoId))}
        />
      )}
      {(groups.length > 1 || group.photoIds.length > 1) && (
        <MenuRow icon="swap-vertical-outline" label={t('actions.move')} onPress={() => setIsChoosingTarget(true)} />
      )}
      {photoIndex > 0 && (
        <MenuRow
          icon="cut-outline"
          label={t('actions.split')}
          description={t('actions.splitDescription', { count: trailingPhotoIds.length })}
          hasChevron={false}
          onPress={() => createGroup(trailingPhotoIds)}
        />
      )}
      <MenuRow
        icon="trash-outline"
        tone="danger"
        label={t('actions.deletePhoto')}
        hasChevron={false}
        onPress={() => onChange(removePhotos(groups, [photoId]))}
      />
    </Column>
  );
}
