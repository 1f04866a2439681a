import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { z } from 'zod';

import { readData } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { clearQueryCache } from '../services/queryCache';
import type { Services } from '../services/services';
import { deleteAccountStores, loadAccountStores } from './accountStore';
import { disconnectShop } from './marketplaceLinkStore';
import { getSession, useSessionStore, type Session } from './sessionStore';

const SESSION_KEY = 'session';
const LAST_ACCOUNT_ID_KEY = 'last-account-id';

const storedSessionSchema = z.object({ version: z.literal(1), token: z.string(), accountId: z.string() });

/** Removes what the phone holds for the last account, except its unsent work. */
async function clearDeviceData(services: Services): Promise<void> {
  const { device, queryClient } = services;
  await Promise.all([
    disconnectShop(services),
    clearQueryCache(queryClient, device.fileStorage),
    device.backgroundTask.unregisterTask(),
    device.notifications.dismissAll(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

async function activateSession(session: Session, isFreshSignIn: boolean): Promise<void> {
  await AsyncStorage.setItem(LAST_ACCOUNT_ID_KEY, session.accountId);
  await loadAccountStores(session.accountId);
  useSessionStore.setState({ session, isFreshSignIn });
}

export async function restoreSession({ device }: Services): Promise<void> {
  const storedSession = await device.secureStorage.getItem(SESSION_KEY);
  if (storedSession) await activateSession(storedSessionSchema.parse(JSON.parse(storedSession)), false);
}

export async function startSession(services: Services, { token, account }: Schemas['Session']): Promise<void> {
  if ((await AsyncStorage.getItem(LAST_ACCOUNT_ID_KEY)) !== account.id) await clearDeviceData(services);

  const session = { token, accountId: account.id };
  await services.device.secureStorage.setItem(SESSION_KEY, JSON.stringify({ version: 1, ...session }));
  await activateSession(session, true);
}

/** Returns to Welcome and keeps everything else, for when the same account signs in again. */
export async function endSession({ device }: Services): Promise<void> {
  useSessionStore.setState({ session: null });
  await device.secureStorage.removeItem(SESSION_KEY);
}

export async function signOut(services: Services): Promise<void> {
  // Signing out must work offline. The token then stays valid on the server, but no copy of it remains.
  void services.api.DELETE('/auth/session').catch(() => undefined);
  await endSession(services);
  await clearDeviceData(services);
}

export async function deleteAccount(services: Services): Promise<void> {
  const { accountId } = getSession();
  await readData(services.api.DELETE('/account'));
  await endSession(services);
  await Promise.all([
    clearDeviceData(services),
    deleteAccountStores(accountId),
    services.device.photoFiles.deleteAccountFiles(accountId),
  ]);
}
