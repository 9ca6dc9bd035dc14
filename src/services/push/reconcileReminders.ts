import type { ScheduledReminder } from '../../domain/deadlines/reminders';
import type { Push } from './push';

/** Makes the device hold exactly `schedule`. Once `signal` aborts, it changes nothing more. */
export async function reconcileReminders(
  push: Push,
  schedule: ScheduledReminder[],
  signal: AbortSignal,
): Promise<void> {
  const expectedIds = new Set(schedule.map(({ id }) => id));
  // Cancellation comes first, so that the count never exceeds the iOS limit.
  for (const reminderId of await push.getScheduledReminderIds()) {
    if (signal.aborted) return;
    if (!expectedIds.has(reminderId)) await push.cancelReminder(reminderId);
  }
  // A listed reminder is replaced too: its time or text may differ, and a force stop on Android
  // clears its alarm but leaves it listed.
  for (const reminder of schedule) {
    if (signal.aborted) return;
    await push.scheduleReminder(reminder);
  }
}
