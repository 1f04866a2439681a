import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../store/toastStore';
import { defineStyles } from '../theme/defineStyles';
import { HEADER_HEIGHT } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { TONE_ICONS } from './Notice';

const TOAST_DURATION_MS = 4000;

/** Shows the message of `showToast` over every screen, below its header. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View entering={FadeInUp} exiting={FadeOut} style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}>
      <Row role={toast.tone === 'danger' ? 'alert' : 'status'} gap="sm" style={styles.toast}>
        <Icon name={TONE_ICONS[toast.tone]} size={18} color="page" />
        <AppText variant="smallStrong" color="page" style={styles.message}>
          {toast.message}
        </AppText>
      </Row>
    </Animated.View>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  host: { position: 'absolute', left: spacing.xxl, right: spacing.xxl, alignItems: 'center', pointerEvents: 'none' },
  // Inverted colours distinguish the toast from the cards and notices beneath it.
  toast: {
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
    ...shadows.large,
  },
  message: { flexShrink: 1 },
}));
