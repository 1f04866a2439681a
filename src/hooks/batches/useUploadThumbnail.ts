import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import type { Upload } from '../../domain/uploads';
import { useSessionStore } from '../../store/sessionStore';
import { useServices } from '../useServices';

/** Returns the thumbnail that the phone holds for `upload`, or null until the photo is resized. */
export function useUploadThumbnail({ id: photoId, state }: Upload): ImageSource | null {
  const { photoFiles } = useServices().device;
  const accountId = useSessionStore(({ session }) => session?.accountId);
  const [thumbnail, setThumbnail] = useState<{ photoId: string; source: ImageSource }>();
  const isResized = state.status !== 'preparing';

  useEffect(() => {
    if (!accountId || !isResized) return;
    void photoFiles.getThumbnailUri({ accountId, photoId }).then((uri) => setThumbnail({ photoId, source: { uri } }));
  }, [accountId, isResized, photoFiles, photoId]);

  // A recycled list cell still holds the previous photo's state.
  return thumbnail?.photoId === photoId ? thumbnail.source : null;
}
