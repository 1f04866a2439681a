import { z } from 'zod';

import { uploadSchema, type Upload, type UploadState } from '../../domain/uploads';
import { createAccountStore } from '../accountStore';

const storeSchema = z.object({ uploads: z.array(uploadSchema) });

type UploadStoreState = z.infer<typeof storeSchema>;

/** A new batch's uploads stay here until it is grouped, and an item's until the server has them. */
export const useUploadStore = createAccountStore({
  name: 'uploads',
  version: 1,
  schema: storeSchema,
  initialState: { uploads: [] },
});

export function selectBatchUploads({ uploads }: UploadStoreState, batchId: string): Upload[] {
  return uploads.filter((upload) => upload.batchId === batchId && upload.state.status !== 'removed');
}

export function selectItemUploads({ uploads }: UploadStoreState, itemId: string): Upload[] {
  return uploads.filter((upload) => upload.itemId === itemId && upload.state.status !== 'removed');
}

export function getUploads(): Upload[] {
  return useUploadStore.getState().uploads;
}

export function setUploadStates(changedUploads: Pick<Upload, 'id'>[], state: UploadState): void {
  const ids = new Set(changedUploads.map(({ id }) => id));
  useUploadStore.setState({
    uploads: getUploads().map((upload) => (ids.has(upload.id) ? { ...upload, state } : upload)),
  });
}
