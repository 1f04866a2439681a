import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { queryKeys } from '../../services/api/queryKeys';
import { useEditStore } from '../../store/items/editStore';
import { fetchEditableItems } from '../../store/items/itemLists';
import { startThumbnailPrefetch } from '../../store/items/itemPhotos';
import { reconcilePushes } from '../../store/items/reconcilePushes';
import { sendAllEdits } from '../../store/items/sendEdits';
import { useConnectedShop } from '../useConnectedShop';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

const TYPING_PAUSE_MS = 500;
const RETRY_INTERVAL_MS = 15_000;

function useEditSending(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const scheduleSend = useDebouncedCallback(() => void sendAllEdits(services), TYPING_PAUSE_MS);

  useEffect(() => {
    if (!isOnline) return;
    scheduleSend();
    const unsubscribeFromEdits = useEditStore.subscribe(() => scheduleSend());
    // Timers stop in the background, and the seller may go on to push the item from their computer.
    const unsubscribeFromFocus = focusManager.subscribe(() => scheduleSend.flush());
    const retryTimer = setInterval(scheduleSend, RETRY_INTERVAL_MS);
    return () => {
      unsubscribeFromEdits();
      unsubscribeFromFocus();
      clearInterval(retryTimer);
      scheduleSend.cancel();
    };
  }, [isOnline, scheduleSend]);
}

function usePushReconciliation(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const shop = useConnectedShop();

  useEffect(() => {
    if (!isOnline) return;
    void reconcilePushes(services, shop);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void reconcilePushes(services, shop);
    });
  }, [services, isOnline, shop]);
}

function useOfflinePrefetch(): void {
  const services = useServices();
  useEffect(() => startThumbnailPrefetch(services), [services]);
  useQuery({ queryKey: queryKeys.editableItems, queryFn: () => fetchEditableItems(services), notifyOnChangeProps: [] });
}

/** The background work for the signed-in account's items. */
export function useItemSync(): void {
  useEditSending();
  usePushReconciliation();
  useOfflinePrefetch();
}
