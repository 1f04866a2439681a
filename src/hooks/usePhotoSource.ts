import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { getPhotoSource } from '../services/api/photoSource';
import type { PhotoVariant } from '../services/api/types';
import { useSessionStore } from '../store/sessionStore';
import { useServices } from './useServices';

/** Returns the image source of an uploaded photo. expo-image fetches again whenever the object's identity changes. */
export function usePhotoSource(photoId: string | undefined, variant: PhotoVariant): ImageSource | null {
  const { apiUrl } = useServices().config;
  const token = useSessionStore((state) => state.session?.token);

  return useMemo(() => {
    if (!photoId || !token) return null;
    return getPhotoSource(apiUrl, token, photoId, variant);
  }, [apiUrl, photoId, token, variant]);
}
