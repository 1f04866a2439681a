import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_PHOTOS_PER_BATCH } from '../../domain/batchLimits';
import type { PhotoPickerState } from '../../hooks/batches/usePhotoPicker';
import { spacing } from '../../theme/tokens';
import { QuotaCard } from '../account/QuotaCard';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { Column } from '../Layout';
import { OfflineNotice } from '../OfflineNotice';
import { ScreenScrollView } from '../ScreenScrollView';
import { PickerSourceButtons } from './PickerSourceButtons';
import { PhotoTipsCard } from './PhotoTipsCard';

/** The content of the Photo Picker before the first photo. */
export function PickerIntro({ picker }: { picker: PhotoPickerState }): ReactElement {
  const { t } = useTranslation('batches');
  return (
    <>
      <ScreenScrollView>
        <OfflineNotice message={t('picker.offline')} />
        <Column gap="xs" style={styles.heading}>
          <AppText variant="figure" role="heading">
            {t('picker.headline')}
          </AppText>
          <AppText color="secondaryText">{t('picker.summary', { limit: MAX_PHOTOS_PER_BATCH })}</AppText>
        </Column>
        <QuotaCard />
        <PhotoTipsCard />
      </ScreenScrollView>
      <BottomBar>
        <PickerSourceButtons picker={picker} layout="main" />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm } });
