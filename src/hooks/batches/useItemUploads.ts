import { useShallow } from 'zustand/react/shallow';

import type { Upload } from '../../domain/uploads';
import { selectItemUploads, useUploadStore } from '../../store/batches/uploadStore';

/** Returns the added photos that the item does not list yet. */
export function useItemUploads(itemId: string): Upload[] {
  return useUploadStore(useShallow((state) => selectItemUploads(state, itemId)));
}
