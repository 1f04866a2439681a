import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { isApiError } from '../../services/api/errors';
import type { Shop } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { useConnectedShop } from '../useConnectedShop';
import { useServices } from '../useServices';

/** Returns a function that starts a push. An exhausted quota opens Plans, and `onError` gets any other failure. */
export function usePush<Variables = void>(
  runPush: (services: Services, shop: Shop, variables: Variables) => Promise<void>,
  onError?: (error: unknown) => void,
): (variables: Variables) => void {
  const services = useServices();
  const navigation = useNavigation();
  const shop = useConnectedShop();

  function handleError(error: unknown): void {
    if (isApiError(error, 'quotaExceeded')) navigation.navigate('Plans', { reason: 'freeListingsUsed' });
    else onError?.(error);
  }

  return (variables) => {
    Keyboard.dismiss();
    if (shop) runPush(services, shop, variables).catch(handleError);
    else navigation.navigate('MarketplaceConnect');
  };
}
