import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../services/api/client';
import { queryKeys } from '../services/api/queryKeys';
import type { Account, Schemas } from '../services/api/types';
import { useErrorToast } from './useErrorMessage';
import { useServices } from './useServices';

export type AccountChanges = Schemas['PatchedAccountRequest'];

export function useAccount(): UseQueryResult<Account> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.account, queryFn: () => readData(api.GET('/account')) });
}

/** Shows a change at once. If the server does not store it, the old value returns with an error message. */
export function useAccountUpdate(): UseMutationResult<Account, Error, AccountChanges, Account | undefined> {
  const { api, queryClient } = useServices();
  const showError = useErrorToast();

  return useMutation({
    scope: { id: 'account' },
    mutationFn: (body) => readData(api.PATCH('/account', { body })),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      const previousAccount = queryClient.getQueryData<Account>(queryKeys.account);
      if (previousAccount) queryClient.setQueryData(queryKeys.account, { ...previousAccount, ...changes });
      return previousAccount;
    },
    onSuccess: (account) => queryClient.setQueryData(queryKeys.account, account),
    onError(error, _changes, previousAccount) {
      const isSameAccount = queryClient.getQueryData<Account>(queryKeys.account)?.id === previousAccount?.id;
      if (isSameAccount) queryClient.setQueryData(queryKeys.account, previousAccount);
      showError(error);
    },
  });
}
