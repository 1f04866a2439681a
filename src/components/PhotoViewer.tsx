import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../theme/defineStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ZoomablePhoto } from './ZoomablePhoto';

const BUTTON_COLORS = { color: 'onScrim', background: 'viewer' } as const;

interface Props {
  photos: { id: string; isStudioShown?: boolean }[];
  /** The shown photo. Null closes the viewer. */
  index: number | null;
  onIndexChange: (index: number | null) => void;
}

/** Shows uploaded photos full screen, one at a time. */
export function PhotoViewer({ photos, index, onIndexChange }: Props): ReactElement | null {
  const { t } = useTranslation(['batches', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const photo = index === null ? undefined : photos[index];
  if (index === null || !photo) return null;

  const position = t('viewer.position', { number: index + 1, total: photos.length });
  const closeViewer = (): void => onIndexChange(null);
  const moveIndex = (step: number): void => {
    if (photos[index + step]) onIndexChange(index + step);
  };

  return (
    <Modal onRequestClose={closeViewer} animationType="fade" transparent statusBarTranslucent navigationBarTranslucent>
      <StatusBar style="light" />
      {/* On Android, a modal lies outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.topBar}>
          <IconButton icon="close" label={t('common:close')} onPress={closeViewer} {...BUTTON_COLORS} />
        </Row>
        <ZoomablePhoto
          key={photo.id}
          photoId={photo.id}
          isStudioShown={photo.isStudioShown}
          label={position}
          onSwipe={moveIndex}
        />
        <Row gap="lg" style={styles.bottomBar}>
          <IconButton
            icon="chevron-back"
            label={t('viewer.previous')}
            disabled={index === 0}
            onPress={() => moveIndex(-1)}
            {...BUTTON_COLORS}
          />
          <AppText variant="smallStrong" color="onScrim" aria-live="polite">
            {position}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t('viewer.next')}
            disabled={index === photos.length - 1}
            onPress={() => moveIndex(1)}
            {...BUTTON_COLORS}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  topBar: { justifyContent: 'flex-end', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  bottomBar: { justifyContent: 'center', padding: spacing.sm },
}));
