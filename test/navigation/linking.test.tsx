import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';

import { AppProviders } from '../../src/AppProviders';
import type { RootRoutes, ScreenProps } from '../../src/navigation/routes';
import { installFakeTimers } from '../support/interactions';
import { createTestServices } from '../support/testServices';

installFakeTimers();

const Stack = createNativeStackNavigator<RootRoutes>();

function TokenScreen({ route }: ScreenProps<'Welcome'>) {
  return <Text>{route.params?.token}</Text>;
}

test('a slow cold start keeps its sign-in link', async () => {
  const { services } = await createTestServices({ isSignedIn: false });
  const initialUrl = new Promise<string>((resolve) => setTimeout(() => resolve('hemlist://sign-in?token=abc'), 500));
  jest.mocked(Linking.getInitialURL).mockReturnValue(initialUrl);

  render(
    <AppProviders services={services}>
      <Stack.Navigator>
        <Stack.Screen name="Welcome" component={TokenScreen} />
      </Stack.Navigator>
    </AppProviders>,
  );

  expect(await screen.findByText('abc')).toBeOnTheScreen();
});
