import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '../../domain/groups';
import { PhotoViewer } from '../PhotoViewer';
import { Sheet } from '../Sheet';
import { GroupActions } from './GroupActions';
import { PhotoActions } from './PhotoActions';

interface Props {
  groups: Group[];
  /** The id of a group or of a photo. */
  selectedId: string;
  onChange: (groups: Group[]) => void;
}

/** Opens when it mounts. Give it a new key for each selection. */
export function GroupActionSheet({ groups: currentGroups, selectedId, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('batches');
  // The sheet keeps its content while it closes, although the chosen action has changed the groups.
  const [groups] = useState(currentGroups);
  const [isOpen, setIsOpen] = useState(true);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const group = groups.find(({ id, photoIds }) => id === selectedId || photoIds.includes(selectedId));
  if (!group) return null;

  function applyChange(newGroups: Group[]): void {
    if (isOpen) onChange(newGroups);
    setIsOpen(false);
  }

  function openViewer(photoIndex: number): void {
    setIsOpen(false);
    setViewerIndex(photoIndex);
  }

  const isGroupSelected = group.id === selectedId;
  const name = t('itemName', { number: groups.indexOf(group) + 1 });
  const photoNumber = group.photoIds.indexOf(selectedId) + 1;
  const actionProps = { groups, group, onChange: applyChange };

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={isGroupSelected ? name : t('grouping.photoLabel', { number: photoNumber, name })}
      >
        {isGroupSelected ? (
          <GroupActions {...actionProps} />
        ) : (
          <PhotoActions {...actionProps} photoId={selectedId} onView={openViewer} />
        )}
      </Sheet>
      <PhotoViewer photos={group.photoIds.map((id) => ({ id }))} index={viewerIndex} onIndexChange={setViewerIndex} />
    </>
  );
}
