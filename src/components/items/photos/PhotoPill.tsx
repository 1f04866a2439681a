import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../../theme/defineStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import type { ButtonAction } from '../../Button';
import { Icon, type IconName } from '../../Icon';
import { Touchable } from '../../Touchable';

interface Props extends ButtonAction {
  corner: 'topLeft' | 'topRight' | 'bottomRight';
  /** Replaces the visible label. */
  icon?: IconName;
}

/** A button in a corner of a photo. */
export function PhotoPill({ corner, icon, label, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.target, styles[corner]]}>
      <View style={[styles.pill, icon && styles.iconPill]}>
        {icon ? (
          <Icon name={icon} size={16} color="onScrim" />
        ) : (
          <AppText variant="badge" color="onScrim">
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  target: { position: 'absolute', minHeight: MIN_TOUCH_SIZE, padding: spacing.sm },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomRight: { bottom: 0, right: 0 },
  pill: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radii.full, backgroundColor: colors.scrim },
  iconPill: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
}));
