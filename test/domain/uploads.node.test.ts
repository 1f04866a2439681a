import { getNextStep } from '../../src/domain/uploads';
import { createUpload } from '../support/uploads';

test.each([
  ['preparing', 'resize', 'resize'],
  ['queued', 'send', null],
  ['removed', 'delete', null],
  ['uploaded', null, null],
  ['failed', null, null],
  ['refused', null, null],
] as const)('the next step of a %s upload is %s online and %s offline', (status, onlineStep, offlineStep) => {
  const upload = createUpload(status);

  const steps = [true, false].map((isOnline) => getNextStep(upload, [upload], isOnline));

  expect(steps).toEqual([onlineStep, offlineStep]);
});

test('a photo waits until a removed one has left its batch', () => {
  const upload = createUpload('queued');

  expect(getNextStep(upload, [createUpload('removed'), upload], true)).toBeNull();
});

test("an item's photo waits for the one that was picked before it", () => {
  const firstUpload = createUpload('uploading', { itemId: 'item-1', order: 0 });
  const secondUpload = createUpload('queued', { itemId: 'item-1', order: 1 });

  expect(getNextStep(secondUpload, [firstUpload, secondUpload], true)).toBeNull();
});

test("a new batch's photos do not wait for each other", () => {
  const secondUpload = createUpload('queued', { order: 1 });

  expect(getNextStep(secondUpload, [createUpload('uploading'), secondUpload], true)).toBe('send');
});
