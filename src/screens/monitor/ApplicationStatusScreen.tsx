import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { ApiSchemas } from '../../domain/apiSchemas';
import { getApplicationProgress } from '../../domain/monitor/applicationProgress';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { CheckScreen } from './CheckScreen';
import { DriverModeOffer } from './DriverModeOffer';
import { useScreenCheck } from './useScreenCheck';

const chipPropsByStatus = {
  needed: { tone: 'warning', icon: 'ellipse-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
  complete: { tone: 'success' },
} as const;

function Checklist({ requirements }: { requirements: ApiSchemas['Requirement'][] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('monitor.application.checklist')}</SectionTitle>
      <ListGroup>
        {sortBy(requirements, ({ status }) => status === 'complete').map(({ code, status }) => (
          <Row key={code} accessible wrap style={styles.requirement}>
            <Text variant="bodyStrong" style={styles.requirementName}>
              {t(`monitor.application.requirements.${code}`)}
            </Text>
            <StatusChip
              label={t(`monitor.application.requirementStatuses.${status}`)}
              {...chipPropsByStatus[status]}
            />
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

export function ApplicationStatusScreen(): ReactElement {
  const { t, today } = useCheckWording();
  const screenCheck = useScreenCheck('application');
  const { result } = screenCheck.check;
  if (!result?.application) return <CheckScreen {...screenCheck} />;

  const { status, requirements } = result.application;
  const { completeCount, totalCount, remainingDayCount } = getApplicationProgress(result, today);
  const isIncomplete = status === 'incomplete';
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
      {totalCount > 0 && <Checklist requirements={requirements} />}
    </CheckScreen>
  );
}

const styles = StyleSheet.create({
  requirement: { paddingVertical: spacing.md },
  requirementName: { flexGrow: 1, flexBasis: '60%' },
});
