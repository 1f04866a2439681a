import { screen } from '@testing-library/react-native';

import { useItemSync } from '../../../src/hooks/items/useItemSync';
import type { ScreenProps } from '../../../src/navigation/routes';
import { ItemEditorScreen } from '../../../src/screens/items/ItemEditorScreen';
import type { Item } from '../../../src/services/api/types';
import type { Services } from '../../../src/services/services';
import { createItemServices } from '../../support/itemRoutes';
import { createItem } from '../../support/items';
import { renderScreen } from '../../support/renderScreen';

function SyncedEditor(props: ScreenProps<'ItemEditor'>) {
  useItemSync();
  return <ItemEditorScreen {...props} />;
}

export async function renderEditor(services: Services) {
  await renderScreen(SyncedEditor, services, { itemId: 'item-1' });
  await screen.findByLabelText('Photo 1');
}

export async function openEditor(fields: Partial<Item> = {}) {
  const context = await createItemServices([createItem(fields)]);
  await renderEditor(context.services);
  return context;
}

export async function waitUntilSaved() {
  await screen.findByText('All changes saved');
}
