import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Recommendation } from '../../domain/exam/progress';
import { getPercentage } from '../../domain/exam/score';
import { categoryIcons } from './categoryIcons';

interface NextStep {
  icon: IconName;
  title: string;
  reason: string;
  onPress: () => void;
}

function useNextStep(recommendation: Recommendation): NextStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (recommendation.kind === 'mockExam') {
    return {
      icon: 'timer-outline',
      title: t('exam.mock.take'),
      reason: t('exam.recommendation.mockExam'),
      onPress: () => navigation.navigate('MockInstructions'),
    };
  }
  const { kind, topic } = recommendation;
  return {
    icon: categoryIcons[topic.category],
    title: t(`exam.categories.${topic.category}`),
    reason:
      kind === 'weakTopic'
        ? t('exam.recommendation.weakTopic', { percentage: getPercentage(topic) })
        : t('exam.recommendation.newTopic', { count: topic.questionCount - topic.seenCount }),
    onPress: () => navigation.navigate('Practice', { category: topic.category }),
  };
}

export function RecommendationCard({
  recommendation,
}: {
  recommendation: Recommendation;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, title, reason, onPress } = useNextStep(recommendation);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile
          icon={icon}
          size={40}
          tone={recommendation.kind === 'weakTopic' ? 'warning' : 'info'}
        />
        <Column fill>
          <Text variant="captionStrong" color="primary">
            {t('exam.recommendation.title')}
          </Text>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {reason}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Row>
    </Card>
  );
}
