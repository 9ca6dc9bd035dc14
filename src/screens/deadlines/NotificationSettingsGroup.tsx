import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import {
  useEnableNotifications,
  useNotificationStatus,
} from '../../hooks/deadlines/useNotifications';
import { useUpdateReminderPreferences } from '../../hooks/deadlines/useReminderPreferences';
import { NotificationBanner } from './NotificationBanner';
import { ProSwitchRow } from './ProSwitchRow';

export function NotificationSettingsGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useNotificationStatus();
  const enableNotifications = useEnableNotifications();
  const updatePreferences = useUpdateReminderPreferences();
  const isLocked = status === 'locked';
  return (
    <>
      <ListGroup>
        <ProSwitchRow
          title={t('notifications.toggle.title')}
          description={t('notifications.toggle.description')}
          value={status === 'on' || status === 'blocked' || enableNotifications.isPending}
          onChange={(enabled) =>
            enabled ? enableNotifications.mutate() : updatePreferences.mutate({ enabled })
          }
        />
        <ListRow
          icon="alarm-outline"
          title={t('notifications.link.title')}
          description={t('notifications.link.description')}
          trailingIcon={isLocked ? 'lock-closed-outline' : undefined}
          onPress={() =>
            isLocked
              ? navigation.navigate('Paywall', { feature: 'monitorPro' })
              : navigation.navigate('ReminderSettings')
          }
        />
      </ListGroup>
      {status === 'blocked' && <NotificationBanner />}
    </>
  );
}
