import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useAlertDownload } from '../../hooks/alerts/useAlertDownload';
import { useDailyRunStatus } from '../../hooks/alerts/useMonitoringState';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useIsOnline } from '../../hooks/useIsOnline';
import { HeroCaption } from '../monitor/HeroParts';

// With less width than this beside the plate, the status takes a line of its own.
const MIN_STATUS_WIDTH = 140;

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
  // After days without a launch the saved run is old, which is no fault unless the download fails.
  const isFirstAttempt = isFetching && errorUpdatedAt <= dataUpdatedAt;

  if (!status || (status.state === 'unconfirmed' && isFirstAttempt)) {
    return <StatusCaption title={title} detail={t('alerts.autoCheck.updating')} />;
  }
  switch (status.state) {
    case 'notStarted':
      return (
        <StatusCaption
          title={t('alerts.autoCheck.notStarted')}
          detail={t(isOnline ? 'alerts.autoCheck.connecting' : 'alerts.autoCheck.offline')}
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
        <Column style={styles.warning}>
          <StatusChip
            tone="warning"
            label={t(`alerts.autoCheck.${status.state}`, { date: formatMonthDay(status.since) })}
          />
        </Column>
      );
  }
}

/** Tells a subscriber, inside Monitor's hero card, whether the daily checks are running. */
export function AutoCheckStatus(): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column accessible style={[styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
      <StatusContent />
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexShrink: 1, marginBottom: spacing.xs },
  warning: { marginRight: spacing.xs },
});
