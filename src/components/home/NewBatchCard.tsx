import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { PhotoStackIllustration } from '../PhotoStackIllustration';
import { Touchable } from '../Touchable';

export function NewBatchCard(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable aria-label={t('newBatch')} onPress={() => navigation.navigate('PhotoPicker')}>
      <HeroCard style={styles.card}>
        <Column fill gap="lg">
          <AppText variant="title" color="onPrimary">
            {t('headline')}
          </AppText>
          <Row gap="xs" style={styles.action}>
            <Icon name="add" />
            <AppText variant="section" color="primary" style={styles.actionText}>
              {t('newBatch')}
            </AppText>
          </Row>
        </Column>
        <PhotoStackIllustration />
      </HeroCard>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  action: {
    alignSelf: 'flex-start',
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  actionText: { flexShrink: 1 },
}));
