import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import type { CheckRunner } from '../../hooks/monitor/useCheckRunner';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { ConnectionBanners, FindingBanners } from './CheckBanners';
import { checkIcons, profileFieldByKind } from './checkKinds';
import { DetailSections } from './DetailSections';
import { HeroDates, HeroTitle, HeroTopRow } from './HeroParts';
import { ResultFooter } from './ResultFooter';
import { listResultSections } from './text/resultSections';
import { describeRequest, getBadge, summarizeRecord } from './text/resultText';
import type { ScreenCheck } from './useScreenCheck';

interface CheckScreenProps extends ScreenCheck {
  /** Follows the summary in the hero card. */
  heroContent?: ReactNode;
  /** Precedes the record's fields. */
  children?: ReactNode;
}

function CheckContent({
  check,
  savedResultsQuery,
  heroContent,
  children,
}: CheckScreenProps): ReactElement {
  const navigation = useNavigation();
  const wording = useCheckWording();
  const { t } = wording;
  const { kind, request, result } = check;

  if (!savedResultsQuery.data) return <QueryFallback queries={[savedResultsQuery]} />;
  if (!request) {
    return (
      <StateMessage
        icon={checkIcons[kind]}
        title={t(`monitor.missing.${kind}.title`)}
        message={t(`monitor.purposes.${kind}`)}
        action={{
          label: t(`monitor.missing.${kind}.action`),
          onPress: () =>
            navigation.navigate('EditProfile', { focusField: profileFieldByKind[kind] }),
        }}
      />
    );
  }
  if (!result) {
    if (check.isChecking) return <Skeleton />;
    return (
      <>
        <ConnectionBanners check={check} />
        <StateMessage
          icon={checkIcons[kind]}
          title={describeRequest(wording, request)}
          message={`${t('monitor.status.unchecked')}. ${t(`monitor.purposes.${kind}`)}`}
        />
      </>
    );
  }

  const { label, tone } = getBadge(wording, check);
  const summary = summarizeRecord(wording, result);
  const vehicle = result.kind === 'vehicle' ? result.vehicle : null;
  return (
    <>
      <ConnectionBanners check={check} />
      <HeroCard>
        <Column gap="sm">
          <HeroTopRow
            caption={
              vehicle
                ? t(`monitor.vehicleClasses.${vehicle.vehicleClass}`)
                : describeRequest(wording, request)
            }
            plate={vehicle?.plate}
          />
          <HeroTitle title={label} tone={tone} />
          {summary !== null && <Text color="onHero">{summary}</Text>}
        </Column>
        {heroContent}
        <HeroDates result={result} />
      </HeroCard>
      <FindingBanners check={check} />
      {children}
      <DetailSections sections={listResultSections(wording, result)} />
      <ResultFooter check={check} result={result} />
    </>
  );
}

export function CheckNowButton({ runner }: { runner: CheckRunner }): ReactElement {
  const { t } = useTranslation();
  return <Button icon="refresh" label={t('monitor.checkNow')} {...runner.buttonProps} />;
}

/** Shows one check in any state, from a missing identifier to a result. */
export function CheckScreen(props: CheckScreenProps): ReactElement {
  const { t } = useTranslation();
  const { check, runner } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  // The outcome appears at the top, and the button is within reach from any scroll position.
  useEffect(() => {
    if (runner.activeTrigger === 'button') scrollViewRef.current?.scrollTo({ y: 0 });
  }, [runner.activeTrigger]);

  return (
    <Screen
      title={t(`monitor.screenTitles.${check.kind}`)}
      refresh={runner.refresh}
      scrollViewRef={scrollViewRef}
      footer={check.request && <CheckNowButton runner={runner} />}
    >
      <CheckContent {...props} />
    </Screen>
  );
}
