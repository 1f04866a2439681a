import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_ITEMS_PER_BATCH } from '../../domain/batchLimits';
import { NEW_GROUP_TARGET } from '../../domain/dragGeometry';
import { canAddPhotos, movePhotos, splitGroup, type Group } from '../../domain/groups';
import { useDropTargets } from '../../hooks/batches/useDropTargets';
import { usePhotoDrag } from '../../hooks/batches/usePhotoDrag';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';
import { Notice } from '../Notice';
import { DragPreview } from './DragPreview';
import { GroupCard } from './GroupCard';
import { NewGroupDropTarget } from './NewGroupDropTarget';

interface Props {
  groups: Group[];
  /** The groups from this index on go to a new batch. */
  groupLimit: number;
  isUncertain: (group: Group) => boolean;
  disabled: boolean;
  onChange: (groups: Group[]) => void;
  /** Called with the id of a pressed photo or group. */
  onSelect: (id: string) => void;
  header: ReactNode;
  bottomBar: ReactNode;
}

/** The groups, with dragging between them. Its parent must fill the window. */
export function GroupList({
  groups,
  groupLimit,
  isUncertain,
  disabled,
  onChange,
  onSelect,
  header,
  bottomBar,
}: Props): ReactElement {
  const { t } = useTranslation(['batches', 'errors']);
  const dropTargets = useDropTargets();

  const drag = usePhotoDrag(dropTargets, (photoId, targetId) => {
    const target = groups.find(({ id }) => id === targetId);
    if (target?.photoIds.includes(photoId)) return;
    if (target && !canAddPhotos(target, 1)) {
      void notificationAsync(NotificationFeedbackType.Error);
      showToast(t('errors:api.itemFull'), 'warning');
      return;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    const photoIds = [photoId];
    onChange(target ? movePhotos(groups, photoIds, target.id) : splitGroup(groups, { id: randomUUID(), photoIds }));
  });

  return (
    <>
      {/* A batch has 60 photos at most, and a recycling list would unmount a dragged one as it scrolls. */}
      <ScrollView
        {...dropTargets.scrollViewProps}
        testID="group-list"
        scrollEnabled={!drag.draggedPhotoId}
        style={disabled && styles.disabled}
        contentContainerStyle={styles.list}
      >
        {header}
        {groups.map((group, index) => (
          <View
            key={group.id}
            ref={(view) => dropTargets.setGroupView(group.id, view)}
            collapsable={false}
            style={styles.row}
          >
            {index === groupLimit && (
              <Notice icon="albums-outline" message={t('grouping.willOverflow', { limit: MAX_ITEMS_PER_BATCH })} />
            )}
            <GroupCard
              group={group}
              name={t('itemName', { number: index + 1 })}
              isUncertain={isUncertain(group)}
              isDropTarget={drag.targetId === group.id}
              draggedPhotoId={drag.draggedPhotoId}
              dragControls={drag.controls}
              onPressPhoto={onSelect}
              onPressOptions={() => onSelect(group.id)}
            />
          </View>
        ))}
      </ScrollView>
      <View>
        {bottomBar}
        {!!drag.draggedPhotoId && <NewGroupDropTarget isActive={drag.targetId === NEW_GROUP_TARGET} />}
      </View>
      {!!drag.draggedPhotoId && <DragPreview photoId={drag.draggedPhotoId} pointer={drag.controls.pointer} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  row: { gap: spacing.md },
  disabled: { pointerEvents: 'none' },
});
