import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ExtensionPairingScreen } from '../screens/account/ExtensionPairingScreen';
import { PlansScreen } from '../screens/account/PlansScreen';
import { GroupingScreen } from '../screens/home/GroupingScreen';
import { PhotoPickerScreen } from '../screens/home/PhotoPickerScreen';
import { BatchReviewScreen } from '../screens/items/BatchReviewScreen';
import { ItemEditorScreen } from '../screens/items/ItemEditorScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { MarketplaceConnectScreen } from '../screens/onboarding/MarketplaceConnectScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { BulkPriceScreen } from '../screens/shop/BulkPriceScreen';
import { LikeDropScreen } from '../screens/shop/LikeDropScreen';
import { MarketplacePageScreen } from '../screens/shop/MarketplacePageScreen';
import { SearchAlertsScreen } from '../screens/shop/SearchAlertsScreen';
import { useSessionStore } from '../store/sessionStore';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

/** By default, iOS 26 goes back on a swipe anywhere, which would compete with a drag of the studio's divider. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ExtensionPairing" component={ExtensionPairingScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="Grouping" component={GroupingScreen} />
          <Stack.Screen name="PhotoPicker" component={PhotoPickerScreen} />
          <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen name="MarketplaceConnect" component={MarketplaceConnectScreen} />
          <Stack.Screen name="BulkPrice" component={BulkPriceScreen} />
          <Stack.Screen name="LikeDrop" component={LikeDropScreen} />
          <Stack.Screen name="MarketplacePage" component={MarketplacePageScreen} />
          <Stack.Screen name="SearchAlerts" component={SearchAlertsScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
