import { createApiClient, readData, type ApiClient } from '../../src/services/api/client';
import type { Item, PhotoVariant, Schemas } from '../../src/services/api/types';
import { config } from './config';
import { removePushStates } from './pushStates';
import { storedPairing } from './storage';

/** Also removes the results of earlier pushes, which can name another account's items. */
async function replacePairing(pairing: Schemas['ExtensionSession'] | null): Promise<void> {
  await removePushStates(['failed', 'saved']);
  await storedPairing.setValue(pairing);
}

async function createClient(): Promise<ApiClient> {
  const pairing = await storedPairing.getValue();
  return createApiClient({
    baseUrl: config.apiUrl,
    fetch,
    getToken: () => pairing?.token,
    onUnauthenticated: () => void replacePairing(null),
  });
}

export async function pairExtension(body: Schemas['PairingRequest']): Promise<void> {
  const client = await createClient();
  await replacePairing(await readData(client.POST('/extension/pair', { body })));
}

export async function unpairExtension(): Promise<void> {
  const client = await createClient();
  await readData(client.DELETE('/extension/session'));
  await replacePairing(null);
}

/** Stores the account's current language, so that the popup also has it before its next request. */
export async function refreshSettings(): Promise<void> {
  const client = await createClient();
  const settings = await readData(client.GET('/extension/session'));
  const pairing = await storedPairing.getValue();
  if (pairing) await storedPairing.setValue({ ...pairing, ...settings });
}

export async function listItems(cursor: string | undefined): Promise<Schemas['PaginatedItemList']> {
  const client = await createClient();
  return readData(client.GET('/extension/items', { params: { query: { cursor } } }));
}

/** Returns a data URL, since extension messages carry only JSON. */
export async function downloadPhoto(id: string, variant: PhotoVariant): Promise<string> {
  const client = await createClient();
  const params = { path: { id }, query: { variant } };
  const blob = await readData(client.GET('/extension/photos/{id}', { params, parseAs: 'blob' }));
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`Reading photo ${id} failed`, { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

/** Checks the quota and returns the item's current fields. Repeating a `pushId` renews its lease. */
export async function reservePush(id: string, body: Schemas['PushReservationRequest']): Promise<Item> {
  const client = await createClient();
  return readData(client.POST('/extension/items/{id}/push', { params: { path: { id } }, body }));
}

export async function reportPush(id: string, body: Schemas['PushReportRequest']): Promise<void> {
  const client = await createClient();
  await readData(client.POST('/extension/items/{id}/push/result', { params: { path: { id } }, body }));
}
