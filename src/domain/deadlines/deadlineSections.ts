import { differenceInMonths } from 'date-fns/differenceInMonths';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { countDaysBetween, parseCalendarDate, type CalendarDate } from '../calendarDate';
import type { Deadline } from './deadline';

const DUE_SOON_DAY_COUNT = 14;
const MIN_COUNTDOWN_MONTH_COUNT = 3;
const deadlineStatuses = ['overdue', 'dueSoon', 'later', 'completed'] as const;

export type DeadlineStatus = (typeof deadlineStatuses)[number];

interface DeadlineSection {
  key: DeadlineStatus;
  data: Deadline[];
}

interface Countdown {
  unit: 'daysLate' | 'today' | 'days' | 'months';
  count: number;
}

export function getDeadlineStatus(
  { dueDate, completedAt }: Deadline,
  today: CalendarDate,
): DeadlineStatus {
  if (completedAt !== null) return 'completed';
  if (dueDate < today) return 'overdue';
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'later';
}

/** Open deadlines are sorted by due date, completed ones newest first. No section is empty. */
export function groupDeadlines(deadlines: Deadline[], today: CalendarDate): DeadlineSection[] {
  const deadlinesByStatus = groupBy(deadlines, (deadline) => getDeadlineStatus(deadline, today));
  return deadlineStatuses
    .filter((status) => status in deadlinesByStatus)
    .map((status) => ({
      key: status,
      data:
        status === 'completed'
          ? sortBy(deadlinesByStatus[status], 'completedAt').reverse()
          : sortBy(deadlinesByStatus[status], ['dueDate', 'createdAt']),
    }));
}

/** Months are rounded down, so the countdown never overstates the time left. */
export function getCountdown(dueDate: CalendarDate, today: CalendarDate): Countdown {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return { unit: 'daysLate', count: -dayCount };
  if (dayCount === 0) return { unit: 'today', count: 0 };
  const monthCount = differenceInMonths(parseCalendarDate(dueDate), parseCalendarDate(today));
  return monthCount < MIN_COUNTDOWN_MONTH_COUNT
    ? { unit: 'days', count: dayCount }
    : { unit: 'months', count: monthCount };
}
