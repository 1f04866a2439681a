import { load as loadExif } from 'exifreader';

import { parseCaptureTime } from '../../src/domain/captureTime';
import type { PhotoPicker, PickedPhoto, PickerSource } from '../../src/services/device/photoPicker';

/** A browser never denies its file chooser. Set `localStorage.deniedPhotoSources = 'library camera'` to imitate it. */
function isDenied(source: PickerSource): boolean {
  return localStorage.getItem('deniedPhotoSources')?.includes(source) ?? false;
}

/** In a browser, expo-image-picker reads no EXIF data, and rejects a selection with a type unknown to it, such as HEIC. */
function chooseFiles(source: PickerSource): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', multiple: source === 'library', hidden: true });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    document.body.appendChild(input).click();
  });
}

async function readCaptureTime(file: File): Promise<string | null> {
  return parseCaptureTime(loadExif(await file.arrayBuffer()).DateTimeOriginal?.description);
}

async function readPhoto(file: File): Promise<PickedPhoto> {
  return { uri: URL.createObjectURL(file), capturedAt: await readCaptureTime(file).catch(() => null) };
}

export const previewPhotoPicker: PhotoPicker = {
  getAccess: (source) => Promise.resolve(isDenied(source) ? 'denied' : 'granted'),
  requestAccess: (source) => Promise.resolve(!isDenied(source)),
  recoverPhotos: () => Promise.resolve([]),
  pickPhotos: async (source) => Promise.all((await chooseFiles(source)).map(readPhoto)),
};
