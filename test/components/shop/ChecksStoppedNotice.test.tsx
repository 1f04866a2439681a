import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ChecksStoppedNotice } from '../../../src/components/shop/ChecksStoppedNotice';
import { useBlockStore } from '../../../src/store/shop/blockStore';
import { createAlertServices } from '../../support/alerts';
import { renderScreen } from '../../support/renderScreen';

test('the seller can resume the checks after a block', async () => {
  const { services, server } = await createAlertServices([]);
  await useBlockStore.setState({ isBlocked: true });
  await renderScreen(ChecksStoppedNotice, services);

  await userEvent.press(screen.getByRole('button', { name: 'Resume checks' }));

  await waitFor(() => expect(server.getRequestBodies('POST /saved-searches/claim')).toHaveLength(1));
});
