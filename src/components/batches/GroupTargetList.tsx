import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canAddPhotos, listTargetGroups, movePhotos, type Group } from '../../domain/groups';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { OptionRow } from '../OptionRow';
import { PhotoThumbnail } from '../PhotoThumbnail';

export const OPTION_THUMBNAIL_SIZE = 56;

export interface GroupActionProps {
  groups: Group[];
  /** The group that the seller selected, or whose photo they selected. */
  group: Group;
  onChange: (groups: Group[]) => void;
}

interface Props extends GroupActionProps, PropsWithChildren {
  prompt: string;
  photoIds: string[];
}

/** Lists the other groups that `photoIds` can move to, after the options in `children`. */
export function GroupTargetList({ groups, group, prompt, photoIds, onChange, children }: Props): ReactElement {
  const { t } = useTranslation(['batches', 'errors']);
  return (
    <Column gap="sm">
      <AppText color="secondaryText">{prompt}</AppText>
      {children}
      {listTargetGroups(groups, group).map((target) => {
        const hasCapacity = canAddPhotos(target, photoIds.length);
        return (
          <OptionRow
            key={target.id}
            label={t('itemName', { number: groups.indexOf(target) + 1 })}
            description={hasCapacity ? t('photoCount', { count: target.photoIds.length }) : t('errors:api.itemFull')}
            disabled={!hasCapacity}
            onPress={() => onChange(movePhotos(groups, photoIds, target.id))}
          >
            <PhotoThumbnail photoId={target.photoIds[0]} size={OPTION_THUMBNAIL_SIZE} />
          </OptionRow>
        );
      })}
    </Column>
  );
}
