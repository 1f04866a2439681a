import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { queryKeys } from '../../src/services/api/queryKeys';
import type { Services } from '../../src/services/services';
import { createAccountStore } from '../../src/store/accountStore';
import { connectShop, useMarketplaceLinkStore } from '../../src/store/marketplaceLinkStore';
import { deleteAccount, restoreSession, signOut, startSession } from '../../src/store/sessionActions';
import { useSessionStore } from '../../src/store/sessionStore';
import { ACCOUNT, createErrorResponse, failNetwork } from '../support/fakeServer';
import { createTestServices, SHOP } from '../support/testServices';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const useUnsentWorkStore = createAccountStore({
  name: 'unsent-work',
  version: 1,
  schema: z.object({ text: z.string() }),
  initialState: { text: '' },
});

function signInAs(services: Services, accountId: string) {
  return startSession(services, {
    token: `${accountId}-token`,
    account: { ...ACCOUNT, id: accountId },
    isNewAccount: false,
  });
}

/** The account "first" has a linked shop, cached data and unsent work. */
async function createUsedPhone() {
  const context = await createTestServices({ isSignedIn: false });
  await signInAs(context.services, 'first');
  connectShop(SHOP);
  context.services.queryClient.setQueryData(queryKeys.account, ACCOUNT);
  useUnsentWorkStore.setState({ text: 'unsent' });
  return context;
}

async function createPhoneAfter401() {
  const context = await createUsedPhone();
  context.server.setHandler('GET /account', () => createErrorResponse(401, 'unauthenticated'));
  await context.services.api.GET('/account');
  return context;
}

test('a restart restores the session', async () => {
  const { services } = await createUsedPhone();
  useSessionStore.setState({ session: null });

  await restoreSession(services);

  expect(useSessionStore.getState().session).toMatchObject({ token: 'first-token', accountId: 'first' });
});

describe('after a 401', () => {
  test('the session has ended', async () => {
    await createPhoneAfter401();

    expect(useSessionStore.getState().session).toBeNull();
  });

  test('the same account keeps its shop', async () => {
    const { services } = await createPhoneAfter401();

    await signInAs(services, 'first');

    expect(useMarketplaceLinkStore.getState().status).toBe('connected');
  });

  test('another account has no shop', async () => {
    const { services } = await createPhoneAfter401();

    await signInAs(services, 'second');

    expect(useMarketplaceLinkStore.getState().status).toBe('none');
  });

  test('another account sees no cached data', async () => {
    const { services } = await createPhoneAfter401();

    await signInAs(services, 'second');

    expect(services.queryClient.getQueryData(queryKeys.account)).toBeUndefined();
  });

  test('another account sees no unsent work', async () => {
    const { services } = await createPhoneAfter401();

    await signInAs(services, 'second');

    expect(useUnsentWorkStore.getState().text).toBe('');
  });

  test('unsent work returns with its account', async () => {
    const { services } = await createPhoneAfter401();
    await signInAs(services, 'second');

    await signInAs(services, 'first');

    expect(useUnsentWorkStore.getState().text).toBe('unsent');
  });
});

test('signing out offline clears the marketplace cookies', async () => {
  const { services, server, marketplace } = await createUsedPhone();
  server.setHandler('DELETE /auth/session', failNetwork);
  marketplace.disconnect.mockClear();

  await signOut(services);

  expect(marketplace.disconnect).toHaveBeenCalledTimes(1);
});

test('deleting the account removes its stored work', async () => {
  const { services, server } = await createUsedPhone();
  server.setHandler('DELETE /account', () => null);

  await deleteAccount(services);

  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('first'));
});

test('a failed deletion keeps the session', async () => {
  const { services, server } = await createUsedPhone();
  server.setHandler('DELETE /account', failNetwork);

  await deleteAccount(services).catch(() => undefined);

  expect(useSessionStore.getState().session).not.toBeNull();
});
