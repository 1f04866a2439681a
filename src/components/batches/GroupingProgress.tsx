import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Batch } from '../../services/api/types';
import { defineStyles } from '../../theme/defineStyles';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { OfflineNotice } from '../OfflineNotice';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { ProgressBar } from '../ProgressBar';
import { ScreenScrollView } from '../ScreenScrollView';

const PREVIEW_COUNT = 3;
const TILT_DEGREES = 9;

/** Shown while the AI analyses and groups the batch's photos. */
export function GroupingProgress({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation('batches');
  const styles = useStyles();
  const { colors } = useTheme();
  const photoIds = batch.thumbnailPhotoIds.slice(0, PREVIEW_COUNT);
  const progress = t('grouping.waiting.progress', { done: batch.analysedPhotoCount, count: batch.photoCount });

  return (
    <ScreenScrollView>
      <OfflineNotice message={t('grouping.waiting.offline')} />
      <Column gap="xxl" style={styles.content}>
        <Row style={styles.centered}>
          {photoIds.map((photoId, index) => {
            const tilt = (index - (photoIds.length - 1) / 2) * TILT_DEGREES;
            const transform = [{ rotate: `${tilt}deg` }, { translateY: Math.abs(tilt) }];
            return (
              <View key={photoId} style={[styles.preview, { transform }]}>
                <PhotoThumbnail photoId={photoId} size={96} aspectRatio={3 / 4} />
              </View>
            );
          })}
        </Row>
        <Column gap="sm">
          <AppText variant="title" align="center" role="heading">
            {t('grouping.waiting.title')}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t('grouping.waiting.message')}
          </AppText>
        </Column>
        <Column gap="md">
          <ProgressBar label={progress} value={batch.analysedPhotoCount} max={batch.photoCount} />
          <Row gap="sm" style={styles.centered}>
            <ActivityIndicator size="small" color={colors.primary} aria-hidden />
            <AppText variant="smallStrong" color="secondaryText">
              {progress}
            </AppText>
          </Row>
        </Column>
      </Column>
    </ScreenScrollView>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingBottom: 2 * spacing.xxl },
  centered: { justifyContent: 'center' },
  preview: {
    marginHorizontal: -spacing.md,
    marginBottom: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    ...shadows.medium,
  },
}));
