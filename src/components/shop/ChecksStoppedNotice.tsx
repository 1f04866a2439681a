import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectedShop } from '../../hooks/useConnectedShop';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useBlockStore } from '../../store/shop/blockStore';
import { resumeShopChecks } from '../../store/shop/shopChecks';
import { Notice } from '../Notice';

export function ChecksStoppedNotice(): ReactElement | null {
  const { t } = useTranslation('shop');
  const services = useServices();
  const shop = useConnectedShop();
  const isOnline = useIsOnline();
  const { isBlocked } = useBlockStore();

  if (!shop || !isBlocked) return null;
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      title={t('checksStopped.title')}
      message={t('checksStopped.message', { marketplace: services.config.marketplace.name })}
      actions={[
        { label: t('checksStopped.resume'), disabled: !isOnline, onPress: () => void resumeShopChecks(services) },
      ]}
    />
  );
}
