import type { ReactElement } from 'react';

import { defineStyles } from '../theme/defineStyles';
import { getTint } from '../theme/theme';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface Props extends ButtonAction {
  /** What a press does. A removable tag is tinted, and the one that adds is a dashed outline. */
  action: 'add' | 'remove';
  accessibilityLabel?: string;
}

export function Tag({ label, action, accessibilityLabel, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <Row gap="xs" style={[styles.tag, styles[action]]}>
        {action === 'add' && <Icon name="add" size={15} />}
        <AppText variant="smallStrong" color="primary" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {action === 'remove' && <Icon name="close" size={15} />}
      </Row>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  tag: { minHeight: 35, paddingHorizontal: spacing.md, borderRadius: radii.lg },
  add: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.primary },
  remove: { backgroundColor: getTint(colors.primary) },
  label: { flexShrink: 1 },
}));
