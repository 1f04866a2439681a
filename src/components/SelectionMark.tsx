import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { Icon } from './Icon';

/** The check circle in the corner of a selectable `Thumbnail`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark" size={15} color="onPrimary" />}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    aspectRatio: 1,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderColor: colors.card, backgroundColor: colors.primary },
}));
