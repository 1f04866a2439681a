import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import type { Upload } from '../../../src/domain/uploads';
import { HomeScreen } from '../../../src/screens/home/HomeScreen';
import type { BatchSummary } from '../../../src/services/api/types';
import { expireMarketplaceLink } from '../../../src/store/marketplaceLinkStore';
import { failNetwork } from '../../support/fakeServer';
import { installFakeTimers, pressButton } from '../../support/interactions';
import { createBatch, createItem } from '../../support/items';
import { createPhotoServices, showUploads } from '../../support/photoServices';
import { renderScreen } from '../../support/renderScreen';
import { createUpload } from '../../support/uploads';

installFakeTimers();

const READY_BATCH = createBatch([createItem()]);

function createPage(results: BatchSummary[], nextCursor: string | null = null) {
  return { results, nextCursor };
}

async function renderHome(listBatches: (body: never, url: URL) => unknown, uploads: Upload[] = []) {
  const testServices = await createPhotoServices();
  testServices.server.setHandler('GET /batches', listBatches);
  await renderScreen(HomeScreen, testServices.services);
  await showUploads(uploads);
  return testServices;
}

async function renderOfflineWithLocalBatch() {
  onlineManager.setOnline(false);
  await renderHome(failNetwork, [createUpload('queued')]);
}

test('explains the steps to a seller without a batch', async () => {
  await renderHome(() => createPage([]));

  expect(await screen.findByText('How it works')).toBeOnTheScreen();
});

test.each([
  ['New batch', 'PhotoPicker'],
  ['Bulk price', 'BulkPrice'],
  [/Ready to review/, 'BatchReview'],
])('the button %s opens %s', async (name, route) => {
  await renderHome(() => createPage([READY_BATCH]));

  await pressButton(name);

  expect(await screen.findByText(`Opened ${route}`)).toBeOnTheScreen();
});

test('the status of an expired shop leads to the sign-in', async () => {
  await renderHome(() => createPage([]));
  act(expireMarketplaceLink);

  await pressButton('Sign in again');

  expect(await screen.findByText('Opened MarketplaceConnect')).toBeOnTheScreen();
});

test('resumes a batch that exists only on the phone in the picker', async () => {
  await renderOfflineWithLocalBatch();

  await pressButton(/Waiting for a connection/);

  expect(await screen.findByText('Opened PhotoPicker')).toBeOnTheScreen();
  expect(screen.getByText('{"batchId":"batch-1"}')).toBeOnTheScreen();
});

test('deletes a batch that exists only on the phone while offline', async () => {
  await renderOfflineWithLocalBatch();

  await pressButton(/Delete the batch from/);
  await pressButton('Delete batch');

  expect(await screen.findByText('How it works')).toBeOnTheScreen();
});

test('deletes a batch from the server only after a confirmation', async () => {
  const { server } = await renderHome(() => createPage([READY_BATCH]));
  await pressButton(/Delete the batch from/);
  expect(server.getRequestBodies('DELETE /batches/batch-1')).toHaveLength(0);

  await pressButton('Delete batch');

  expect(server.getRequestBodies('DELETE /batches/batch-1')).toHaveLength(1);
});

test('loads older batches at the end of the list', async () => {
  const olderBatch = createBatch([createItem({ status: 'pushed' })], { id: 'older' });

  await renderHome((_body, { searchParams }) =>
    searchParams.get('cursor') === 'page-2' ? createPage([olderBatch]) : createPage([READY_BATCH], 'page-2'),
  );

  expect(await screen.findByText('Saved as drafts')).toBeOnTheScreen();
});

test('offers a retry when the batches do not load', async () => {
  const { server } = await renderHome(failNetwork);
  await screen.findByText(/can't be reached/);
  server.setHandler('GET /batches', () => createPage([READY_BATCH]));

  await pressButton('Retry');

  expect(await screen.findByText('1 item · 2 photos')).toBeOnTheScreen();
});
