import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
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

type PaidRouteName = 'MockInstructions' | 'WeakTopics';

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

/** Without the unlock, the returned function opens the Paywall, and the route after a purchase. */
function useOpenPaidRoute(): (routeName: PaidRouteName) => void {
  const navigation = useNavigation();
  const { examUnlock } = useEntitlements();
  const pendingRouteNameRef = useRef<PaidRouteName | null>(null);
  useFocusEffect(
    useCallback(() => {
      const routeName = pendingRouteNameRef.current;
      pendingRouteNameRef.current = null;
      if (routeName && examUnlock) navigation.navigate(routeName);
    }, [examUnlock, navigation]),
  );
  return (routeName) => {
    if (examUnlock) return navigation.navigate(routeName);
    pendingRouteNameRef.current = routeName;
    navigation.navigate('Paywall', { feature: 'examUnlock' });
  };
}

export function ExamShortcuts({ topics }: { topics: TopicProgress[] }): ReactElement {
  const { t } = useTranslation();
  const { examUnlock } = useEntitlements();
  const weakTopicCount = listWeakTopics(topics).length;
  const openPaidRoute = useOpenPaidRoute();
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
