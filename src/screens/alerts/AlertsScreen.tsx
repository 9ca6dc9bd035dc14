import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedPrompt } from '../../components/LockedPrompt';
import { Screen } from '../../components/Screen';
import { hasRemovedIdentifier, type CheckAlert, type SavedAlert } from '../../domain/alerts/alert';
import { useMarkAlertsRead, useSavedAlert } from '../../hooks/alerts/useAlerts';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { openCheck } from '../monitor/openCheck';
import { Inbox } from './Inbox';
import { RemovedIdentifierDialog } from './RemovedIdentifierDialog';

function UnlockedContent({ navigation, route }: ScreenProps<'Alerts'>): ReactElement {
  const pushedAlertId = route.params?.pushedAlertId;
  const pushedAlert = useSavedAlert(pushedAlertId);
  const profile = useProfile();
  const isFocused = useIsFocused();
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const [dialogAlert, setDialogAlert] = useState<CheckAlert | null>(null);

  const openAlert = useCallback(
    (alert: SavedAlert) => {
      navigation.setParams({ pushedAlertId: undefined });
      setDialogAlert(null);
      if (!alert.isRead) markAlertsRead({ alertId: alert.id });
      if (alert.kind === 'deadline') {
        navigation.navigate('DeadlineForm', { deadlineId: alert.deadlineId });
      } else if (hasRemovedIdentifier(alert, profile)) {
        setDialogAlert(alert);
      } else {
        openCheck(navigation, alert.checkKind);
      }
    },
    [markAlertsRead, navigation, profile],
  );

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The alert's arrival completes a tap.
    if (pushedAlert && isFocused) openAlert(pushedAlert);
  }, [isFocused, openAlert, pushedAlert]);

  return (
    <>
      <Inbox isAwaitingAlert={pushedAlertId !== undefined} onOpenAlert={openAlert} />
      {dialogAlert && (
        <RemovedIdentifierDialog alert={dialogAlert} onDismiss={() => setDialogAlert(null)} />
      )}
    </>
  );
}

export function AlertsScreen(props: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const { monitorPro } = useEntitlements();
  return (
    <Screen title={t('alerts.title')} scrollable={!monitorPro}>
      {monitorPro ? (
        <UnlockedContent {...props} />
      ) : (
        <LockedPrompt
          layout="screen"
          feature="monitorPro"
          title={t('alerts.locked.title')}
          message={t('alerts.locked.message')}
        />
      )}
    </Screen>
  );
}
