import type { BatchSummary, Item } from '../../../src/services/api/types';
import { getBatchStage, getResumeRoute, listRecentBatches } from '../../../src/store/batches/recentBatches';
import { createBatch, createItem } from '../../support/items';
import { createUpload } from '../../support/uploads';

test('lists the batches of the phone and the server, newest first', () => {
  const newest = createBatch([createItem()], { id: 'newest', createdAt: '2027-01-03T10:00:00Z' });
  const oldest = createBatch([createItem()], { id: 'oldest', createdAt: '2027-01-01T10:00:00Z' });
  const upload = createUpload('queued', { batchId: 'local', addedAt: '2027-01-02T10:00:00Z' });

  expect(listRecentBatches([newest, oldest], [upload]).map(({ id }) => id)).toEqual(['newest', 'local', 'oldest']);
});

test('lists a partly uploaded batch once', () => {
  const summary = createBatch([], { status: 'uploading', photoCount: 1 });

  expect(listRecentBatches([summary], [createUpload('uploaded')])).toMatchObject([{ kind: 'local' }]);
});

test('hides a batch whose photos were all removed, before the server knows', () => {
  const summary = createBatch([], { status: 'uploading', photoCount: 1 });

  expect(listRecentBatches([summary], [createUpload('removed')])).toEqual([]);
});

test.each([
  [['uploaded', 'queued'], true, 'uploading'],
  [['uploaded', 'queued'], false, 'waitingForConnection'],
  [['uploaded', 'failed'], true, 'uploadFailed'],
  [['refused'], true, 'uploadFailed'],
  [['uploaded', 'refused'], true, 'uploaded'],
] as const)('uploads %j with isOnline %s are at the stage %s', (statuses, isOnline, expected) => {
  const [batch] = listRecentBatches(
    [],
    statuses.map((status) => createUpload(status)),
  );

  expect(getBatchStage(batch!, isOnline)).toBe(expected);
});

test.each<[BatchSummary['status'], Item['status'][], string, string]>([
  ['uploading', [], 'uploaded', 'Grouping'],
  ['grouping', [], 'grouping', 'Grouping'],
  ['failed', [], 'groupingFailed', 'Grouping'],
  ['grouped', ['draftLocal'], 'grouped', 'Grouping'],
  ['generating', ['generating', 'ready'], 'generating', 'BatchReview'],
  ['failed', ['failed'], 'itemsFailed', 'BatchReview'],
  ['done', ['pushFailed', 'ready'], 'itemsFailed', 'BatchReview'],
  ['done', ['pushed', 'ready'], 'itemsReady', 'BatchReview'],
  ['done', ['pushed', 'draftLocal'], 'grouped', 'BatchReview'],
  ['done', ['pushed'], 'pushed', 'BatchReview'],
])('a batch in status %s with items %j is at the stage %s and opens %s', (status, itemStatuses, stage, route) => {
  const items = itemStatuses.map((itemStatus) => createItem({ status: itemStatus }));

  const [batch] = listRecentBatches([createBatch(items, { status, photoCount: 4 })], []);

  expect([getBatchStage(batch!, true), getResumeRoute(batch!)]).toEqual([stage, route]);
});
