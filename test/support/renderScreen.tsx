import { useNavigation, useRoute, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useEffect, type ComponentType } from 'react';
import { Text } from 'react-native';

import { AppProviders } from '../../src/AppProviders';
import type { RootRoutes } from '../../src/navigation/routes';
import type { Services } from '../../src/services/services';

const Stack = createNativeStackNavigator();

const ROUTE_NAMES: (keyof RootRoutes)[] = [
  'Tabs',
  'MarketplaceConnect',
  'MarketplacePage',
  'PhotoPicker',
  'Grouping',
  'BatchReview',
  'ItemEditor',
  'BulkPrice',
  'LikeDrop',
  'SearchAlerts',
  'Thread',
  'Plans',
  'ExtensionPairing',
];

function PreviousScreen() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  useEffect(() => navigation.navigate('Subject'), [navigation]);
  return <Text>Previous screen</Text>;
}

function OpenedScreen() {
  const { name, params } = useRoute();
  return (
    <>
      <Text>Opened {name}</Text>
      <Text>{JSON.stringify(params)}</Text>
    </>
  );
}

/** Renders a screen inside every provider. Another route shows "Opened <name>", and going back "Previous screen". */
export async function renderScreen(Subject: ComponentType<never>, services: Services, params?: object) {
  render(
    <AppProviders services={services}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous" component={PreviousScreen} />
        <Stack.Screen name="Subject" component={Subject as ComponentType} initialParams={params} />
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={OpenedScreen} />
        ))}
      </Stack.Navigator>
    </AppProviders>,
  );
  // The navigation container renders nothing until it has asked for the initial deep link.
  await act(() => Promise.resolve());
}
