import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { isGenerationQuotaError } from '../../services/api/errors';
import type { Batch, Quota } from '../../services/api/types';
import { generateItems } from '../../store/batches/groupActions';
import { getPlansReason } from '../../store/batches/plansReason';
import { useErrorToast } from '../useErrorMessage';
import { useQuota } from '../useQuota';
import { useServices } from '../useServices';

export interface BatchGeneration {
  quota: Quota | undefined;
  /** Stays true after a success, while the screen closes. */
  isGenerating: boolean;
  generateGroups: (groupIds: string[]) => void;
  openPlans: (quota: Quota) => void;
}

/** Generates groups of `batch` and opens Batch Review, or opens Plans when the quota does not cover them. */
export function useBatchGeneration(batch: Batch): BatchGeneration {
  const services = useServices();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const quotaQuery = useQuota();
  const generation = useMutation({ mutationFn: (groupIds: string[]) => generateItems(services, batch, groupIds) });

  function openPlans(quota: Quota | undefined): void {
    navigation.navigate('Plans', quota && { reason: getPlansReason(quota) });
  }

  function handleError(error: Error): void {
    if (isGenerationQuotaError(error)) {
      void quotaQuery.refetch().then(({ data }) => openPlans(data));
    } else {
      showError(error);
    }
  }

  return {
    quota: quotaQuery.data,
    isGenerating: generation.isPending || generation.isSuccess,
    generateGroups: (groupIds) =>
      generation.mutate(groupIds, {
        // Replaces this screen, unless Batch Review is already below it.
        onSuccess: () => navigation.dispatch(StackActions.popTo('BatchReview', { batchId: batch.id })),
        onError: handleError,
      }),
    openPlans,
  };
}
