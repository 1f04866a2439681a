import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickerSource } from '../../services/device/photoPicker';
import { runPhotoPick, type PhotoPick } from '../../store/batches/photoPicks';
import { showToast } from '../../store/toastStore';
import { useServices } from '../useServices';

export interface PhotoPickerState {
  isDenied: Record<PickerSource, boolean>;
  /** Set while the system's picker is open or copying files. */
  activeSource: PickerSource | null;
  pickPhotos: (source: PickerSource) => void;
}

export function usePhotoPicker(pick: PhotoPick, onPicked?: () => void): PhotoPickerState {
  const { t } = useTranslation('batches');
  const services = useServices();
  const { photoPicker } = services.device;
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
    async mutationFn(source: PickerSource) {
      const isGranted = await photoPicker.requestAccess(source);
      setIsDenied((previous) => ({ ...previous, [source]: !isGranted }));
      if (!isGranted) return;

      const pickedCount = await runPhotoPick(services, source, pick);
      const excessCount = pickedCount - pick.limit;
      if (excessCount > 0) showToast(t('sources.limitExceeded', { count: excessCount }), 'warning');
      if (pickedCount > 0) onPicked?.();
    },
    onError: () => showToast(t('sources.failed'), 'danger'),
  });

  return { isDenied, activeSource: picking.isPending ? picking.variables : null, pickPhotos: picking.mutate };
}
