import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { Shop } from '../../services/marketplace/types';
import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { ScreenScrollView } from '../ScreenScrollView';

function ConnectPrompt({ status }: { status: 'none' | 'expired' }): ReactElement {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const marketplace = useServices().config.marketplace.name;
  const isOnline = useIsOnline();

  return (
    <ScreenScrollView>
      <OfflineNotice />
      <EmptyState
        icon={status === 'none' ? 'storefront-outline' : 'time-outline'}
        title={t(`gate.${status}.title`)}
        message={t(`gate.${status}.message`, { marketplace })}
      >
        <Button
          label={t(`gate.${status}.action`, { marketplace })}
          disabled={!isOnline}
          onPress={() => navigation.navigate('MarketplaceConnect')}
        />
      </EmptyState>
      {status === 'none' && <Notice icon="laptop-outline" message={t('gate.extension')} />}
    </ScreenScrollView>
  );
}

/** Renders a tool for the connected shop. An expired session only hides it, so that it keeps what the seller entered. */
export function ShopToolGate({ children }: { children: (shop: Shop) => ReactNode }): ReactElement {
  const { status, shop } = useMarketplaceLinkStore();
  return (
    <>
      {status !== 'connected' && <ConnectPrompt status={status} />}
      {shop && (
        <Column key={shop.id} fill style={status !== 'connected' && styles.hidden}>
          {children(shop)}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
