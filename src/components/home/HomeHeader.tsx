import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { defineStyles } from '../../theme/defineStyles';
import { useTheme } from '../../theme/theme';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

const STATUS_COLORS = { connected: 'success', expired: 'warning', none: 'secondaryText' } as const;

/** The app's name, and the state of the marketplace link. */
export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { status, shop } = useMarketplaceLinkStore();
  const isConnected = status === 'connected';
  const statusText = t(`shop.${status}`, { name: shop?.name });

  function openShop(): void {
    if (isConnected) navigation.navigate('Tabs', { screen: 'Shop' });
    else navigation.navigate('MarketplaceConnect');
  }

  return (
    <Row gap="lg" style={[styles.header, { marginTop: insets.top }]}>
      <AppText variant="figure" role="heading">
        Hemlist
      </AppText>
      <Touchable aria-label={statusText} onPress={openShop} style={styles.pillTarget}>
        <Row style={styles.pill}>
          <View style={[styles.dot, { backgroundColor: colors[STATUS_COLORS[status]] }]} />
          <AppText variant="smallStrong" color="secondaryText" numberOfLines={1} style={styles.pillText}>
            {isConnected ? shop?.name : statusText}
          </AppText>
        </Row>
      </Touchable>
    </Row>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  header: { minHeight: HEADER_HEIGHT, justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  pillTarget: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    ...shadows.small,
  },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  pillText: { flexShrink: 1 },
}));
