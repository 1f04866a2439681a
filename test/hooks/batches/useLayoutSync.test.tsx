import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useLayoutSync } from '../../../src/hooks/batches/useLayoutSync';
import { sendAllLayouts } from '../../../src/store/batches/groupActions';
import { getLayout, saveLayout } from '../../../src/store/batches/groupLayoutStore';
import { createErrorResponse, failNetwork } from '../../support/fakeServer';
import { createBatch, createItem } from '../../support/items';
import { renderScreen } from '../../support/renderScreen';
import { createTestServices } from '../../support/testServices';

const GET_BATCH = 'GET /batches/batch-1';
const PUT_GROUPS = 'PUT /batches/batch-1/groups';
const BATCH = createBatch([createItem({ status: 'draftLocal' })], { status: 'grouped' });
const EDITED_GROUPS = [{ id: 'item-1', photoIds: ['photo-2', 'photo-1'] }];

function SyncScreen() {
  useLayoutSync();
  return null;
}

async function createServicesWithUnsentLayout() {
  const context = await createTestServices();
  for (const route of [GET_BATCH, PUT_GROUPS]) context.server.setHandler(route, () => BATCH);
  saveLayout(BATCH, EDITED_GROUPS);
  return context;
}

test('sends offline group edits when the connection returns', async () => {
  const { services, server } = await createServicesWithUnsentLayout();
  onlineManager.setOnline(false);
  await renderScreen(SyncScreen, services);

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(getLayout(BATCH.id)).toBeUndefined());
  expect(server.getRequestBodies(PUT_GROUPS)).toEqual([{ groups: EDITED_GROUPS }]);
});

test('keeps the edits after a network failure', async () => {
  const { services, server } = await createServicesWithUnsentLayout();
  server.setHandler(PUT_GROUPS, failNetwork);

  await sendAllLayouts(services);

  expect(getLayout(BATCH.id)?.groups).toEqual(EDITED_GROUPS);
});

test('discards the edits of a deleted batch', async () => {
  const { services, server } = await createServicesWithUnsentLayout();
  server.setHandler(GET_BATCH, () => createErrorResponse(404, 'notFound'));

  await sendAllLayouts(services);

  expect(getLayout(BATCH.id)).toBeUndefined();
});
