import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type ColorRole } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii } from '../theme/tokens';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends ButtonAction {
  icon: IconName;
  color?: ColorRole;
  background?: ColorRole;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  color = 'text',
  background = 'page',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.target}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 36, height: 36, borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
