import { onlineManager } from '@tanstack/react-query';

import { filterByStatus, getNextStep, type Upload, type UploadStep } from '../../domain/uploads';
import type { Services } from '../../services/services';
import { useSessionStore } from '../sessionStore';
import { discardUploads, retryFailedUploads } from './uploadActions';
import { STEP_RUNNERS } from './uploadSteps';
import { getUploads, setUploadStates, useUploadStore } from './uploadStore';

/** A decoded 48 megapixel photo takes about 200 MB, so only two are resized at once. */
const MAX_CONCURRENCY: Record<UploadStep, number> = { resize: 2, send: 3, delete: 3 };

function isRemoved(uploadId: string): boolean {
  return filterByStatus(getUploads(), 'removed').some(({ id }) => id === uploadId);
}

/** Works through the account's stored uploads, until it signs out or the returned function is called. */
export function startUploadQueue(services: Services, accountId: string): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const context = { services, accountId, signal, createdBatchIds: new Set<string>() };
  const runningSteps = new Map<string, UploadStep>();

  async function runStep(upload: Upload, step: UploadStep): Promise<void> {
    runningSteps.set(upload.id, step);
    const nextState = await STEP_RUNNERS[step](context, upload);
    runningSteps.delete(upload.id);
    if (signal.aborted) return;

    const needsDeletion = step !== 'delete' && isRemoved(upload.id);
    if (needsDeletion) startSteps();
    else if (nextState) setUploadStates([upload], nextState);
    else await discardUploads(services, [upload]);
  }

  function startSteps(): void {
    if (signal.aborted) return;
    const uploads = getUploads();
    for (const upload of uploads) {
      const step = getNextStep(upload, uploads, onlineManager.isOnline());
      if (!step || runningSteps.has(upload.id)) continue;
      const runningCount = [...runningSteps.values()].filter((runningStep) => runningStep === step).length;
      if (runningCount < MAX_CONCURRENCY[step]) void runStep(upload, step);
    }
  }

  const unsubscribers = [
    useUploadStore.subscribe(startSteps),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) retryFailedUploads(getUploads());
      startSteps();
    }),
    useSessionStore.subscribe(({ session }) => {
      if (session?.accountId !== accountId) controller.abort();
    }),
  ];

  // A request that was running when the app closed is safe to repeat.
  setUploadStates(filterByStatus(getUploads(), 'uploading'), { status: 'queued' });
  retryFailedUploads(getUploads());
  startSteps();

  return () => {
    controller.abort();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
