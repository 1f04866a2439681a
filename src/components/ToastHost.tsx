import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../store/toastStore';
import { defineStyles } from '../theme/defineStyles';
import { HEADER_HEIGHT } from '../theme/tokens';
import { Notice } from './Notice';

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
    <Animated.View entering={FadeInUp} exiting={FadeOut} style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}>
      <Notice tone={toast.tone} message={toast.message} />
    </Animated.View>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    marginTop: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.large,
  },
}));
