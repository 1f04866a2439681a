import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';

/** Shows `children`, the controls that push, unless no shop is linked: then it offers both ways to save a draft. */
export function ShopGate({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const marketplace = useServices().config.marketplace.name;
  const isOnline = useIsOnline();
  const isLinked = useMarketplaceLinkStore((link) => link.status !== 'none');
  if (isLinked || !isOnline) return <>{children}</>;

  return (
    <>
      <Notice icon="desktop-outline" message={t('noShop.message', { marketplace })} />
      <Row gap="sm">
        <Button
          fill
          size="small"
          variant="outline"
          label={t('noShop.pair')}
          onPress={() => navigation.navigate('ExtensionPairing')}
        />
        <Button
          fill
          size="small"
          label={t('noShop.connect')}
          onPress={() => navigation.navigate('MarketplaceConnect')}
        />
      </Row>
    </>
  );
}
