import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useUnreadAlertCount } from '../../hooks/alerts/useAlerts';

export function AlertsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={unreadCount}
      accessibilityLabel={
        unreadCount > 0 ? t('alerts.buttonLabel', { count: unreadCount }) : t('alerts.title')
      }
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
