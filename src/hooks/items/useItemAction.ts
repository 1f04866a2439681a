import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { isGenerationQuotaError } from '../../services/api/errors';
import type { Services } from '../../services/services';
import { getPlansReason } from '../../store/batches/plansReason';
import { retryGeneration } from '../../store/items/itemActions';
import { useErrorToast } from '../useErrorMessage';
import { useQuota } from '../useQuota';
import { useServices } from '../useServices';

/** Runs an action on request, and shows its failure in a toast. */
export function useItemAction<Variables = void, Result = void>(
  runAction: (services: Services, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const services = useServices();
  return useMutation<Result, Error, Variables>({
    mutationFn: (variables) => runAction(services, variables),
    onError: useErrorToast(),
  });
}

export function useGenerationRetry(itemId: string): UseMutationResult<void, Error, void> {
  const navigation = useNavigation();
  const { refetch: refetchQuota } = useQuota();

  return useItemAction(async (services) => {
    try {
      await retryGeneration(services, itemId);
    } catch (error) {
      const quota = isGenerationQuotaError(error) && (await refetchQuota()).data;
      if (!quota) throw error;
      navigation.navigate('Plans', { reason: getPlansReason(quota) });
    }
  });
}
