import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { PhotoSource } from '../api/photoSource';

export interface PhotoSharing {
  /** Opens the system's share sheet, which takes one file. */
  sharePhoto(source: PhotoSource): Promise<void>;
  /** Adds the photos to the phone's library. */
  savePhotos(sources: PhotoSource[]): Promise<'saved' | 'permissionDenied'>;
}

/** Another app can read a shared file after the share sheet closes, so a file is deleted only by the next download. */
function downloadPhoto({ uri, headers }: PhotoSource): Promise<File> {
  const directory = new Directory(Paths.cache, 'exported-photos');
  if (directory.exists) directory.delete();
  directory.create();
  return File.downloadFileAsync(uri, new File(directory, `hemlist-${randomUUID()}.jpg`), { headers });
}

export const photoSharing: PhotoSharing = {
  async sharePhoto(source) {
    const file = await downloadPhoto(source);
    await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },

  async savePhotos(sources) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'permissionDenied';
    for (const source of sources) await Asset.create((await downloadPhoto(source)).uri);
    return 'saved';
  },
};
