import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { getInterfaceLanguage } from '../../locales/i18n';
import { readData } from '../../services/api/client';
import { useDisplaySettingsStore } from '../../store/displaySettingsStore';
import type { AccountChanges } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** Copies the phone's time zone and language to the account: daily limits use the first, and the extension the second. */
export function useDeviceLocaleSync(): void {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const interfaceLanguage = useDisplaySettingsStore((state) => state.interfaceLanguage ?? getInterfaceLanguage());
  const { mutate } = useMutation({ mutationFn: (body: AccountChanges) => readData(api.PATCH('/account', { body })) });

  useEffect(() => {
    if (isOnline) mutate({ interfaceLanguage, timeZone: getCalendars()[0].timeZone ?? undefined });
  }, [isOnline, interfaceLanguage, mutate]);
}
