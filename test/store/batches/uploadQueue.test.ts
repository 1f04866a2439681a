import { onlineManager } from '@tanstack/react-query';

import type { Upload } from '../../../src/domain/uploads';
import { loadAccountStores } from '../../../src/store/accountStore';
import { submitBatch } from '../../../src/store/batches/batchActions';
import { enqueuePhotos, removeUpload } from '../../../src/store/batches/uploadActions';
import { startUploadQueue } from '../../../src/store/batches/uploadQueue';
import { getUploads, useUploadStore } from '../../../src/store/batches/uploadStore';
import { useSessionStore } from '../../../src/store/sessionStore';
import { ACCOUNT, createErrorResponse, failNetwork } from '../../support/fakeServer';
import { installFakeTimers } from '../../support/interactions';
import { createBatch, createPhoto } from '../../support/items';
import { createPhotoServices } from '../../support/photoServices';
import { createPickedPhotos, createUpload } from '../../support/uploads';

const PUT_PHOTO = 'PUT /photos/photo-1';
const QUEUED_UPLOAD = createUpload('queued', { id: 'photo-1' });
const NEW_BATCH = { batchId: 'batch-1', itemId: null };

let stopQueue: (() => void) | undefined;

beforeEach(installFakeTimers);
afterEach(() => {
  stopQueue?.();
  jest.useRealTimers();
});

async function setUpQueue(uploads: Upload[]) {
  const testServices = await createPhotoServices();
  testServices.server.setHandler(PUT_PHOTO, () => createPhoto());
  useUploadStore.setState({ uploads });

  async function runQueue(durationMs = 10_000) {
    stopQueue = startUploadQueue(testServices.services, ACCOUNT.id);
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  return { ...testServices, runQueue };
}

function getStatuses() {
  return getUploads().map(({ state }) => state.status);
}

function answerSlowly() {
  return new Promise((resolve) => setTimeout(resolve, 1000));
}

test('sends the order and the capture time with a photo', async () => {
  const capturedAt = '2027-01-02T09:00:00Z';
  const { runQueue } = await setUpQueue([{ ...QUEUED_UPLOAD, order: 4, capturedAt }]);
  const appendField = jest.spyOn(FormData.prototype, 'append');

  await runQueue();

  const fields: unknown = Object.fromEntries(appendField.mock.calls);
  expect(fields).toEqual({ file: expect.any(Blob), batchId: 'batch-1', order: '4', capturedAt });
});

test('numbers the photos of several picks in order', async () => {
  const { services } = await setUpQueue([]);

  await enqueuePhotos(services, NEW_BATCH, createPickedPhotos(2));
  await enqueuePhotos(services, NEW_BATCH, createPickedPhotos(1));

  expect(getUploads().map(({ order }) => order)).toEqual([0, 1, 2]);
});

test('resizes two photos at once at most', async () => {
  const { services, device, runQueue } = await setUpQueue([]);
  device.photoFiles.resizePhoto.mockReturnValue(new Promise(() => undefined));
  await enqueuePhotos(services, NEW_BATCH, createPickedPhotos(5));

  await runQueue();

  expect(device.photoFiles.resizePhoto).toHaveBeenCalledTimes(2);
});

test('retries three times with a doubling delay, and then fails', async () => {
  const { server, runQueue } = await setUpQueue([QUEUED_UPLOAD]);
  const startTime = Date.now();
  const attemptTimes: number[] = [];
  server.setHandler(PUT_PHOTO, () => {
    attemptTimes.push(Date.now() - startTime);
    failNetwork();
  });

  await runQueue(60_000);

  expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
  expect(getStatuses()).toEqual(['failed']);
});

test('does not retry a refused photo, and goes on with the rest', async () => {
  const { server, runQueue } = await setUpQueue([createUpload('queued', { id: 'huge' }), QUEUED_UPLOAD]);
  server.setHandler('PUT /photos/huge', () => createErrorResponse(413, 'photoTooLarge'));

  await runQueue();

  expect(server.getRequestBodies('PUT /photos/huge')).toHaveLength(1);
  expect(getStatuses()).toEqual(['refused', 'uploaded']);
});

test('refuses a file that the phone cannot decode', async () => {
  const { device, runQueue } = await setUpQueue([createUpload('preparing')]);
  device.photoFiles.resizePhoto.mockRejectedValue(new Error('Cannot decode the file'));

  await runQueue();

  expect(getUploads()).toMatchObject([{ state: { status: 'refused', code: 'photoUnreadable' } }]);
});

test('sends a photo that was picked offline when the connection returns', async () => {
  const { server, runQueue } = await setUpQueue([QUEUED_UPLOAD]);
  onlineManager.setOnline(false);
  await runQueue();
  expect(server.getRequestBodies(PUT_PHOTO)).toHaveLength(0);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses()).toEqual(['uploaded']);
});

test('an upload that loses the connection waits instead of failing', async () => {
  const { server, runQueue } = await setUpQueue([QUEUED_UPLOAD]);
  server.setHandler(PUT_PHOTO, () => {
    onlineManager.setOnline(false);
    failNetwork();
  });

  await runQueue();

  expect(getStatuses()).toEqual(['queued']);
});

test.each(['preparing', 'uploading', 'failed'] as const)(
  'resumes an upload in status %s after a restart',
  async (status) => {
    const { runQueue } = await setUpQueue([createUpload(status, { id: 'photo-1' })]);
    await loadAccountStores(ACCOUNT.id);

    await runQueue();

    expect(getStatuses()).toEqual(['uploaded']);
  },
);

test('starts no upload after a sign-out', async () => {
  const { server, runQueue } = await setUpQueue([QUEUED_UPLOAD]);
  onlineManager.setOnline(false);
  await runQueue();

  useSessionStore.setState({ session: null });
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(server.getRequestBodies(PUT_PHOTO)).toHaveLength(0);
});

test('deletes a photo that was removed while it was uploading', async () => {
  const { server, device, runQueue } = await setUpQueue([QUEUED_UPLOAD]);
  server.setHandler(PUT_PHOTO, answerSlowly);
  await runQueue(500);

  removeUpload('photo-1');
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.getRequestBodies('DELETE /photos/photo-1')).toHaveLength(1);
  expect(device.photoFiles.deletePhoto).toHaveBeenCalledWith({ accountId: ACCOUNT.id, photoId: 'photo-1' });
});

test("drops an item's upload once the server has the photo", async () => {
  const { server, runQueue } = await setUpQueue([{ ...QUEUED_UPLOAD, itemId: 'item-1' }]);

  await runQueue();

  expect(server.getRequestBodies(PUT_PHOTO)).toHaveLength(1);
  expect(getUploads()).toEqual([]);
});

describe('submitting a batch', () => {
  const GROUP_BATCH = 'POST /batches/batch-1/group';

  async function setUpSubmission(upload: Upload) {
    const queue = await setUpQueue([upload]);
    const { server } = queue;
    server.setHandler(GROUP_BATCH, () => createBatch([], { status: 'grouping' }));
    server.setHandler('POST /batches', () => {
      const ungroupedPhotos = server.getRequestBodies(PUT_PHOTO).length > 0 ? [createPhoto()] : [];
      return createBatch([], { status: 'uploading', ungroupedPhotos });
    });
    return queue;
  }

  test('waits for the running uploads', async () => {
    const { services, server, runQueue } = await setUpSubmission(QUEUED_UPLOAD);
    server.setHandler(PUT_PHOTO, answerSlowly);

    const submission = submitBatch(services, 'batch-1');
    await runQueue(500);
    expect(server.getRequestBodies(GROUP_BATCH)).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(500);

    expect(await submission).toBe(true);
  });

  test('groups nothing when an upload fails', async () => {
    const { services, server, runQueue } = await setUpSubmission(QUEUED_UPLOAD);
    server.setHandler(PUT_PHOTO, failNetwork);

    const submission = submitBatch(services, 'batch-1');
    await runQueue();

    expect(await submission).toBe(false);
  });

  test('uploads a photo again that the server no longer has', async () => {
    const { services, server, runQueue } = await setUpSubmission(createUpload('uploaded', { id: 'photo-1' }));
    await runQueue();

    await submitBatch(services, 'batch-1');

    expect(server.getRequestBodies(PUT_PHOTO)).toHaveLength(1);
  });
});
