import { loadAccountStores } from '../../../src/store/accountStore';
import { editItem, findUnsentEdits } from '../../../src/store/items/editStore';
import type { ItemEdits } from '../../../src/store/items/itemEdits';
import { sendAllEdits } from '../../../src/store/items/sendEdits';
import { ACCOUNT, createErrorResponse, failNetwork } from '../../support/fakeServer';
import { createFieldRefusal, createItemServices } from '../../support/itemRoutes';

const PATCH_ROUTE = 'PATCH /items/item-1';

test('sends only the changed fields, once', async () => {
  const { services, server } = await createItemServices();
  editItem('item-1', { brand: 'Le' });
  editItem('item-1', { brand: 'Lee', size: 'M' });

  await sendAllEdits(services);
  await sendAllEdits(services);

  expect(server.getRequestBodies(PATCH_ROUTE)).toEqual([{ brand: 'Lee', size: 'M' }]);
});

test('sends what the seller types during a request', async () => {
  const { services, server, getItem, updateItem } = await createItemServices();
  server.setHandler(PATCH_ROUTE, ({ brand }: ItemEdits) => {
    if (brand === 'Le') editItem('item-1', { brand: 'Lee' });
    return updateItem({ brand });
  });
  editItem('item-1', { brand: 'Le' });

  await sendAllEdits(services);

  expect(getItem().brand).toBe('Lee');
});

test('keeps edits in storage after a network failure', async () => {
  const { services, server } = await createItemServices();
  server.setHandler(PATCH_ROUTE, failNetwork);
  editItem('item-1', { brand: 'Lee' });

  await sendAllEdits(services);
  await loadAccountStores(ACCOUNT.id);

  expect(findUnsentEdits('item-1')?.edits).toEqual({ brand: 'Lee' });
});

test.each<[string, ItemEdits, () => Response]>([
  ['hashtags', { hashtags: ['\0'] }, () => createFieldRefusal('hashtags.0')],
  ['language', { language: 'xx' }, () => createErrorResponse(400, 'unsupportedLanguage')],
  ['removedPhotoIds', { removedPhotoIds: ['photo-1'] }, () => createErrorResponse(409, 'itemNeedsPhoto')],
])('a refusal of %s keeps that edit and saves the others', async (field, edits, createRefusal) => {
  const { services, server, getItem, updateItem } = await createItemServices();
  server.setHandler(PATCH_ROUTE, (body: ItemEdits) => (field in body ? createRefusal() : updateItem(body)));
  editItem('item-1', { ...edits, size: 'M' });

  await sendAllEdits(services);

  expect(getItem().size).toBe('M');
  expect(findUnsentEdits('item-1')).toEqual({ itemId: 'item-1', edits, refusedFields: [field] });
});

test('sends a refused field again once it changes', async () => {
  const { services, server, getItem, updateItem } = await createItemServices();
  server.setHandler(PATCH_ROUTE, (body: ItemEdits) =>
    body.brand === '\0' ? createFieldRefusal('brand') : updateItem(body),
  );
  editItem('item-1', { brand: '\0' });
  await sendAllEdits(services);

  editItem('item-1', { brand: 'Lee' });
  await sendAllEdits(services);

  expect(getItem().brand).toBe('Lee');
});

test('keeps the edits of an item that became read-only, and stops sending them', async () => {
  const { services, server, updateItem } = await createItemServices();
  updateItem({ status: 'pushing' });
  server.setHandler(PATCH_ROUTE, () => createErrorResponse(409, 'itemReadOnly'));
  editItem('item-1', { brand: 'Lee' });

  await sendAllEdits(services);
  await sendAllEdits(services);

  expect(findUnsentEdits('item-1')?.edits).toEqual({ brand: 'Lee' });
  expect(server.getRequestBodies(PATCH_ROUTE)).toHaveLength(1);
});

test('discards the edits of a deleted item', async () => {
  const { services } = await createItemServices([]);
  editItem('item-1', { brand: 'Lee' });

  await sendAllEdits(services);

  expect(findUnsentEdits('item-1')).toBeUndefined();
});
