import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { Column } from '../Layout';

/** Covers the bottom bar during a drag, so that it is in reach however long the list is. */
export function NewGroupDropTarget({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation('batches');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.bar, { paddingBottom: insets.bottom }]}>
      <Column fill gap="sm" style={[styles.target, isActive && styles.active]}>
        <IconBadge icon="add" size={40} shape="circle" />
        <AppText variant="bodyStrong" color="primary" align="center">
          {t('grouping.dropForNewItem')}
        </AppText>
      </Column>
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.mutedFill },
}));
