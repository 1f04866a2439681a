import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';

import type { Upload, UploadStatus } from '../../domain/uploads';
import { defineStyles } from '../../theme/defineStyles';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { UploadThumbnail } from './UploadThumbnail';

const BADGE_SIZE = 24;
const BADGE_INSET = 6;

/** A status without an icon shows a spinner. */
const STATUS_ICONS: Partial<Record<UploadStatus, IconName>> = {
  preparing: 'hourglass-outline',
  queued: 'time-outline',
  failed: 'cloud-offline-outline',
  refused: 'alert-circle-outline',
};

interface Props {
  upload: Upload;
  size: DimensionValue;
  /** The photo's position, from 1, for screen readers. */
  number: number;
  onRemove: (uploadId: string) => void;
}

/** A picked photo with the state of its upload and a remove button. */
export const UploadTile = memo(function UploadTile({ upload, size, number, onRemove }: Props): ReactElement {
  const { t } = useTranslation('batches');
  const styles = useStyles();
  const { colors } = useTheme();
  const { status } = upload.state;
  const statusLabel = t(`uploads.statuses.${status}`);
  const icon = STATUS_ICONS[status];
  const hasProblem = status === 'failed' || status === 'refused';

  return (
    <View style={{ width: size }}>
      <View accessible role="img" aria-label={t('uploads.photoLabel', { number, status: statusLabel })}>
        <UploadThumbnail upload={upload} size="100%">
          {status === 'uploaded' ? (
            <View style={[styles.badge, styles.uploadedBadge]}>
              <Icon name="checkmark" size={16} color="onPrimary" />
            </View>
          ) : (
            <>
              <View style={[StyleSheet.absoluteFill, styles.dimming]} />
              <View style={[styles.statusBar, hasProblem && styles.problemBar]}>
                {icon ? (
                  <Icon name={icon} size={14} color={hasProblem ? 'onPrimary' : 'onScrim'} />
                ) : (
                  <ActivityIndicator size="small" color={colors.onScrim} style={styles.spinner} aria-hidden />
                )}
                <AppText
                  variant="badge"
                  color={hasProblem ? 'onPrimary' : 'onScrim'}
                  numberOfLines={1}
                  style={styles.statusText}
                >
                  {statusLabel}
                </AppText>
              </View>
            </>
          )}
        </UploadThumbnail>
      </View>
      <Touchable
        aria-label={t('uploads.remove', { number })}
        onPress={() => onRemove(upload.id)}
        style={styles.removeButton}
      >
        <View style={styles.badge}>
          <Icon name="close" size={16} color="onScrim" />
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  uploadedBadge: { position: 'absolute', left: BADGE_INSET, bottom: BADGE_INSET, backgroundColor: colors.success },
  dimming: { backgroundColor: colors.page, opacity: 0.35 },
  statusBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: BADGE_INSET,
    backgroundColor: colors.scrim,
  },
  problemBar: { backgroundColor: colors.danger },
  spinner: { width: 14, height: 14, transform: [{ scale: 0.7 }] },
  statusText: { flexShrink: 1 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: BADGE_INSET,
  },
}));
