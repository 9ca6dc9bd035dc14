import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { CheckState } from '../../domain/monitor/checkState';
import { buildOverview } from '../../domain/monitor/overview';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import type { CheckRunner } from '../../hooks/monitor/useCheckRunner';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useProfile } from '../../hooks/useProfile';
import { AutoCheckStatus } from '../alerts/AutoCheckStatus';
import { HeroTitle, HeroTopRow } from './HeroParts';
import { describeOverview } from './text/overviewText';

interface OverviewCardProps {
  checks: CheckState[];
  runner: CheckRunner;
}

export function OverviewCard({ checks, runner }: OverviewCardProps): ReactElement {
  const navigation = useNavigation();
  const wording = useCheckWording();
  const { mode, plateNumber } = useProfile();
  const { monitorPro } = useEntitlements();
  const { t } = wording;
  const isCandidate = mode === 'candidate';
  const overview = buildOverview(checks);
  const needsSetup = overview.state === 'setup';
  const { title, message, tone } = describeOverview(
    wording,
    overview,
    isCandidate ? checks[0] : undefined,
  );
  return (
    <HeroCard>
      <Column gap="sm">
        <HeroTopRow
          caption={t(
            isCandidate ? 'monitor.overview.candidateCaption' : 'monitor.overview.caption',
          )}
          plate={isCandidate ? null : plateNumber}
          onEditPlate={() => navigation.navigate('EditProfile', { focusField: 'plateNumber' })}
        />
        <HeroTitle title={title} tone={tone} />
        <Text color="onHero">{message}</Text>
      </Column>
      {needsSetup ? (
        <Button
          variant="accent"
          icon="add"
          label={t(
            isCandidate ? 'monitor.missing.application.action' : 'monitor.overview.setup.action',
          )}
          onPress={() =>
            navigation.navigate('EditProfile', {
              focusField: isCandidate ? 'applicationNumber' : 'tlcLicenseNumber',
            })
          }
        />
      ) : (
        <Button
          variant="accent"
          icon="refresh"
          label={t('monitor.checkAll')}
          {...runner.buttonProps}
        />
      )}
      {monitorPro && !needsSetup && <AutoCheckStatus />}
    </HeroCard>
  );
}
