import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { getApplicationProgress } from '../../domain/monitor/applicationProgress';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { ApplicationChecklist } from './ApplicationChecklist';
import { CheckScreen } from './CheckScreen';
import { DriverModeOffer } from './DriverModeOffer';
import { useScreenCheck } from './useScreenCheck';

export function ApplicationStatusScreen(): ReactElement {
  const { t, today } = useCheckWording();
  const screenCheck = useScreenCheck('application');
  const { result } = screenCheck.check;
  if (!result?.application) return <CheckScreen {...screenCheck} />;

  const { completeCount, totalCount, remainingDayCount } = getApplicationProgress(result, today);
  const isIncomplete = result.application.status === 'incomplete';
  const isPastDeadline = remainingDayCount !== null && remainingDayCount < 0;
  return (
    <CheckScreen
      {...screenCheck}
      heroContent={
        isIncomplete &&
        totalCount > 0 && (
          <ProgressBar
            progress={completeCount / totalCount}
            accessibilityLabel={t('monitor.application.checklist')}
            color="accent"
            trackColor="heroTrack"
          />
        )
      }
    >
      <DriverModeOffer result={result} />
      {isIncomplete && !isPastDeadline && (
        <Banner tone="info" message={t('monitor.application.explanations.incomplete')} />
      )}
      {!isIncomplete && remainingDayCount !== null && (
        <Banner
          tone="info"
          icon="time-outline"
          message={
            remainingDayCount > 0
              ? t('monitor.application.periodLeft', { count: remainingDayCount })
              : t('monitor.application.periodEnded')
          }
        />
      )}
      <ApplicationChecklist result={result} />
    </CheckScreen>
  );
}
