import { getAuthorizationHeaders } from './client';
import type { PhotoVariant } from './types';

export interface PhotoSource {
  uri: string;
  headers: Record<string, string>;
}

export function getPhotoSource(apiUrl: string, token: string, photoId: string, variant: PhotoVariant): PhotoSource {
  return { uri: `${apiUrl}/photos/${photoId}?variant=${variant}`, headers: getAuthorizationHeaders(token) };
}
