import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePairedExtensions } from '../../hooks/account/usePairing';
import { useServices } from '../../hooks/useServices';
import { disconnectShop, useMarketplaceLinkStore } from '../../store/marketplaceLinkStore';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ConfirmedActionRow } from '../ConfirmedActionRow';
import { Divider } from '../Divider';
import { MenuRow } from '../MenuRow';

const STATUS_TONES = { none: 'primary', connected: 'success', expired: 'warning' } as const;

export function MarketplaceSettingsCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const services = useServices();
  const { status, shop } = useMarketplaceLinkStore();
  const pairedCount = usePairedExtensions().data?.length ?? 0;
  const marketplace = services.config.marketplace.name;

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('settings.marketplace')}
      </AppText>
      <MenuRow
        icon="storefront-outline"
        tone={STATUS_TONES[status]}
        label={marketplace}
        description={t(`settings.linkStatus.${status}`, { shop: shop?.name })}
        onPress={status === 'connected' ? undefined : () => navigation.navigate('MarketplaceConnect')}
      />
      <Divider />
      {status !== 'none' && (
        <>
          <ConfirmedActionRow
            icon="unlink-outline"
            label={t('disconnect.action')}
            dialog={{
              title: t('disconnect.title', { marketplace }),
              message: t('disconnect.message'),
              confirmLabel: t('disconnect.action'),
            }}
            runAction={() => disconnectShop(services)}
          />
          <Divider />
        </>
      )}
      <MenuRow
        icon="laptop-outline"
        label={t('settings.extension')}
        description={
          pairedCount > 0 ? t('settings.pairedCount', { count: pairedCount }) : t('settings.extensionDescription')
        }
        onPress={() => navigation.navigate('ExtensionPairing')}
      />
    </Card>
  );
}
