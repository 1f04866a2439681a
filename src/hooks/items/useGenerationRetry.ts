import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';

import { isGenerationQuotaError } from '../../services/api/errors';
import { getPlansReason } from '../../store/batches/plansReason';
import { retryGeneration } from '../../store/items/itemActions';
import { useAction } from '../useAction';
import { useQuota } from '../useQuota';

export function useGenerationRetry(itemId: string): UseMutationResult<void, Error, void> {
  const navigation = useNavigation();
  const { refetch: refetchQuota } = useQuota();

  return useAction(async (services) => {
    try {
      await retryGeneration(services, itemId);
    } catch (error) {
      const quota = isGenerationQuotaError(error) && (await refetchQuota()).data;
      if (!quota) throw error;
      navigation.navigate('Plans', { reason: getPlansReason(quota) });
    }
  });
}
