import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { useDeviceLocaleSync } from '../hooks/account/useDeviceLocaleSync';
import { useLayoutSync } from '../hooks/batches/useLayoutSync';
import { usePhotoPickRecovery } from '../hooks/batches/usePhotoPickRecovery';
import { useUploadQueue } from '../hooks/batches/useUploadQueue';
import { useItemSync } from '../hooks/items/useItemSync';
import { useMarketplacePrompt } from '../hooks/onboarding/useMarketplacePrompt';
import { useShopChecks } from '../hooks/shop/useShopChecks';
import { useUnreadThreadCount } from '../hooks/shop/useUnreadThreadCount';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ItemsScreen } from '../screens/items/ItemsScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { useTheme } from '../theme/theme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Items: 'shirt',
  Shop: 'storefront',
  Home: 'home',
  Messages: 'chatbubbles',
  Settings: 'settings',
} as const;
const TAB_BAR_HEIGHT = 60;

/** Stays mounted for as long as an account is signed in, so it also runs that account's background work. */
export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, spacing, typography } = useTheme();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const unreadThreadCount = useUnreadThreadCount();

  useLiveUpdates();
  useUploadQueue();
  usePhotoPickRecovery();
  useLayoutSync();
  useItemSync();
  useShopChecks();
  useDeviceLocaleSync();
  useMarketplacePrompt();

  return (
    <Tabs.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            color={focused ? 'primary' : 'secondaryText'}
            size={22}
          />
        ),
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [
          typography.badge,
          { marginHorizontal: -spacing.sm, maxWidth: undefined, fontFamily: undefined },
        ],
        tabBarBadgeStyle: { color: colors.onPrimary, fontSize: typography.badge.fontSize },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset, paddingTop: spacing.xs, paddingBottom: bottomInset },
      })}
    >
      <Tabs.Screen name="Items" component={ItemsScreen} />
      <Tabs.Screen name="Shop" component={ShopScreen} />
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadThreadCount || undefined }}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
