import { render, screen } from '@testing-library/react-native';

import { AppProviders } from '../../src/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { createTestServices } from '../support/testServices';

test("only a swipe from the screen's edge goes back", async () => {
  const { services, device } = await createTestServices({ isSignedIn: false });
  device.appleSignIn.isAvailable.mockResolvedValue(false);

  render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );

  await screen.findByText('Create account');
  expect(screen.root.findAll(({ props }) => props.fullScreenSwipeEnabled === false)).not.toHaveLength(0);
});
