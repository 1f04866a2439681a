import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removePhotos } from '../../domain/groups';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { MenuRow } from '../MenuRow';
import { GroupTargetList, type GroupActionProps } from './GroupTargetList';

/** The content of the sheet that a group's options button opens. */
export function GroupActions(props: GroupActionProps): ReactElement {
  const { t } = useTranslation('batches');
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const { groups, group, onChange } = props;

  if (isChoosingTarget)
    return <GroupTargetList {...props} prompt={t('actions.mergePrompt')} photoIds={group.photoIds} />;
  return (
    <Column gap="sm">
      {groups.length > 1 && (
        <MenuRow icon="git-merge-outline" label={t('actions.merge')} onPress={() => setIsChoosingTarget(true)} />
      )}
      <MenuRow
        icon="trash-outline"
        tone="danger"
        label={t('actions.deleteItem')}
        hasChevron={false}
        onPress={() => onChange(removePhotos(groups, group.photoIds))}
      />
      {group.photoIds.length > 1 && (
        <AppText variant="small" color="secondaryText">
          {t('actions.splitHint')}
        </AppText>
      )}
    </Column>
  );
}
