import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Services } from '../services/services';
import { useErrorToast } from './useErrorMessage';
import { useServices } from './useServices';

/** Runs an action on request, and shows its failure in a toast. */
export function useAction<Variables = void, Result = void>(
  runAction: (services: Services, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const services = useServices();
  return useMutation<Result, Error, Variables>({
    mutationFn: (variables) => runAction(services, variables),
    onError: useErrorToast(),
  });
}
