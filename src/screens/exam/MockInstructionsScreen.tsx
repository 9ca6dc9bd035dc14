import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { MetricStrip } from '../../components/MetricStrip';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { toWholeMinutes } from '../../domain/exam/duration';
import { MOCK_QUESTION_COUNT } from '../../domain/exam/mockDraw';
import { MOCK_DURATION_MS } from '../../domain/exam/mockSession';
import { PASSING_PERCENTAGE } from '../../domain/exam/score';
import { useStartMock, useUnfinishedMock } from '../../hooks/exam/useMockSession';
import type { ScreenProps } from '../../navigation/routes';
import { UnfinishedMockBanner } from './UnfinishedMockBanner';

const rules = [
  { name: 'feedback', icon: 'eye-off-outline' },
  { name: 'flags', icon: 'flag-outline' },
  { name: 'timer', icon: 'timer-outline' },
  { name: 'resume', icon: 'save-outline' },
] as const;

function MockInstructions(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <Text role="heading" variant="heading" color="onHero">
            {t('exam.mock.heading')}
          </Text>
          <Text color="onHero">
            {t('exam.mock.introduction')} {t('exam.practiceOnly')}
          </Text>
        </Column>
      </HeroCard>
      <MetricStrip
        metrics={[
          { value: String(MOCK_QUESTION_COUNT), label: t('exam.mock.questions') },
          {
            value: t('exam.minutes', { minutes: toWholeMinutes(MOCK_DURATION_MS) }),
            label: t('exam.mock.timeLimit'),
          },
          { value: `${PASSING_PERCENTAGE}%`, label: t('exam.passingMark') },
        ]}
      />
      <SectionTitle>{t('exam.mock.rulesTitle')}</SectionTitle>
      <Card>
        <Column gap="lg">
          {rules.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <IconTile icon={icon} size={40} />
              <Text>{t(`exam.mock.rules.${name}`)}</Text>
            </Row>
          ))}
        </Column>
      </Card>
    </>
  );
}

export function MockInstructionsScreen({
  navigation,
}: ScreenProps<'MockInstructions'>): ReactElement {
  const { t } = useTranslation();
  const unfinishedQuery = useUnfinishedMock();
  const startMock = useStartMock();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const isStarting = startMock.isPending || startMock.isSuccess;
  const unfinishedSession = isStarting ? null : unfinishedQuery.data;
  const openExam = (): void => navigation.replace('MockExam');
  const startExam = (): void => {
    setIsConfirmingRestart(false);
    startMock.mutate(undefined, { onSuccess: openExam });
  };

  if (unfinishedSession === undefined) {
    return (
      <Screen title={t('exam.mock.title')}>
        <QueryFallback queries={[unfinishedQuery]} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('exam.mock.title')}
      footer={
        unfinishedSession ? (
          <Button label={t('exam.mock.resume')} onPress={openExam} />
        ) : (
          <Button label={t('exam.mock.start')} loading={isStarting} onPress={startExam} />
        )
      }
    >
      {unfinishedSession && (
        <UnfinishedMockBanner
          session={unfinishedSession}
          action={{
            label: t('exam.mock.restart.action'),
            onPress: () => setIsConfirmingRestart(true),
          }}
        />
      )}
      <MockInstructions />
      {isConfirmingRestart && (
        <ConfirmDialog
          destructive
          title={t('exam.mock.restart.title')}
          message={t('exam.mock.restart.message')}
          confirmLabel={t('exam.mock.restart.confirm')}
          onConfirm={startExam}
          onDismiss={() => setIsConfirmingRestart(false)}
        />
      )}
    </Screen>
  );
}
