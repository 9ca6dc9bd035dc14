import type { ReactElement } from 'react';

import { Footnote } from '../../components/Footnote';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { checkKindsByMode } from '../../domain/monitor/checkRequests';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useNotificationStatus } from '../../hooks/deadlines/useNotifications';
import { useCheckRunner } from '../../hooks/monitor/useCheckRunner';
import { useCheckStates } from '../../hooks/monitor/useCheckStates';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useProfile } from '../../hooks/useProfile';
import { AlertsButton } from '../alerts/AlertsButton';
import { NotificationBanner } from '../deadlines/NotificationBanner';
import { LapseNotice } from '../settings/LapseNotice';
import { ApplicationChecklist } from './ApplicationChecklist';
import { OfflineBanner } from './CheckBanners';
import { CheckCard, EmptyCheckCard } from './CheckCard';
import { DriverModeOffer } from './DriverModeOffer';
import { LockedProCard } from './LockedProCard';
import { OverviewCard } from './OverviewCard';
import { describeOutcome } from './text/resultText';

export function MonitorScreen(): ReactElement {
  const wording = useCheckWording();
  const { mode } = useProfile();
  const { monitorPro } = useEntitlements();
  const notificationStatus = useNotificationStatus();
  const { checkStates, savedResultsQuery } = useCheckStates();
  const checks = checkKindsByMode[mode].map((kind) => checkStates[kind]);
  const runner = useCheckRunner(
    checks,
    checks.map((check) => describeOutcome(wording, check)).join('\n'),
  );

  return (
    <Screen
      kind="tab"
      title={wording.t('common.tabs.Monitor')}
      headerAction={<AlertsButton />}
      refresh={runner.refresh}
    >
      {savedResultsQuery.data ? (
        <>
          <OfflineBanner hasResults={checks.some(({ result }) => result)} />
          <OverviewCard checks={checks} runner={runner} />
          <LapseNotice />
          {notificationStatus === 'blocked' && <NotificationBanner />}
          <DriverModeOffer result={checkStates.application.result} />
          {checks.map((check) =>
            check.request ? (
              <CheckCard key={check.kind} check={check} request={check.request} />
            ) : (
              <EmptyCheckCard key={check.kind} kind={check.kind} />
            ),
          )}
          {mode === 'candidate' && <ApplicationChecklist result={checkStates.application.result} />}
          <Footnote>{wording.t('monitor.disclaimers.tlc')}</Footnote>
          {!monitorPro && <LockedProCard />}
        </>
      ) : (
        <QueryFallback queries={[savedResultsQuery]} />
      )}
    </Screen>
  );
}
