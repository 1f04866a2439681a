import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { PhotoThumbnail } from './PhotoThumbnail';
import { SelectionMark } from './SelectionMark';
import { Sheet, type SheetState } from './Sheet';
import { Touchable } from './Touchable';

/** Beyond this, the grid has five columns instead of four, so that a full batch leaves the buttons in view. */
const MAX_FOUR_COLUMN_OPTION_COUNT = 12;

export interface QuotaOption {
  id: string;
  /** For screen readers. */
  label: string;
  cover: { photoId: string | undefined; isStudioShown?: boolean };
  caption?: ReactNode;
}

interface Props extends SheetState {
  title: string;
  message: string;
  options: QuotaOption[];
  /** How many of `options` the quota covers. */
  limit: number;
  getConfirmLabel: (selectedCount: number) => string;
  onConfirm: (selectedIds: string[]) => void;
  onOpenPlans: () => void;
}

/** Lets the seller choose which items use what is left of the quota. */
export function QuotaChoiceSheet({
  message,
  options,
  limit,
  getConfirmLabel,
  onConfirm,
  onOpenPlans,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation('batches');
  const styles = useStyles();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  // The options and the limit can shrink after a choice.
  const selectedIds = options
    .map(({ id }) => id)
    .filter((id) => chosenIds.includes(id))
    .slice(0, limit);

  function closeAndRun(action: () => void): void {
    sheetProps.onClose();
    action();
  }

  return (
    <Sheet {...sheetProps}>
      <AppText color="secondaryText">{message}</AppText>
      <Row style={styles.grid}>
        {options.map(({ id, label, cover, caption }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={label}
              disabled={!isSelected && selectedIds.length >= limit}
              onPress={() =>
                setChosenIds(isSelected ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id])
              }
              style={[styles.cell, options.length > MAX_FOUR_COLUMN_OPTION_COUNT && styles.narrowCell]}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <PhotoThumbnail {...cover} size="100%">
                  {isSelected && <SelectionMark isSelected />}
                </PhotoThumbnail>
              </View>
              {caption}
            </Touchable>
          );
        })}
      </Row>
      <Column gap="sm">
        <Button
          label={selectedIds.length > 0 ? getConfirmLabel(selectedIds.length) : t('quota.choose', { count: limit })}
          disabled={selectedIds.length === 0}
          onPress={() => closeAndRun(() => onConfirm(selectedIds))}
        />
        <Button variant="outline" label={t('quota.seePlans')} onPress={() => closeAndRun(onOpenPlans)} />
      </Column>
    </Sheet>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  grid: { flexWrap: 'wrap', marginHorizontal: -spacing.xs, marginBottom: spacing.xs },
  cell: { width: '25%', alignItems: 'center', padding: 2 },
  narrowCell: { width: '20%' },
  frame: { alignSelf: 'stretch', padding: 3, borderRadius: radii.sm },
  selectedFrame: { backgroundColor: colors.primary },
}));
