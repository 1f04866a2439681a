import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Photo } from '../../../services/api/types';
import { defineStyles } from '../../../theme/defineStyles';
import { Icon } from '../../Icon';
import { Column } from '../../Layout';
import { PhotoThumbnail } from '../../PhotoThumbnail';
import { Touchable } from '../../Touchable';

const RAIL_WIDTH = 64;

interface Props {
  photos: Photo[];
  selectedPhotoId: string;
  onSelect: (photoId: string) => void;
  /** Adds a tile below the photos. */
  onAdd?: () => void;
}

/** A column of thumbnails that takes the height of its row, and scrolls beyond it. */
export function PhotoRail({ photos, selectedPhotoId, onSelect, onAdd }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      <Column gap="xs" style={StyleSheet.absoluteFill}>
        <ScrollView nestedScrollEnabled showsVerticalScrollIndicator={false} style={styles.scrollView}>
          <View role="radiogroup" aria-label={t('photos.title')}>
            {photos.map(({ id, isStudioShown }, index) => (
              <Touchable
                key={id}
                role="radio"
                aria-label={t('photos.number', { number: index + 1 })}
                aria-checked={id === selectedPhotoId}
                onPress={() => onSelect(id)}
                style={[styles.tile, id === selectedPhotoId && styles.selectedTile]}
              >
                <PhotoThumbnail photoId={id} isStudioShown={isStudioShown} size="100%" />
              </Touchable>
            ))}
          </View>
        </ScrollView>
        {onAdd && (
          <Touchable aria-label={t('photos.add')} onPress={() => onAdd()} style={styles.addTile}>
            <Icon name="add" size={24} />
          </Touchable>
        )}
      </Column>
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  rail: { width: RAIL_WIDTH, alignSelf: 'stretch' },
  scrollView: { flexGrow: 0 },
  tile: { padding: 2, borderWidth: 2, borderColor: colors.card, borderRadius: radii.button },
  selectedTile: { borderColor: colors.primary },
  addTile: {
    height: RAIL_WIDTH - 2 * spacing.xs,
    marginHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.thumbnail,
  },
}));
