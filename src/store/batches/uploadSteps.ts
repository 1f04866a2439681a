import { onlineManager } from '@tanstack/react-query';
import pRetry from 'p-retry';

import { REFUSAL_CODES, type Upload, type UploadState, type UploadStep } from '../../domain/uploads';
import { readData } from '../../services/api/client';
import { isApiError, isTransientApiError } from '../../services/api/errors';
import { queryKeys } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import type { Services } from '../../services/services';
import { UNREADABLE_STATE } from './uploadActions';
import { setUploadStates } from './uploadStore';

const UPLOAD_RETRY_COUNT = 3;
/** The delay doubles with each retry. */
const BACKOFF_OPTIONS = { minTimeout: 1000, maxTimeout: 30_000 };

export interface StepContext {
  services: Services;
  accountId: string;
  signal: AbortSignal;
  /** The batches that are known to exist on the server. */
  createdBatchIds: Set<string>;
}

/** Resolves to the upload's next state, or to null when the phone no longer needs the upload. Never rejects. */
type StepRunner = (context: StepContext, upload: Upload) => Promise<UploadState | null>;

/** Stops retrying when the phone goes offline or the queue stops. */
function retryRequest(sendRequest: () => Promise<unknown>, retries: number, signal: AbortSignal): Promise<unknown> {
  return pRetry(sendRequest, {
    ...BACKOFF_OPTIONS,
    retries,
    // p-retry's own `signal` option calls AbortSignal.throwIfAborted, which React Native lacks.
    shouldRetry: ({ error }) => isTransientApiError(error) && onlineManager.isOnline() && !signal.aborted,
  });
}

function serializeUpload({ file, ...fields }: Schemas['PhotoUploadRequest']): FormData {
  const form = new FormData();
  form.append('file', file);
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) form.append(name, String(value));
  }
  return form;
}

async function putPhoto(context: StepContext, { id, batchId, itemId, order, capturedAt }: Upload): Promise<void> {
  const { accountId, signal, createdBatchIds } = context;
  const { api, device } = context.services;
  const file = await device.photoFiles.getUploadFile({ accountId, photoId: id });
  if (!itemId && !createdBatchIds.has(batchId)) {
    await readData(api.POST('/batches', { body: { id: batchId }, signal }));
    createdBatchIds.add(batchId);
  }

  const body = { file, batchId, order, capturedAt, ...(itemId && { itemId }) };
  await readData(api.PUT('/photos/{id}', { params: { path: { id } }, body, bodySerializer: serializeUpload, signal }));
}

const resizePhoto: StepRunner = ({ services, accountId }, { id }) =>
  services.device.photoFiles.resizePhoto({ accountId, photoId: id }).then(
    () => ({ status: 'queued' }),
    () => UNREADABLE_STATE,
  );

const sendPhoto: StepRunner = async (context, upload) => {
  setUploadStates([upload], { status: 'uploading' });
  try {
    await retryRequest(() => putPhoto(context, upload), UPLOAD_RETRY_COUNT, context.signal);
  } catch (error) {
    const refusalCode = REFUSAL_CODES.find((code) => isApiError(error, code));
    if (refusalCode) return { status: 'refused', code: refusalCode };
    if (upload.itemId && isApiError(error, 'notFound')) return null;
    // Another phone may have deleted the batch.
    context.createdBatchIds.delete(upload.batchId);
    return { status: onlineManager.isOnline() ? 'failed' : 'queued' };
  }
  if (!upload.itemId) return { status: 'uploaded' };

  // The upload stays on screen until the item lists the photo.
  await context.services.queryClient.invalidateQueries({ queryKey: queryKeys.getItemKey(upload.itemId) });
  return null;
};

const deletePhoto: StepRunner = async ({ services, signal }, { id }) => {
  try {
    const options = { params: { path: { id } }, signal };
    // The seller no longer sees this photo, so nobody could press Retry for it.
    await retryRequest(() => readData(services.api.DELETE('/photos/{id}', options)), Infinity, signal);
    return null;
  } catch (error) {
    return isTransientApiError(error) ? { status: 'removed' } : null;
  }
};

export const STEP_RUNNERS: Record<UploadStep, StepRunner> = {
  resize: resizePhoto,
  send: sendPhoto,
  delete: deletePhoto,
};
