import { useMutation, useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '../../services/device/notifications';
import { requestNotificationPermission } from '../../store/alerts/matchNotifications';
import { useServices } from '../useServices';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined while it is being read or asked for. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** Reads the permission again on each return to the app, which can be from the system settings. */
export function useNotificationPermission(): PermissionState {
  const { device, queryClient } = useServices();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => device.notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestNotificationPermission(device.notifications),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  return { permission: isPending ? undefined : data, requestPermission: () => mutate() };
}
