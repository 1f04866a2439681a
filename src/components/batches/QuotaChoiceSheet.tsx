import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '../../domain/groups';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { SelectionMark } from '../SelectionMark';
import { Sheet, type SheetState } from '../Sheet';
import { Touchable } from '../Touchable';

interface Props extends SheetState {
  groups: Group[];
  /** How many of `groups` the quota covers. */
  limit: number;
  onGenerate: (groupIds: string[]) => void;
  onOpenPlans: () => void;
}

/** Lets the seller choose which groups use what is left of the quota. */
export function QuotaChoiceSheet({ groups, limit, onGenerate, onOpenPlans, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation('batches');
  const styles = useStyles();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const selectedIds = groups.map(({ id }) => id).filter((id) => chosenIds.includes(id));

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('quota.title', { count: limit })}>
      <AppText color="secondaryText">{t('quota.message', { count: limit })}</AppText>
      <Row style={styles.grid}>
        {groups.map(({ id, photoIds }, index) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={t('itemName', { number: index + 1 })}
              disabled={!isSelected && selectedIds.length >= limit}
              onPress={() =>
                setChosenIds(isSelected ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id])
              }
              style={styles.cell}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <PhotoThumbnail photoId={photoIds[0]} size="100%">
                  <SelectionMark isSelected={isSelected} />
                </PhotoThumbnail>
              </View>
            </Touchable>
          );
        })}
      </Row>
      <Column gap="sm">
        <Button
          label={selectedIds.length > 0 ? t('grouping.generate', { count: selectedIds.length }) : t('quota.choose')}
          disabled={selectedIds.length === 0}
          onPress={() => closeAndRun(() => onGenerate(selectedIds))}
        />
        <Button variant="outline" label={t('quota.seePlans')} onPress={() => closeAndRun(onOpenPlans)} />
      </Column>
    </Sheet>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  grid: { flexWrap: 'wrap', marginHorizontal: -spacing.xs, marginBottom: spacing.xs },
  cell: { width: '25%', padding: 2 },
  frame: { padding: 3, borderRadius: radii.sm },
  selectedFrame: { backgroundColor: colors.primary },
}));
