import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkPreview } from '../../../domain/bulkPrice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import type { Shop } from '../../../services/marketplace/types';
import { startBulkRun } from '../../../store/shop/bulkRun';
import { Button } from '../../Button';
import { ConfirmDialog } from '../../ConfirmDialog';

interface Props {
  shop: Shop;
  preview: BulkPreview | undefined;
}

/** Apply takes the position of Preview, so the confirmation also keeps a double tap from changing prices. */
export function ApplyButton({ shop, preview }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { formatPrice } = useFormatters();
  const services = useServices();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = preview ? preview.todayRows.length + preview.deferredRows.length : 0;

  return (
    <>
      <Button fill label={t('bulk.apply')} disabled={!isOnline || count === 0} onPress={() => setIsConfirming(true)} />
      {preview && (
        <ConfirmDialog
          isOpen={isConfirming && isOnline}
          icon="pricetags-outline"
          tone="primary"
          title={t('bulk.confirm.title', { count })}
          message={t(preview.deferredRows.length > 0 ? 'bulk.confirm.messageDeferred' : 'bulk.confirm.message', {
            marketplace: services.config.marketplace.name,
            oldTotal: formatPrice(preview.oldTotalCents, shop.currency),
            newTotal: formatPrice(preview.newTotalCents, shop.currency),
            todayCount: preview.todayRows.length,
          })}
          confirmLabel={t(preview.todayRows.length > 0 ? 'bulk.confirm.action' : 'bulk.confirm.keep')}
          onConfirm={() => {
            setIsConfirming(false);
            void startBulkRun(services, shop.id, preview);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
