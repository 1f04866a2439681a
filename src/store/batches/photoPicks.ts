/** Android can destroy the app behind the camera or the picker, so each pick's target is stored before it starts. */
import { z } from 'zod';

import { uploadSchema, type UploadTarget } from '../../domain/uploads';
import type { PickerSource } from '../../services/device/photoPicker';
import type { Services } from '../../services/services';
import { createAccountStore } from '../accountStore';
import { enqueuePhotos } from './uploadActions';

const pickSchema = z.object({
  target: uploadSchema.pick({ batchId: true, itemId: true }),
  /** How many more photos fit. */
  limit: z.int(),
});

export type PhotoPick = z.infer<typeof pickSchema>;

const usePhotoPickStore = createAccountStore({
  name: 'photo-pick',
  version: 1,
  schema: z.object({ latestPick: pickSchema.nullable() }),
  initialState: { latestPick: null },
});

/** Opens the system's picker, and enqueues up to `pick.limit` photos. Returns how many the seller picked. */
export async function runPhotoPick(services: Services, source: PickerSource, pick: PhotoPick): Promise<number> {
  await usePhotoPickStore.setState({ latestPick: pick });
  const photos = await services.device.photoPicker.pickPhotos(source, pick.limit);
  await enqueuePhotos(services, pick.target, photos.slice(0, pick.limit));
  return photos.length;
}

/** Enqueues the photos of an interrupted pick and returns its target, or null when there is none. */
export async function recoverPhotoPick(services: Services): Promise<UploadTarget | null> {
  const { latestPick } = usePhotoPickStore.getState();
  if (!latestPick) return null;
  const photos = await services.device.photoPicker.recoverPhotos();
  if (photos.length === 0) return null;

  await enqueuePhotos(services, latestPick.target, photos.slice(0, latestPick.limit));
  return latestPick.target;
}
