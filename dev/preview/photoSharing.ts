import type { PhotoSource } from '../../src/services/api/photoSource';
import type { PhotoSharing } from '../../src/services/device/photoSharing';

async function downloadPhoto({ uri, headers }: PhotoSource): Promise<void> {
  const response = await fetch(uri, { headers });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = 'hemlist.jpg';
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The browser downloads the photos that a phone would share or add to its library. */
export const previewPhotoSharing: PhotoSharing = {
  sharePhoto: downloadPhoto,
  async savePhotos(sources) {
    for (const source of sources) await downloadPhoto(source);
    return 'saved';
  },
};
