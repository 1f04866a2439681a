import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePairedExtensions } from '../../hooks/account/usePairing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Layout';
import { MenuRow } from '../MenuRow';

function NoShopPrompt(): ReactElement {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const marketplace = useServices().config.marketplace.name;
  const isPaired = !!usePairedExtensions().data?.length;
  if (isPaired)
    return <MenuRow icon="desktop-outline" label={t('noShop.paired')} description={t('noShop.pairedHint')} />;

  return (
    <>
      <AppText variant="small" color="secondaryText" align="center">
        {t('noShop.message', { marketplace })}
      </AppText>
      <Row gap="sm">
        <Button
          fill
          size="small"
          variant="outline"
          icon="desktop-outline"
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

/** Shows `children`, the controls that push. Without a linked shop, it says how else to save a draft. */
export function ShopGate({ children }: PropsWithChildren): ReactElement {
  const isOnline = useIsOnline();
  const isLinked = useMarketplaceLinkStore((link) => link.status !== 'none');
  return isLinked || !isOnline ? <>{children}</> : <NoShopPrompt />;
}
