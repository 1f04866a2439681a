import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';

import { getInterfaceLanguage } from '../../locales/i18n';
import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { Services } from '../../services/services';
import { startSession } from '../../store/sessionActions';
import { useServices } from '../useServices';

export type SignInMethod = { type: 'link'; token: string } | { type: 'apple' };

function getDeviceLocale(): Schemas['DeviceLocaleRequest'] {
  const [locale] = getLocales();
  return { language: locale.languageTag, currency: locale.currencyCode, timeZone: getCalendars()[0].timeZone };
}

async function requestSession({ api, device }: Services, method: SignInMethod): Promise<Schemas['Session'] | null> {
  const deviceLocale = getDeviceLocale();
  if (method.type === 'link') {
    return readData(api.POST('/auth/magic/verify', { body: { token: method.token, deviceLocale } }));
  }
  const credential = await device.appleSignIn.requestCredential();
  return credential && readData(api.POST('/auth/apple', { body: { ...credential, deviceLocale } }));
}

export function useSignIn(): UseMutationResult<void, Error, SignInMethod> {
  const services = useServices();
  return useMutation({
    async mutationFn(method) {
      const session = await requestSession(services, method);
      if (session) await startSession(services, session);
    },
  });
}

export function useSignInLinkRequest(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email) => readData(api.POST('/auth/magic', { body: { email, language: getInterfaceLanguage() } })),
  });
}
