import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { sendAllLayouts } from '../../store/batches/groupActions';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** Sends the group edits that were made offline. It waits for focus, since an open Grouping can still undo them. */
export function useLayoutSync(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isOnline && isFocused) void sendAllLayouts(services);
  }, [services, isOnline, isFocused]);
}
