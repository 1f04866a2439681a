import { z } from 'zod';

export const REFUSAL_CODES = [
  'photoEmpty',
  'photoTooLarge',
  'photoTooManyPixels',
  'photoUnreadable',
  'requestTooLarge',
  'batchFull',
  'itemFull',
  'itemReadOnly',
  'storageFull',
] as const;

const uploadStateSchema = z.discriminatedUnion('status', [
  // `failed` can be retried. `removed` lasts until the server has deleted its copy.
  z.object({ status: z.enum(['preparing', 'queued', 'uploading', 'uploaded', 'failed', 'removed']) }),
  z.object({ status: z.literal('refused'), code: z.enum(REFUSAL_CODES) }),
]);

export const uploadSchema = z.object({
  /** Also the photo's id on the server. */
  id: z.string(),
  batchId: z.string(),
  /** Set for a photo that is added to an existing item. */
  itemId: z.string().nullable(),
  order: z.int(),
  capturedAt: z.string().nullable(),
  addedAt: z.string(),
  state: uploadStateSchema,
});

export type Upload = z.infer<typeof uploadSchema>;
/** The new batch or the existing item that picked photos are added to. */
export type UploadTarget = Pick<Upload, 'batchId' | 'itemId'>;
export type UploadState = Upload['state'];
export type UploadStatus = UploadState['status'];
export type UploadStep = 'resize' | 'send' | 'delete';

/** Returns whether the queue will go on with `upload` without the seller's help. */
export function isUploadPending({ state }: Upload): boolean {
  return state.status === 'preparing' || state.status === 'queued' || state.status === 'uploading';
}

export function filterByStatus(uploads: Upload[], status: UploadStatus): Upload[] {
  return uploads.filter(({ state }) => state.status === status);
}

/** Returns the uploads that the server has or may still accept. */
export function filterUsable(uploads: Upload[]): Upload[] {
  return uploads.filter(({ state }) => state.status !== 'refused');
}

/** A removed photo counts towards the server's limits until it is deleted, and an item keeps photos in arrival order. */
function mustPrecede(other: Upload, upload: Upload): boolean {
  if (other.state.status === 'removed') return other.batchId === upload.batchId;
  const isSameItem = upload.itemId !== null && other.itemId === upload.itemId;
  return isSameItem && other.order < upload.order && isUploadPending(other);
}

/** Returns the step that can start now for `upload`, which is one of `uploads`. */
export function getNextStep(upload: Upload, uploads: Upload[], isOnline: boolean): UploadStep | null {
  const { status } = upload.state;
  if (status === 'preparing') return 'resize';
  if (!isOnline) return null;
  if (status === 'removed') return 'delete';
  if (status === 'queued' && !uploads.some((other) => mustPrecede(other, upload))) return 'send';
  return null;
}
