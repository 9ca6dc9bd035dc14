import { randomUUID } from 'node:crypto';

import { storedFakePermission } from '../../dev/FakePush';
import type { Deadline } from '../../src/domain/deadlines/deadline';
import {
  defaultReminderPreferences,
  type ReminderPreferences,
} from '../../src/domain/deadlines/reminderPreferences';
import type { ScheduledReminder } from '../../src/domain/deadlines/reminders';
import type { NotificationPermission } from '../../src/services/push/push';
import { storedReminderPreferences } from '../../src/services/storage/storedReminderPreferences';
import { seedStoredValue } from '../storageSeed';

export function buildDeadline(overrides: Partial<Deadline> = {}): Deadline {
  return {
    id: randomUUID(),
    type: 'course',
    title: 'Defensive driving',
    dueDate: '2027-06-15',
    notes: null,
    reminderOffsetsDays: [7, 1],
    suggestionKey: null,
    completedAt: null,
    createdAt: '2026-01-01T12:00:00.000Z',
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildReminderPreferences(
  overrides: Partial<ReminderPreferences> = {},
): ReminderPreferences {
  return { ...defaultReminderPreferences, enabled: true, ...overrides };
}

/** The state after the user has turned on notifications and answered the system's prompt. */
export function seedEnabledNotifications(permission: NotificationPermission = 'granted') {
  return {
    ...seedStoredValue('app', storedReminderPreferences, buildReminderPreferences()),
    ...seedStoredValue('standIn', storedFakePermission, permission),
  };
}

export function buildScheduledReminder(id: string): ScheduledReminder {
  return {
    id,
    deadlineId: 'deadline-1',
    deadlineTitle: 'Defensive driving',
    dueDate: '2027-06-15',
    offsetDays: 7,
    triggerAt: '2027-06-08T13:00:00.000Z',
    title: 'Defensive driving',
    body: 'This deadline is due Tue, Jun 15.',
  };
}
