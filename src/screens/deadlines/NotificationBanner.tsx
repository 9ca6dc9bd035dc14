import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import {
  useEnableNotifications,
  useNotificationPermission,
  useNotificationStatus,
  useOpenSystemSettings,
} from '../../hooks/deadlines/useNotifications';

/** Tells a Pro user why no notification will arrive, and offers the step that fixes it. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useNotificationStatus();
  const permission = useNotificationPermission().data;
  const { mutate: enableNotifications } = useEnableNotifications();
  const openSystemSettings = useOpenSystemSettings();

  if (status === 'off') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title={t('notifications.off.title')}
        message={t('notifications.off.message')}
        action={{ label: t('notifications.off.action'), onPress: enableNotifications }}
      />
    );
  }
  if (status !== 'blocked') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('notifications.blocked.title')}
      message={t('notifications.blocked.message')}
      action={
        permission === 'denied'
          ? { label: t('notifications.blocked.openSettings'), onPress: openSystemSettings }
          : { label: t('notifications.blocked.allow'), onPress: enableNotifications }
      }
    />
  );
}
