import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { getChannelNames } from '../../i18n/notificationText';
import type { NotificationPermission } from '../../services/push/push';
import { useEntitlements } from '../billing/useEntitlements';
import { useReminderPreferences, useUpdateReminderPreferences } from './useReminderPreferences';

/** `locked`: no Pro. `off`: the app's switch is off. `blocked`: the system permission is missing. */
type NotificationStatus = 'locked' | 'off' | 'blocked' | 'on';

const permissionQueryKey = ['notificationPermission'];

/** Refetches on every return to the foreground, since the user can change it in system settings. */
export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { push } = useServices();
  return useQuery({
    queryKey: permissionQueryKey,
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
  });
}

/** Returns undefined until the preferences and the permission are read. */
export function useNotificationStatus(): NotificationStatus | undefined {
  const { monitorPro } = useEntitlements();
  const preferences = useReminderPreferences().data;
  const permission = useNotificationPermission().data;
  if (!monitorPro) return 'locked';
  if (!preferences || !permission) return undefined;
  if (!preferences.enabled) return 'off';
  return permission === 'granted' ? 'on' : 'blocked';
}

/**
 * Shows the system's permission prompt and turns on reminders and alerts. The preference is saved
 * after a refusal too, so that a later grant in system settings needs no further step.
 */
export function useEnableNotifications(): UseMutationResult<NotificationPermission, Error, void> {
  const { push } = useServices();
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const updatePreferences = useUpdateReminderPreferences();
  return useMutation({
    mutationFn: async () => {
      await push.configureChannels(getChannelNames(t));
      const permission = await push.requestPermission();
      queryClient.setQueryData(permissionQueryKey, permission);
      await updatePreferences.mutateAsync({ enabled: true });
      return permission;
    },
  });
}

export function useOpenSystemSettings(): () => void {
  const { push } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  return () => {
    push
      .openSystemSettings()
      .catch(() => showToast({ message: t('notifications.blocked.openFailed') }));
  };
}
