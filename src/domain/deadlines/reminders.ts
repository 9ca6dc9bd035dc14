import { setHours } from 'date-fns/setHours';
import sortBy from 'lodash/sortBy';

import { addCalendarDays, parseCalendarDate, type CalendarDate } from '../calendarDate';
import type { Deadline } from './deadline';
import type { ReminderPreferences } from './reminderPreferences';

export const REMINDER_HOUR = 9;
/** iOS holds at most 64 pending notifications for an app. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;

export interface Reminder {
  /** Stable for one deadline, due date and offset. */
  id: string;
  deadlineId: string;
  deadlineTitle: string;
  dueDate: CalendarDate;
  offsetDays: number;
  /** An ISO timestamp in UTC. */
  triggerAt: string;
}

export interface ReminderText {
  title: string;
  body: string;
}

export type ScheduledReminder = Reminder & ReminderText;

/** Returns 9, or the end of quiet hours that cover 09:00. */
export function getDeliveryHour({
  quietHoursEnabled,
  quietHourStart,
  quietHourEnd,
}: ReminderPreferences): number {
  const hasStarted = quietHourStart <= REMINDER_HOUR;
  const hasNotEnded = REMINDER_HOUR < quietHourEnd;
  const spansMidnight = quietHourEnd < quietHourStart;
  const isQuiet = spansMidnight ? hasStarted || hasNotEnded : hasStarted && hasNotEnded;
  return quietHoursEnabled && isQuiet ? quietHourEnd : REMINDER_HOUR;
}

function toLocalTimestamp(date: CalendarDate, hour: number): string {
  return setHours(parseCalendarDate(date), hour).toISOString();
}

function getTriggerTime(
  dueDate: CalendarDate,
  offsetDays: number,
  preferences: ReminderPreferences,
): string {
  const date = addCalendarDays(dueDate, -offsetDays);
  const hour = getDeliveryHour(preferences);
  if (hour >= REMINDER_HOUR) return toLocalTimestamp(date, hour);
  // Quiet hours end on the next day. On the due date that is too late, so the reminder precedes them.
  return offsetDays > 0
    ? toLocalTimestamp(addCalendarDays(date, 1), hour)
    : toLocalTimestamp(date, preferences.quietHourStart - 1);
}

function listReminders(deadline: Deadline, preferences: ReminderPreferences): Reminder[] {
  if (deadline.completedAt !== null) return [];
  return deadline.reminderOffsetsDays.map((offsetDays) => ({
    id: `${deadline.id}:${deadline.dueDate}:${offsetDays}`,
    deadlineId: deadline.id,
    deadlineTitle: deadline.title,
    dueDate: deadline.dueDate,
    offsetDays,
    triggerAt: getTriggerTime(deadline.dueDate, offsetDays, preferences),
  }));
}

/** Returns the first trigger time after `now`, or null when every offset has passed. */
export function getNextTriggerTime(
  dueDate: CalendarDate,
  offsetsDays: number[],
  preferences: ReminderPreferences,
  now: Date,
): string | null {
  const triggerTimes = offsetsDays.map((offsetDays) =>
    getTriggerTime(dueDate, offsetDays, preferences),
  );
  return triggerTimes.sort().find((triggerAt) => triggerAt > now.toISOString()) ?? null;
}

/**
 * Returns the reminders of open deadlines whose trigger time has passed, oldest first. An offset
 * that had already passed when its deadline was last saved is skipped.
 */
export function listElapsedReminders(
  deadlines: Deadline[],
  preferences: ReminderPreferences,
  now: Date,
): Reminder[] {
  const currentTime = now.toISOString();
  const reminders = deadlines.flatMap((deadline) =>
    listReminders(deadline, preferences).filter(
      ({ triggerAt }) => deadline.updatedAt < triggerAt && triggerAt <= currentTime,
    ),
  );
  return sortBy(reminders, 'triggerAt');
}

interface ScheduleInput {
  deadlines: Deadline[];
  preferences: ReminderPreferences;
  monitorPro: boolean;
  hasPermission: boolean;
  now: Date;
  /** Returns the localized text of `reminder`. */
  getText: (reminder: Reminder) => ReminderText;
}

/** Returns the notifications that the device must hold at `now`, earliest first. */
export function buildReminderSchedule({
  deadlines,
  preferences,
  monitorPro,
  hasPermission,
  now,
  getText,
}: ScheduleInput): ScheduledReminder[] {
  if (!monitorPro || !preferences.enabled || !hasPermission) return [];
  const currentTime = now.toISOString();
  const futureReminders = deadlines
    .flatMap((deadline) => listReminders(deadline, preferences))
    .filter(({ triggerAt }) => triggerAt > currentTime);
  return sortBy(futureReminders, 'triggerAt')
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT)
    .map((reminder) => ({ ...reminder, ...getText(reminder) }));
}
