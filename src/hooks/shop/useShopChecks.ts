import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { runShopChecks } from '../../store/shop/shopChecks';
import { useMatchNotificationPresses } from '../alerts/useMatchNotificationPresses';
import { useConnectedShop } from '../useConnectedShop';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useBackgroundTaskRegistration } from './useBackgroundTaskRegistration';

/** The server holds each saved search to its own, longer interval. */
const CHECK_INTERVAL_MS = 5 * 60_000;

function useForegroundChecks(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const shopId = useConnectedShop()?.id;

  useEffect(() => {
    if (!isOnline || !shopId) return;

    function checkIfFocused(): void {
      if (focusManager.isFocused()) void runShopChecks(services);
    }

    checkIfFocused();
    const timer = setInterval(checkIfFocused, CHECK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(checkIfFocused);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [services, isOnline, shopId]);
}

/** The background work of like drops and search alerts. */
export function useShopChecks(): void {
  useForegroundChecks();
  useBackgroundTaskRegistration();
  useMatchNotificationPresses();
}
