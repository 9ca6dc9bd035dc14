import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { MOCK_QUESTION_COUNT } from '../../domain/exam/mockDraw';
import { listWeakTopics, type TopicProgress } from '../../domain/exam/progress';
import { useEntitlements } from '../../hooks/billing/useEntitlements';

const MIN_TILE_WIDTH = 120;

interface ShortcutTileProps {
  icon: IconName;
  title: string;
  description: string;
  isLocked: boolean;
  onPress: () => void;
}

function ShortcutTile({
  icon,
  title,
  description,
  isLocked,
  onPress,
}: ShortcutTileProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const caption = isLocked ? t('common.locked') : description;
  return (
    <Card
      accessibilityLabel={`${title}, ${caption}`}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}
    >
      <Row justify="space-between" align="flex-start">
        <IconTile icon={icon} />
        {isLocked && <Icon name="lock-closed" size={16} color="onSurfaceVariant" />}
      </Row>
      <Column>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

export function ExamShortcuts({ topics }: { topics: TopicProgress[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { examUnlock } = useEntitlements();
  const weakTopicCount = listWeakTopics(topics).length;
  const openPaidRoute = (routeName: 'MockInstructions' | 'WeakTopics'): void => {
    if (examUnlock) navigation.navigate(routeName);
    else navigation.navigate('Paywall', { feature: 'examUnlock', nextRouteName: routeName });
  };
  return (
    <Row wrap gap="md" align="stretch">
      <ShortcutTile
        icon="timer-outline"
        title={t('exam.mock.title')}
        description={t('exam.questionCount', { count: MOCK_QUESTION_COUNT })}
        isLocked={!examUnlock}
        onPress={() => openPaidRoute('MockInstructions')}
      />
      <ShortcutTile
        icon="trending-up-outline"
        title={t('exam.weakTopics.title')}
        description={
          weakTopicCount > 0
            ? t('exam.home.weakTopicCount', { count: weakTopicCount })
            : t('exam.home.noWeakTopics')
        }
        isLocked={!examUnlock}
        onPress={() => openPaidRoute('WeakTopics')}
      />
    </Row>
  );
}
