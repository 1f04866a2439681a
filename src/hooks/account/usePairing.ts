import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readData } from '../../services/api/client';
import { queryKeys } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import type { Services } from '../../services/services';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

async function listExtensions({ api }: Services): Promise<Schemas['PairedExtension'][]> {
  const page = await readData(api.GET('/pairing/extensions', { params: { query: { limit: 100 } } }));
  return page.results;
}

export function usePairedExtensions(): UseQueryResult<Schemas['PairedExtension'][]> {
  const services = useServices();
  return useQuery({ queryKey: queryKeys.pairedExtensions, queryFn: () => listExtensions(services) });
}

export function useExtensionRevocation(): (extensionId: string) => Promise<void> {
  const { api, queryClient } = useServices();
  return async (id) => {
    await readData(api.DELETE('/pairing/extensions/{id}', { params: { path: { id } } }));
    await queryClient.invalidateQueries({ queryKey: queryKeys.pairedExtensions });
  };
}

interface Pairing {
  code: Schemas['PairingCode'] | undefined;
  error: Error | null;
  /** True once an extension has paired with `code`. */
  isPaired: boolean;
  renewCode: () => void;
}

/** Requests a pairing code as soon as the phone is online. */
export function usePairing(): Pairing {
  const services = useServices();
  const isOnline = useIsOnline();
  const extensions = usePairedExtensions();
  const { data, error, isIdle, mutate, submittedAt } = useMutation({
    async mutationFn() {
      const knownIds = (await listExtensions(services)).map(({ id }) => id);
      return { knownIds, code: await readData(services.api.POST('/pairing/code')) };
    },
  });

  useEffect(() => {
    if (isOnline && isIdle) mutate();
  }, [isOnline, isIdle, mutate]);

  const latestExtensions = extensions.dataUpdatedAt >= submittedAt ? (extensions.data ?? []) : [];
  const isPaired = data !== undefined && latestExtensions.some(({ id }) => !data.knownIds.includes(id));
  return { code: data?.code, error, isPaired, renewCode: () => mutate() };
}
