import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '../../domain/groups';
import type { DragControls } from '../../hooks/batches/usePhotoDrag';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { StatusPill } from '../StatusPill';
import { DraggablePhoto } from './DraggablePhoto';

const PHOTO_GAP = 6;

interface Props {
  group: Group;
  name: string;
  isUncertain: boolean;
  isDropTarget: boolean;
  draggedPhotoId: string | null;
  dragControls: DragControls;
  onPressPhoto: (photoId: string) => void;
  onPressOptions: () => void;
}

export function GroupCard({
  group,
  name,
  isUncertain,
  isDropTarget,
  draggedPhotoId,
  dragControls,
  onPressPhoto,
  onPressOptions,
}: Props): ReactElement {
  const { t } = useTranslation('batches');
  const styles = useStyles();

  return (
    <Card
      role="group"
      aria-label={name}
      style={[styles.card, isUncertain && styles.uncertain, isDropTarget && styles.dropTarget]}
    >
      <Row style={styles.header}>
        <Row fill gap="sm">
          <AppText variant="section" role="heading">
            {name}
          </AppText>
          <StatusPill label={t('photoCount', { count: group.photoIds.length })} />
        </Row>
        <IconButton icon="ellipsis-horizontal" label={t('grouping.options', { name })} onPress={onPressOptions} />
      </Row>
      <Row style={styles.photos}>
        {group.photoIds.map((photoId, index) => (
          <View key={photoId} style={styles.photoCell}>
            <DraggablePhoto
              photoId={photoId}
              label={t(index === 0 ? 'grouping.coverLabel' : 'grouping.photoLabel', { number: index + 1, name })}
              isCover={index === 0}
              isDragged={photoId === draggedPhotoId}
              dragControls={dragControls}
              onPress={onPressPhoto}
            />
          </View>
        ))}
      </Row>
      {isUncertain && (
        <Row gap="xs" style={styles.uncertainNote}>
          <Icon name="help-circle-outline" size={16} color="warning" />
          <Column fill>
            <AppText variant="smallStrong" color="warning">
              {t(group.photoIds.length > 1 ? 'grouping.uncertain' : 'grouping.uncertainSingle')}
            </AppText>
          </Column>
        </Row>
      )}
    </Card>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs, borderWidth: 2, borderColor: colors.card },
  uncertain: { borderColor: colors.accent },
  dropTarget: { borderColor: colors.primary, backgroundColor: colors.mutedFill },
  header: { marginRight: -spacing.xs },
  photos: { flexWrap: 'wrap', margin: -PHOTO_GAP / 2 },
  photoCell: { width: '25%', padding: PHOTO_GAP / 2 },
  uncertainNote: { marginTop: spacing.xs },
}));
