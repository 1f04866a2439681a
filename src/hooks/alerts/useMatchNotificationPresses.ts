import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { matchDataSchema } from '../../store/alerts/matchNotifications';
import { useListingNavigation } from '../shop/useListingNavigation';
import { useServices } from '../useServices';

/** Opens the match of a pressed notification, or Search Alerts for a notification about several. */
export function useMatchNotificationPresses(): void {
  const { device } = useServices();
  const navigation = useNavigation();
  const openListing = useListingNavigation();

  useEffect(
    () =>
      device.notifications.addPressListener((data) => {
        const match = matchDataSchema.safeParse(data).data;
        if (match) openListing(match.listingId, match.title);
        else navigation.navigate('SearchAlerts');
      }),
    [device, navigation, openListing],
  );
}
