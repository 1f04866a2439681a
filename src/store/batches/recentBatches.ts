import { filterByStatus, isUploadPending, type Upload } from '../../domain/uploads';
import type { BatchSummary } from '../../services/api/types';

/** A batch on Home. It is `local` until the phone has sent it for grouping. */
export type RecentBatch = Pick<BatchSummary, 'id' | 'createdAt'> &
  ({ kind: 'local'; uploads: Upload[] } | { kind: 'remote'; summary: BatchSummary });

/** What a batch is waiting for. */
export type BatchStage =
  | 'waitingForConnection'
  | 'uploading'
  | 'uploadFailed'
  | 'uploaded'
  | 'grouping'
  | 'groupingFailed'
  | 'grouped'
  | 'generating'
  | 'itemsFailed'
  | 'itemsReady'
  | 'pushing'
  | 'pushed';

/** Joins the server's batches with those on the phone, newest first. `uploads` holds none that belongs to an item. */
export function listRecentBatches(summaries: BatchSummary[], uploads: Upload[]): RecentBatch[] {
  const localIds = new Set(uploads.map(({ batchId }) => batchId));
  const localBatches = [...localIds].flatMap((id): RecentBatch[] => {
    const keptUploads = uploads.filter(({ batchId, state }) => batchId === id && state.status !== 'removed');
    return keptUploads[0] ? [{ kind: 'local', id, createdAt: keptUploads[0].addedAt, uploads: keptUploads }] : [];
  });
  const remoteBatches = summaries
    .filter(({ id, photoCount }) => photoCount > 0 && !localIds.has(id))
    .map((summary): RecentBatch => ({ kind: 'remote', id: summary.id, createdAt: summary.createdAt, summary }));

  return [...localBatches, ...remoteBatches].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

function getLocalStage(uploads: Upload[], isOnline: boolean): BatchStage {
  if (uploads.some(isUploadPending)) return isOnline ? 'uploading' : 'waitingForConnection';
  const canGroup = filterByStatus(uploads, 'uploaded').length > 0 && filterByStatus(uploads, 'failed').length === 0;
  return canGroup ? 'uploaded' : 'uploadFailed';
}

function getRemoteStage({ status, itemCount, itemCounts }: BatchSummary): BatchStage {
  if (status === 'uploading') return 'uploaded';
  if (status === 'grouping' || status === 'generating') return status;
  if (itemCount === 0) return 'groupingFailed';
  if (itemCounts.failed + itemCounts.pushFailed > 0) return 'itemsFailed';
  if (itemCounts.pushing > 0) return 'pushing';
  if (itemCounts.ready > 0) return 'itemsReady';
  return itemCounts.draftLocal > 0 ? 'grouped' : 'pushed';
}

export function getBatchStage(batch: RecentBatch, isOnline: boolean): BatchStage {
  return batch.kind === 'local' ? getLocalStage(batch.uploads, isOnline) : getRemoteStage(batch.summary);
}

/** Returns the screen where the seller goes on with `batch`. */
export function getResumeRoute(batch: RecentBatch): 'PhotoPicker' | 'Grouping' | 'BatchReview' {
  if (batch.kind === 'local') return 'PhotoPicker';
  return batch.summary.itemCounts.draftLocal === batch.summary.itemCount ? 'Grouping' : 'BatchReview';
}
