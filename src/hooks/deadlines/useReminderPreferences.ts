import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ReminderPreferences } from '../../domain/deadlines/reminderPreferences';
import { storedReminderPreferences } from '../../services/storage/storedReminderPreferences';
import { useStoredValue, useUpdateStoredValue } from '../useStoredValue';

export function useReminderPreferences(): UseQueryResult<ReminderPreferences> {
  return useStoredValue(storedReminderPreferences);
}

export function useUpdateReminderPreferences(): UseMutationResult<
  ReminderPreferences,
  Error,
  Partial<ReminderPreferences>
> {
  return useUpdateStoredValue(storedReminderPreferences, (preferences, changes) => ({
    ...preferences,
    ...changes,
  }));
}
