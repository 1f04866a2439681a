import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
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
        <View style={styles.illustration}>
          <View style={[styles.print, styles.backPrint]}>
            <Icon name="pricetag-outline" size={24} color="text" />
          </View>
          <View style={[styles.print, styles.frontPrint]}>
            <Icon name="shirt" size={36} />
          </View>
        </View>
      </HeroCard>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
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
  illustration: { width: 96, height: 112 },
  print: {
    position: 'absolute',
    width: 62,
    height: 78,
    borderRadius: radii.thumbnail,
    ...shadows.medium,
  },
  backPrint: {
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.accent,
    transform: [{ rotate: '10deg' }],
  },
  frontPrint: {
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    transform: [{ rotate: '-8deg' }],
  },
}));
