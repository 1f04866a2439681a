/** Stores for one account's unsent work. It survives a sign-out, and no other account on the phone can load it. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistedStore, type PersistedStore, type PersistedStoreOptions } from './persistedStore';

const storeLoaders: ((accountId: string) => Promise<void>)[] = [];

function getKeyPrefix(accountId: string): string {
  return `accounts/${accountId}/`;
}

export function createAccountStore<State>(options: PersistedStoreOptions<State>): PersistedStore<State> {
  const store = createPersistedStore(options);
  storeLoaders.push(async (accountId) => {
    store.persist.setOptions({ name: getKeyPrefix(accountId) + options.name });
    await store.persist.rehydrate();
  });
  return store;
}

export async function loadAccountStores(accountId: string): Promise<void> {
  await Promise.all(storeLoaders.map((loadStore) => loadStore(accountId)));
}

export async function deleteAccountStores(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(accountId))));
}
