import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../services/api/queryKeys';
import type { Entitlement, Schemas } from '../../services/api/types';
import type { BillingService } from '../../services/billing/billingService';
import { useErrorToast } from '../useErrorMessage';
import { useServices } from '../useServices';

export function usePlanCatalogue(): UseQueryResult<Schemas['PlanCatalogue']> {
  const { billing } = useServices();
  return useQuery({ queryKey: queryKeys.plans, queryFn: () => billing.getPlans() });
}

export function useEntitlement(): UseQueryResult<Entitlement> {
  const { billing } = useServices();
  return useQuery({ queryKey: queryKeys.entitlement, queryFn: () => billing.getEntitlement() });
}

/** Runs a purchase or a restore. It settles after the quota has been refetched. */
export function useEntitlementChange(
  changeEntitlement: (billing: BillingService) => Promise<Entitlement>,
): UseMutationResult<Entitlement, Error, void> {
  const { billing, queryClient } = useServices();
  const showError = useErrorToast();

  return useMutation({
    mutationFn: () => changeEntitlement(billing),
    async onSuccess(entitlement) {
      queryClient.setQueryData(queryKeys.entitlement, entitlement);
      await queryClient.invalidateQueries({ queryKey: queryKeys.quota });
    },
    onError: (error) => showError(error),
  });
}
