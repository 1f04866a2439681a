import { useNavigation } from '@react-navigation/native';

export const SHOP_TOOLS = [
  { route: 'BulkPrice', icon: 'pricetags-outline', usageKey: 'bulkPrice' },
  { route: 'LikeDrop', icon: 'heart-outline', usageKey: 'likeDrop' },
  { route: 'Messages', icon: 'chatbubble-ellipses-outline', usageKey: 'replySend' },
  { route: 'SearchAlerts', icon: 'notifications-outline', usageKey: 'savedSearches' },
] as const;

/** Returns a function that opens a shop tool. */
export function useToolNavigation(): (route: (typeof SHOP_TOOLS)[number]['route']) => void {
  const navigation = useNavigation();
  return (route) => {
    if (route === 'Messages') navigation.navigate('Tabs', { screen: route });
    else navigation.navigate(route);
  };
}
