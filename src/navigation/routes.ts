import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Linking } from 'react-native';

export type TabRoutes = {
  Items: undefined;
  Shop: undefined;
  Home: undefined;
  Messages: undefined;
  Settings: undefined;
};

export type PlansReason = 'freeListingsUsed' | 'generationsUsed' | 'batchExceedsQuota' | 'dailyFreeLimit';

export type RootRoutes = {
  /** `token` comes from a sign-in link. */
  Welcome: { token?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MarketplaceConnect: undefined;
  MarketplacePage: { url: string; title: string };
  PhotoPicker: { batchId?: string } | undefined;
  Grouping: { batchId: string };
  BatchReview: { batchId: string };
  ItemEditor: { itemId: string };
  BulkPrice: undefined;
  LikeDrop: undefined;
  SearchAlerts: undefined;
  Thread: { threadId: string };
  Plans: { reason: PlansReason } | undefined;
  ExtensionPairing: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can merge.
    interface RootParamList extends RootRoutes {}
  }
}

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['hemlist://'],
  // The default has a 150 ms timeout, which drops the sign-in link of a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  // React Navigation would also accept any route name as a path, which lets a link load any URL in MarketplacePage.
  filter: (url) => /^hemlist:\/\/(sign-in|plans|(items|batches)\/[\w-]+)(\?|$)/.test(url),
  config: {
    initialRouteName: 'Tabs',
    screens: { Welcome: 'sign-in', BatchReview: 'batches/:batchId', ItemEditor: 'items/:itemId', Plans: 'plans' },
  },
};
