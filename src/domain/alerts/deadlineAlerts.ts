import keyBy from 'lodash/keyBy';

import type { Deadline } from '../deadlines/deadline';
import type { ReminderPreferences } from '../deadlines/reminderPreferences';
import { listElapsedReminders } from '../deadlines/reminders';
import type { DeadlineAlert } from './alert';

/** Only a deadline's latest reminder counts, so a month without a launch adds one alert for it. */
export function listDeadlineAlerts(
  deadlines: Deadline[],
  preferences: ReminderPreferences,
  now: Date,
): DeadlineAlert[] {
  const latestReminders = keyBy(listElapsedReminders(deadlines, preferences, now), 'deadlineId');
  return Object.values(latestReminders).map(
    ({ id, deadlineId, deadlineTitle, dueDate, triggerAt }) => ({
      kind: 'deadline',
      id,
      deadlineId,
      deadlineTitle,
      dueDate,
      createdAt: triggerAt,
    }),
  );
}
