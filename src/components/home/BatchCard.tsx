import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { filterByStatus, filterUsable } from '../../domain/uploads';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getBatchStage, getResumeRoute, type BatchStage, type RecentBatch } from '../../store/batches/recentBatches';
import type { Tone } from '../../theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { StatusPill } from '../StatusPill';
import { BatchThumbnails } from './BatchThumbnails';

const STAGE_APPEARANCES: Record<BatchStage, { tone: Tone; icon: IconName }> = {
  waitingForConnection: { tone: 'warning', icon: 'cloud-offline-outline' },
  uploading: { tone: 'primary', icon: 'cloud-upload-outline' },
  uploadFailed: { tone: 'danger', icon: 'alert-circle-outline' },
  uploaded: { tone: 'primary', icon: 'cloud-done-outline' },
  grouping: { tone: 'primary', icon: 'hourglass-outline' },
  groupingFailed: { tone: 'danger', icon: 'alert-circle-outline' },
  grouped: { tone: 'primary', icon: 'albums-outline' },
  generating: { tone: 'primary', icon: 'sparkles-outline' },
  itemsFailed: { tone: 'danger', icon: 'alert-circle-outline' },
  itemsReady: { tone: 'primary', icon: 'create-outline' },
  pushing: { tone: 'primary', icon: 'cloud-upload-outline' },
  pushed: { tone: 'success', icon: 'checkmark-circle' },
};

function getTitle(batch: RecentBatch, t: TFunction<['home', 'batches']>): string {
  if (batch.kind === 'local') return t('batches:photoCount', { count: filterUsable(batch.uploads).length });
  const { itemCount, itemCounts, photoCount } = batch.summary;
  const photoText = t('batches:photoCount', { count: photoCount });
  if (itemCount === 0) return photoText;

  const isPartlyPushed = itemCounts.pushed > 0 && itemCounts.pushed < itemCount;
  const detail = isPartlyPushed ? t('batches.pushedCount', { count: itemCounts.pushed }) : photoText;
  return `${t('batches:itemCount', { count: itemCount })} · ${detail}`;
}

interface Props {
  batch: RecentBatch;
  onDelete: (batch: RecentBatch) => void;
}

/** The list builds a new `batch` object whenever any upload progresses. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return shallow(previous.batch, next.batch) && previous.onDelete === next.onDelete;
}

/** A press resumes the batch at its current step. */
export const BatchCard = memo(function BatchCard({ batch, onDelete }: Props): ReactElement {
  const { t } = useTranslation(['home', 'batches']);
  const navigation = useNavigation();
  const date = useFormatters().formatDateTime(batch.createdAt);
  const stage = getBatchStage(batch, useIsOnline());
  const stageLabel = t(`stages.${stage}`);

  return (
    <View>
      <Card onPress={() => navigation.navigate(getResumeRoute(batch), { batchId: batch.id })}>
        <Column gap="xs" style={styles.texts}>
          <AppText variant="section">{getTitle(batch, t)}</AppText>
          <Row style={styles.details}>
            <StatusPill label={stageLabel} {...STAGE_APPEARANCES[stage]} />
            <AppText variant="caption" color="secondaryText">
              {date}
            </AppText>
          </Row>
        </Column>
        <BatchThumbnails batch={batch} />
        {batch.kind === 'local' && stage === 'uploading' && (
          <ProgressBar
            label={stageLabel}
            value={filterByStatus(batch.uploads, 'uploaded').length}
            max={filterUsable(batch.uploads).length}
          />
        )}
      </Card>
      {/* A screen reader cannot reach a button inside another. */}
      <View style={styles.deleteButton}>
        <IconButton
          icon="trash-outline"
          color="secondaryText"
          background="card"
          label={t('deletion.button', { date })}
          onPress={() => onDelete(batch)}
        />
      </View>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  texts: { marginRight: MIN_TOUCH_SIZE - spacing.md },
  details: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  deleteButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
