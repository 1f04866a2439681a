import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import { getVariantSize, JPEG_QUALITY, type LocalVariant } from '../../src/domain/photoSizes';
import type { PhotoFiles, PhotoKey } from '../../src/services/device/photoFiles';

const fileStore = createStore('photo-files', 'files');

function getPath({ accountId, photoId }: PhotoKey, name: string): string {
  return `${accountId}/${photoId}/${name}`;
}

async function readFile(key: PhotoKey, name: string): Promise<Blob> {
  return (await get<Blob>(getPath(key, name), fileStore)) ?? new Blob();
}

function deleteFiles(pathPrefix: string): Promise<void> {
  const range = IDBKeyRange.bound(pathPrefix, `${pathPrefix}\uffff`);
  return fileStore('readwrite', (store) => promisifyRequest(store.delete(range)));
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

async function encodeVariant(source: Blob, variant: LocalVariant): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = getVariantSize(bitmap, variant);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  // toBlob would wait for idle time, which takes seconds while a spinner runs.
  return fetchBlob(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
}

/** Keeps the files in IndexedDB, so that the upload queue survives a reload. */
export const previewPhotoFiles: PhotoFiles = {
  async importPhoto(key, pickedUri) {
    await set(getPath(key, 'imported'), await fetchBlob(pickedUri), fileStore);
  },

  async resizePhoto(key) {
    const importedFile = await readFile(key, 'imported');
    for (const variant of ['thumbnail', 'upload'] as const) {
      // Unlike a phone, most browsers cannot decode HEIC. The server can, so it gets such a file unchanged.
      const file = await encodeVariant(importedFile, variant).catch(() => importedFile);
      await set(getPath(key, variant), file, fileStore);
    }
  },

  getUploadFile: (key) => readFile(key, 'upload'),
  getThumbnailUri: async (key) => URL.createObjectURL(await readFile(key, 'thumbnail')),
  deletePhoto: (key) => deleteFiles(getPath(key, '')),
  deleteAccountFiles: (accountId) => deleteFiles(`${accountId}/`),
};
