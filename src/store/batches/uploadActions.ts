import { randomUUID } from 'expo-crypto';

import { filterByStatus, type Upload, type UploadState, type UploadTarget } from '../../domain/uploads';
import type { PickedPhoto } from '../../services/device/photoPicker';
import type { Services } from '../../services/services';
import { getSession, useSessionStore } from '../sessionStore';
import { getUploads, setUploadStates, useUploadStore } from './uploadStore';

export const UNREADABLE_STATE: UploadState = { status: 'refused', code: 'photoUnreadable' };

/** Appends `photos` to a new batch or an existing item. The queue resizes and sends them. */
export async function enqueuePhotos({ device }: Services, target: UploadTarget, photos: PickedPhoto[]): Promise<void> {
  const { accountId } = getSession();
  const addedAt = new Date().toISOString();
  const importedPhotos = await Promise.all(
    photos.map(async ({ uri, capturedAt }) => {
      const id = randomUUID();
      const state = await device.photoFiles.importPhoto({ accountId, photoId: id }, uri).then(
        (): UploadState => ({ status: 'preparing' }),
        () => UNREADABLE_STATE,
      );
      return { ...target, id, capturedAt, addedAt, state };
    }),
  );
  if (useSessionStore.getState().session?.accountId !== accountId) return;

  const uploads = getUploads();
  const usedOrders = uploads.filter(({ batchId }) => batchId === target.batchId).map(({ order }) => order);
  const firstOrder = Math.max(-1, ...usedOrders) + 1;
  const newUploads = importedPhotos.map((photo, index) => ({ ...photo, order: firstOrder + index }));
  useUploadStore.setState({ uploads: [...uploads, ...newUploads] });
}

export function retryFailedUploads(uploads: Upload[]): void {
  setUploadStates(filterByStatus(uploads, 'failed'), { status: 'queued' });
}

/** Hides the photo at once. The queue deletes the server's copy and the files when the phone is online. */
export function removeUpload(id: string): void {
  setUploadStates([{ id }], { status: 'removed' });
}

/** Deletes `uploads` and their files from the phone, and leaves the server's copies. */
export async function discardUploads({ device }: Services, uploads: Upload[]): Promise<void> {
  const { accountId } = getSession();
  const ids = new Set(uploads.map(({ id }) => id));
  useUploadStore.setState({ uploads: getUploads().filter(({ id }) => !ids.has(id)) });
  await Promise.all(uploads.map(({ id }) => device.photoFiles.deletePhoto({ accountId, photoId: id })));
}
