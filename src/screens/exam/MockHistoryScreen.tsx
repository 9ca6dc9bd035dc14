import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, screenContentStyle } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StateMessage } from '../../components/StateMessage';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { toWholeMinutes } from '../../domain/exam/duration';
import type { MockSummary } from '../../domain/exam/mockSession';
import { assessReadiness, type Readiness } from '../../domain/exam/readiness';
import { getPercentage, isPassingScore } from '../../domain/exam/score';
import { useMockHistory } from '../../hooks/exam/useMockResults';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { ScoreChart } from './ScoreChart';

function HistoryOverview({
  summaries,
  readiness,
}: {
  summaries: MockSummary[];
  readiness: Readiness;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <HeroCard>
        <Column gap="xs">
          <Text role="heading" variant="heading" color="onHero">
            {t(`exam.readiness.${readiness}.title`)}
          </Text>
          <Text color="onHero">{t(`exam.readiness.${readiness}.message`)}</Text>
        </Column>
        <Text variant="caption" color="onHero">
          {t('exam.readiness.disclaimer')}
        </Text>
      </HeroCard>
      <Card>
        <Text variant="cardTitle">{t('exam.history.chartTitle')}</Text>
        <ScoreChart scores={summaries} />
      </Card>
      <SectionTitle>{t('exam.history.exams')}</SectionTitle>
    </Column>
  );
}

function HistoryCard({ summary }: { summary: MockSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isPassing = isPassingScore(summary);
  return (
    <Card onPress={() => navigation.navigate('MockResult', { sessionId: summary.id })}>
      <Row>
        <Column fill gap="xs">
          <Row wrap>
            <Text variant="screenTitle">{getPercentage(summary)}%</Text>
            <StatusChip
              tone={isPassing ? 'success' : 'warning'}
              label={t(isPassing ? 'exam.history.passing' : 'exam.history.failing')}
            />
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {t('exam.history.detail', {
              date: formatDate(summary.submittedAt),
              part: summary.correctCount,
              total: summary.totalCount,
              minutes: toWholeMinutes(summary.elapsedMs),
            })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Row>
    </Card>
  );
}

export function MockHistoryScreen({ navigation }: ScreenProps<'MockHistory'>): ReactElement {
  const { t } = useTranslation();
  const historyQuery = useMockHistory();
  const summaries = historyQuery.data;
  const readiness = summaries && assessReadiness(summaries);
  const startAction = {
    label: t('exam.mock.take'),
    onPress: () => navigation.navigate('MockInstructions'),
  };

  if (!readiness) {
    return (
      <Screen title={t('exam.history.title')}>
        {summaries ? (
          <StateMessage
            icon="stats-chart-outline"
            title={t('exam.history.empty.title')}
            message={t('exam.history.empty.message')}
            action={startAction}
          />
        ) : (
          <QueryFallback queries={[historyQuery]} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t('exam.history.title')} scrollable={false} footer={<Button {...startAction} />}>
      <FlatList
        data={summaries}
        renderItem={({ item }) => <HistoryCard summary={item} />}
        ListHeaderComponent={<HistoryOverview summaries={summaries} readiness={readiness} />}
        contentContainerStyle={screenContentStyle}
      />
    </Screen>
  );
}
