import type { ReactElement } from 'react';

import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useAlertDownload } from '../../hooks/alerts/useAlertDownload';
import { useDailyRunStatus } from '../../hooks/alerts/useMonitoringState';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useIsOnline } from '../../hooks/useIsOnline';
import { HeroCaption, HeroFooter } from '../monitor/HeroParts';

function StatusCaption({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <>
      <Text variant="captionStrong" color="onHero">
        {title}
      </Text>
      <HeroCaption>{detail}</HeroCaption>
    </>
  );
}

function StatusContent(): ReactElement {
  const { t, formatMonthDay, formatRecentTime } = useCheckWording();
  const status = useDailyRunStatus();
  const isOnline = useIsOnline();
  const { isFetching, dataUpdatedAt, errorUpdatedAt } = useAlertDownload();
  const title = t('alerts.autoCheck.title');
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  const connectionState = hasFailed ? 'retrying' : 'connecting';
  // After days without a launch the saved run is old, which is no fault unless the download fails.
  const isFirstAttempt = isFetching && !hasFailed;

  if (!status || (status.state === 'unconfirmed' && isFirstAttempt)) {
    return <StatusCaption title={title} detail={t('alerts.autoCheck.updating')} />;
  }
  switch (status.state) {
    case 'notStarted':
      return (
        <StatusCaption
          title={t('alerts.autoCheck.notStarted')}
          detail={t(`alerts.autoCheck.${isOnline ? connectionState : 'offline'}`)}
        />
      );
    case 'active':
      return (
        <StatusCaption
          title={title}
          detail={
            status.lastRunAt
              ? t('alerts.autoCheck.lastRun', { time: formatRecentTime(status.lastRunAt) })
              : t('alerts.autoCheck.firstRun')
          }
        />
      );
    case 'overdue':
    case 'unconfirmed':
      return (
        <StatusChip
          tone="warning"
          label={t(`alerts.autoCheck.${status.state}`, { date: formatMonthDay(status.since) })}
        />
      );
  }
}

/** Tells a subscriber, inside Monitor's hero card, whether the daily checks are running. */
export function AutoCheckStatus(): ReactElement {
  return (
    <HeroFooter>
      <StatusContent />
    </HeroFooter>
  );
}
