import { countDaysBetween, type CalendarDate } from '../calendarDate';
import type { ApplicationResult } from './checks';

interface ApplicationProgress {
  completeCount: number;
  totalCount: number;
  /** Negative past day 90. Null for a decided or undated application. */
  remainingDayCount: number | null;
}

export function getApplicationProgress(
  { application, deadlineDate }: ApplicationResult,
  today: CalendarDate,
): ApplicationProgress {
  const requirements = application?.requirements ?? [];
  return {
    completeCount: requirements.filter(({ status }) => status === 'complete').length,
    totalCount: requirements.length,
    remainingDayCount: deadlineDate === null ? null : countDaysBetween(today, deadlineDate),
  };
}
