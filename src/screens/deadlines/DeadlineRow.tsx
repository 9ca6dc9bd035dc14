import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Deadline } from '../../domain/deadlines/deadline';
import { useColors } from '../../hooks/useColors';
import { useFormatters } from '../../hooks/useFormatters';
import { DeadlineChip } from './DeadlineChip';
import { deadlineIcons } from './deadlineIcons';

interface DeadlineRowProps {
  deadline: Deadline;
  today: CalendarDate;
  onOpen: () => void;
  onToggleCompletion: () => void;
  onRequestDeletion: () => void;
}

export function DeadlineRow({
  deadline,
  today,
  onOpen,
  onToggleCompletion,
  onRequestDeletion,
}: DeadlineRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatWeekdayDate } = useFormatters();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const { type, title, dueDate } = deadline;
  const isCompleted = deadline.completedAt !== null;
  const isDueThisYear = dueDate.slice(0, 4) === today.slice(0, 4);

  return (
    <Animated.View entering={FadeIn.duration(200)}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
        onSwipeableClose={() => (isSwipingRef.current = false)}
        onSwipeableWillOpen={() => {
          swipeableRef.current?.close();
          onRequestDeletion();
        }}
        renderRightActions={() => (
          <Column
            align="center"
            justify="center"
            style={[styles.deleteIndicator, { backgroundColor: colors.error }]}
          >
            <Icon name="trash-outline" size={24} color="onPrimary" />
          </Column>
        )}
      >
        <Card style={styles.card}>
          <Touchable
            // The row follows the pointer, so the release that ends a swipe is still inside it.
            onPress={() => {
              if (!isSwipingRef.current) onOpen();
            }}
            accessibilityActions={[{ name: 'delete', label: t('deadlines.deletion.action') }]}
            onAccessibilityAction={onRequestDeletion}
            style={styles.summary}
          >
            <IconTile icon={deadlineIcons[type]} tone={isCompleted ? 'neutral' : 'info'} />
            <Column fill gap="xs">
              <Text variant="cardTitle" color={isCompleted ? 'onSurfaceVariant' : 'onSurface'}>
                {title}
              </Text>
              <Row wrap style={styles.details}>
                <DeadlineChip deadline={deadline} today={today} />
                {!isCompleted && (
                  <Text variant="caption" color="onSurfaceVariant">
                    {isDueThisYear ? formatWeekdayDate(dueDate) : formatDate(dueDate)}
                  </Text>
                )}
              </Row>
            </Column>
          </Touchable>
          <Touchable
            role="checkbox"
            aria-checked={isCompleted}
            aria-label={t('deadlines.completion.checkboxLabel', { title })}
            onPress={onToggleCompletion}
            style={styles.checkbox}
          >
            <Icon
              name={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              color={isCompleted ? 'primary' : 'controlOutline'}
            />
          </Touchable>
        </Card>
      </Swipeable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
  },
  details: { rowGap: spacing.xs },
  checkbox: { justifyContent: 'center', paddingLeft: spacing.sm, paddingRight: spacing.md },
  deleteIndicator: { width: 80, marginLeft: spacing.sm, borderRadius: radii.card },
});
