import { useShallow } from 'zustand/react/shallow';

import type { Upload } from '../../domain/uploads';
import type { Item } from '../../services/api/types';
import type { PickedPhoto } from '../../services/device/photoPicker';
import { enqueuePhotos, removeUpload, retryFailedUploads } from '../../store/batches/uploadActions';
import { selectItemUploads, useUploadStore } from '../../store/batches/uploadStore';
import { useServices } from '../useServices';

export interface ItemUploads {
  /** The added photos that the item does not list yet. */
  uploads: Upload[];
  addPhotos: (photos: PickedPhoto[]) => Promise<void>;
  retryUploads: () => void;
  removeUpload: (uploadId: string) => void;
}

export function useItemUploads({ id: itemId, batchId }: Pick<Item, 'id' | 'batchId'>): ItemUploads {
  const services = useServices();
  const uploads = useUploadStore(useShallow((state) => selectItemUploads(state, itemId)));
  return {
    uploads,
    addPhotos: (photos) => enqueuePhotos(services, { batchId, itemId }, photos),
    retryUploads: () => retryFailedUploads(uploads),
    removeUpload,
  };
}
