import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useRefreshAlerts } from '../hooks/alerts/useAlertDownload';
import { useMarkAlertsRead } from '../hooks/alerts/useAlerts';

/**
 * Opens the screen of a tapped reminder or push. A push goes through the inbox, which waits for
 * its data: the saved result could otherwise show "No issue found" after a suspension.
 */
export function useNotificationNavigation(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const refreshAlerts = useRefreshAlerts();
  const { mutate: markAlertsRead } = useMarkAlertsRead();

  useEffect(
    () =>
      push.onOpen(({ alertId, deadlineId }) => {
        if (typeof deadlineId === 'string') {
          markAlertsRead({ deadlineId });
          navigation.navigate('DeadlineForm', { deadlineId });
        } else if (typeof alertId === 'string') {
          void refreshAlerts();
          navigation.navigate('Alerts', { pushedAlertId: alertId });
        }
      }),
    [markAlertsRead, navigation, push, refreshAlerts],
  );
}
