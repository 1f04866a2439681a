import { screen, userEvent } from '@testing-library/react-native';

import { MarketplacePageScreen } from '../../../src/screens/shop/MarketplacePageScreen';
import { getMarketplaceKey, shopKeys } from '../../../src/store/shop/shopQueries';
import { renderScreen } from '../../support/renderScreen';
import { createTestServices, SHOP } from '../../support/testServices';

test('leaving the website makes the cached listings stale', async () => {
  const { services, device } = await createTestServices();
  Object.assign(device, { WebPage: () => null });
  device.cookieStore.synchronizeCookies.mockResolvedValue();
  const queryKey = getMarketplaceKey(SHOP.id, shopKeys.listings);
  services.queryClient.setQueryData(queryKey, []);
  await renderScreen(MarketplacePageScreen, services, { url: 'https://marketplace.example/drafts', title: 'Drafts' });

  await userEvent.press(screen.getByLabelText('Back'));

  expect(services.queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
