import { useMutation, useQuery } from '@tanstack/react-query';

import { DEVICE_QUERY_OPTIONS } from '@/api/deviceQueryOptions';
import type { NotificationAccess } from '@/device/LocalNotifier';

import { useServices } from './useAppRuntime';
import { useErrorToast } from './useErrorText';

/** `requestAccess` shows the system prompt, or opens Settings once the system allows no prompt. */
export function useNotificationAccess(): {
  access: NotificationAccess | undefined;
  requestAccess: () => void;
} {
  const services = useServices();
  const showError = useErrorToast();
  const { data: access, refetch } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['notificationAccess'],
    queryFn: () => services.notifier.getAccess(),
    // Read again on each return to the app, because the rider can change it in Settings.
    staleTime: 0,
  });
  const request = useMutation({
    async mutationFn() {
      await (access === 'denied' ? services.openAppSettings() : services.notifier.requestAccess());
      await refetch();
    },
    onError: showError,
  });
  return { access, requestAccess: () => request.mutate() };
}
