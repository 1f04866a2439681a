import { useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftPage } from '../../hooks/items/useDraft';
import { usePush } from '../../hooks/items/usePush';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuota } from '../../hooks/useQuota';
import { useServices } from '../../hooks/useServices';
import type { Batch, Item } from '../../services/api/types';
import { findUnsentEdits } from '../../store/items/editStore';
import { applyEdits } from '../../store/items/itemEdits';
import { subscribeToItemStates } from '../../store/items/liveItemState';
import { listPushableItems, pushBatch } from '../../store/items/pushBatch';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { QuotaChoiceSheet, type QuotaOption } from '../QuotaChoiceSheet';
import { ItemPrice } from './ItemPrice';
import { ShopGate } from './ShopGate';

function getQuotaOption(savedItem: Item): QuotaOption {
  const item = applyEdits(savedItem, findUnsentEdits(savedItem.id)?.edits);
  const [cover] = item.photos;
  return {
    id: item.id,
    label: item.title,
    cover: { photoId: cover?.id, isStudioShown: cover?.isStudioShown },
    caption: <ItemPrice item={item} variant="badge" />,
  };
}

/** Pushes the batch's items. When the free listings do not cover them, the seller first chooses which use one. */
export function BatchPushButton({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation(['items', 'plans']);
  const navigation = useNavigation();
  const marketplace = useServices().config.marketplace.name;
  const isOnline = useIsOnline();
  const quota = useQuota().data;
  const openDraftPage = useDraftPage();
  const [isChoosingItems, setIsChoosingItems] = useState(false);
  const startPush = usePush(
    (services, shop, items: Item[]) => pushBatch(services, { ...batch, items }, shop),
    useErrorToast(),
  );
  const pushableCount = useSyncExternalStore(subscribeToItemStates, () => listPushableItems(batch).length);

  if (pushableCount === 0 && batch.itemCounts.pushed > 0) {
    return (
      <Button
        icon="open-outline"
        label={t('push.openDrafts', { marketplace })}
        onPress={() => openDraftPage(null)}
        disabled={!isOnline}
      />
    );
  }

  const freeQuota = quota?.plan === 'free' ? quota : undefined;
  const unpaidItems = listPushableItems(batch).filter(({ isPushPrepaid }) => !isPushPrepaid);
  const exceedsQuota = freeQuota !== undefined && unpaidItems.length > freeQuota.remaining;

  function handlePress(): void {
    if (exceedsQuota && freeQuota.remaining > 0) setIsChoosingItems(true);
    else startPush(batch.items);
  }

  return (
    <ShopGate>
      {freeQuota && (
        <>
          <AppText variant="caption" color={exceedsQuota ? 'warning' : 'secondaryText'} align="center">
            {t('plans:quota.free', { remaining: freeQuota.remaining, limit: freeQuota.limit })}
          </AppText>
          <QuotaChoiceSheet
            isOpen={isChoosingItems && isOnline}
            onClose={() => setIsChoosingItems(false)}
            title={t('push.choiceTitle', { count: freeQuota.remaining })}
            message={t('push.choiceMessage')}
            options={unpaidItems.map(getQuotaOption)}
            limit={freeQuota.remaining}
            getConfirmLabel={(count) => t('push.saveChosen', { count })}
            onConfirm={(itemIds) =>
              startPush(batch.items.filter(({ id, isPushPrepaid }) => isPushPrepaid || itemIds.includes(id)))
            }
            onOpenPlans={() => navigation.navigate('Plans', { reason: 'batchExceedsQuota' })}
          />
        </>
      )}
      <Button
        icon="cloud-upload-outline"
        label={t('push.saveAll')}
        onPress={handlePress}
        disabled={!isOnline || pushableCount === 0}
      />
    </ShopGate>
  );
}
