import { matchQuery, type Query } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import { getPhotoSource, type PhotoSource } from '../../services/api/photoSource';
import { queryKeys } from '../../services/api/queryKeys';
import type { Item, Photo, PhotoVariant } from '../../services/api/types';
import type { DraftPhoto } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { getSession } from '../sessionStore';
import { isAwaitingPush } from './itemState';

function getShownVariant(photo: Photo): PhotoVariant {
  return photo.isStudioShown ? 'studio' : 'original';
}

export function getShownPhotoSource({ config }: Services, photo: Photo): PhotoSource {
  return getPhotoSource(config.apiUrl, getSession().token, photo.id, getShownVariant(photo));
}

export function getDraftPhoto({ api }: Services, photo: Photo): DraftPhoto {
  const params = { path: { id: photo.id }, query: { variant: getShownVariant(photo) } };
  // On a phone, a Blob cannot be constructed from bytes. One from Response.blob() is native, and expo/fetch uploads it.
  return { loadBlob: () => readData(api.GET('/photos/{id}', { params, parseAs: 'blob' })) };
}

/** Downloads the thumbnails of each editable item as it is cached, until the returned function is called. */
export function startThumbnailPrefetch({ config, device, queryClient }: Services): () => void {
  const { token } = getSession();
  const requestedUris = new Set<string>();

  async function prefetchVariant(photo: Photo, variant: PhotoVariant): Promise<void> {
    const source = getPhotoSource(config.apiUrl, token, photo.id, variant);
    if (requestedUris.has(source.uri)) return;
    requestedUris.add(source.uri);
    if (!(await device.prefetchPhoto(source))) requestedUris.delete(source.uri);
  }

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!matchQuery({ queryKey: queryKeys.items }, event.query as Query)) return;
    const item = event.action.data as Item;
    if (!isAwaitingPush(item)) return;
    for (const photo of item.photos) {
      void prefetchVariant(photo, 'thumbnail');
      if (photo.studioStatus === 'ready') void prefetchVariant(photo, 'studioThumbnail');
    }
  });
}
