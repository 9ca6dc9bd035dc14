import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import type { Tone } from '../../constants/theme';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Deadline } from '../../domain/deadlines/deadline';
import {
  getCountdown,
  getDeadlineStatus,
  type DeadlineStatus,
} from '../../domain/deadlines/deadlineSections';
import { useFormatters } from '../../hooks/useFormatters';

// A completed deadline is gray, because green is reserved for what a public record confirms.
const statusAppearances: Record<DeadlineStatus, { tone: Tone; icon?: IconName }> = {
  overdue: { tone: 'error', icon: 'alert-circle' },
  dueSoon: { tone: 'warning', icon: 'time-outline' },
  later: { tone: 'neutral' },
  completed: { tone: 'neutral', icon: 'checkmark' },
};

export function DeadlineChip({
  deadline,
  today,
}: {
  deadline: Deadline;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { unit, count } = getCountdown(deadline.dueDate, today);
  const label = deadline.completedAt
    ? t('deadlines.completedOn', { date: formatMonthDay(deadline.completedAt) })
    : t(`deadlines.countdown.${unit}`, { count });
  return <StatusChip label={label} {...statusAppearances[getDeadlineStatus(deadline, today)]} />;
}
