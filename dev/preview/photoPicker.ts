import { load as loadExif } from 'exifreader';

import { parseCaptureTime } from '../../src/domain/captureTime';
import { photoPicker, type PhotoPicker, type PickerSource } from '../../src/services/device/photoPicker';

/** A browser never denies its file chooser. Set `localStorage.deniedPhotoSources = 'library camera'` to imitate it. */
function isDenied(source: PickerSource): boolean {
  return localStorage.getItem('deniedPhotoSources')?.includes(source) ?? false;
}

async function readCaptureTime(uri: string): Promise<string | null> {
  const response = await fetch(uri);
  return parseCaptureTime(loadExif(await response.arrayBuffer()).DateTimeOriginal?.description);
}

/** expo-image-picker opens the browser's file chooser, but reads no EXIF data there. */
export const previewPhotoPicker: PhotoPicker = {
  getAccess: (source) => Promise.resolve(isDenied(source) ? 'denied' : 'granted'),
  requestAccess: (source) => Promise.resolve(!isDenied(source)),
  recoverPhotos: () => Promise.resolve([]),
  async pickPhotos(source, limit) {
    const photos = await photoPicker.pickPhotos(source, limit);
    return Promise.all(
      photos.map(async ({ uri }) => ({ uri, capturedAt: await readCaptureTime(uri).catch(() => null) })),
    );
  },
};
