import {
  defaultReminderPreferences,
  type ReminderPreferences,
} from '../../domain/deadlines/reminderPreferences';
import type { StoredValue } from './storedValue';

export const storedReminderPreferences: StoredValue<ReminderPreferences> = {
  key: 'reminderPreferences',
  defaultValue: defaultReminderPreferences,
};
