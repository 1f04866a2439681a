import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { Icon } from './Icon';

/** The check circle in the corner of a selectable `Thumbnail`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 24,
    aspectRatio: 1,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onScrim,
    backgroundColor: colors.scrim,
    opacity: 0.75,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.primary, opacity: 1 },
}));
