import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource, PickedPhoto } from '../../services/device/photoPicker';
import { showToast } from '../../store/toastStore';
import { useServices } from '../useServices';

export interface PhotoPickerOptions {
  /** How many more photos fit. */
  limit: number;
  onPick: (photos: PickedPhoto[]) => Promise<void>;
}

export interface PhotoPickerState {
  isDenied: Record<PhotoSource, boolean>;
  /** Set while the system's picker is open or copying files. */
  activeSource: PhotoSource | null;
  pickPhotos: (source: PhotoSource) => void;
}

export function usePhotoPicker({ limit, onPick }: PhotoPickerOptions): PhotoPickerState {
  const { t } = useTranslation('batches');
  const { photoPicker } = useServices().device;
  const [isDenied, setIsDenied] = useState({ library: false, camera: false });

  useEffect(() => {
    function readPermissions(): void {
      for (const source of ['library', 'camera'] as const) {
        void photoPicker.getAccess(source).then((access) => {
          if (access !== 'undecided') setIsDenied((previous) => ({ ...previous, [source]: access === 'denied' }));
        });
      }
    }
    readPermissions();
    // The seller may return from the system settings with other permissions.
    return focusManager.subscribe(readPermissions);
  }, [photoPicker]);

  const picking = useMutation({
    async mutationFn(source: PhotoSource) {
      const isGranted = await photoPicker.requestAccess(source);
      setIsDenied((previous) => ({ ...previous, [source]: !isGranted }));
      if (!isGranted) return;

      const photos = await photoPicker.pickPhotos(source, limit);
      if (photos.length > limit) showToast(t('sources.limitExceeded', { count: photos.length - limit }), 'warning');
      if (photos.length > 0) await onPick(photos.slice(0, limit));
    },
    onError: () => showToast(t('sources.failed'), 'danger'),
  });

  return { isDenied, activeSource: picking.isPending ? picking.variables : null, pickPhotos: picking.mutate };
}
