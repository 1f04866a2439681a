import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Column } from '../../components/Layout';
import { MarketplaceWebView } from '../../components/MarketplaceWebView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useShopDetection } from '../../hooks/onboarding/useShopDetection';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { getLoginUrl } from '../../services/marketplace/urls';
import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';

export function MarketplaceConnectScreen({ navigation }: ScreenProps<'MarketplaceConnect'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const config = useServices().config.marketplace;
  const [isExpired] = useState(() => useMarketplaceLinkStore.getState().status === 'expired');
  const detection = useShopDetection();

  function detectShop(): void {
    detection.mutate(undefined, {
      onSuccess(shop) {
        if (!shop || !navigation.isFocused()) return;
        showToast(t('connect.connected', { shop: shop.name }));
        navigation.goBack();
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('connect.title', { marketplace: config.name })}>
        <Button variant="plain" size="small" label={t('connect.skip')} onPress={() => navigation.goBack()} />
      </ScreenHeader>
      {isExpired && (
        <Column style={styles.expiry}>
          <Notice tone="warning" title={t('connect.expiredTitle')} message={t('connect.expiredMessage')} />
        </Column>
      )}
      <MarketplaceWebView url={getLoginUrl(config)} onNavigate={detectShop} />
      <BottomBar followsKeyboard={false}>
        {detection.isError ? (
          <ErrorNotice error={detection.error} onRetry={detectShop} />
        ) : (
          <Notice icon="lock-closed-outline" message={t('connect.privacy', { marketplace: config.name })} />
        )}
        <Button
          variant="plain"
          size="small"
          icon="laptop-outline"
          label={t('connect.useExtension')}
          onPress={() => navigation.replace('ExtensionPairing')}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ expiry: { padding: spacing.md } });
