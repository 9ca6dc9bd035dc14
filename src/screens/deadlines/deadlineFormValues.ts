import type { TFunction } from 'i18next';

import type { CalendarDate } from '../../domain/calendarDate';
import type { DeadlineInput, DeadlineType } from '../../domain/deadlines/deadline';

export interface DeadlineFormValues {
  type: DeadlineType;
  title: string;
  /** Empty until the user chooses a date. */
  dueDate: CalendarDate;
  notes: string;
  hasReminders: boolean;
  reminderOffsetsDays: number[];
}

export function getDefaultTitle(t: TFunction, type: DeadlineType): string {
  return type === 'other' ? '' : t(`deadlines.types.${type}.title`);
}

/** Pasted text can hold line breaks and runs of spaces. */
export function normalizeTitle(title: string): string {
  return title.replace(/\s+/g, ' ').trim();
}

/** Without reminders, the offsets are `defaultOffsetsDays`, ready for the switch to be turned on. */
export function toFormValues(
  { type, title, dueDate, notes, reminderOffsetsDays }: DeadlineInput,
  defaultOffsetsDays: number[],
): DeadlineFormValues {
  const hasReminders = reminderOffsetsDays.length > 0;
  return {
    type,
    title,
    dueDate,
    notes: notes ?? '',
    hasReminders,
    reminderOffsetsDays: hasReminders ? reminderOffsetsDays : defaultOffsetsDays,
  };
}

export function toDeadlineInput(values: DeadlineFormValues): DeadlineInput {
  return {
    type: values.type,
    title: normalizeTitle(values.title),
    dueDate: values.dueDate,
    notes: values.notes.trim() || null,
    reminderOffsetsDays: values.hasReminders ? values.reminderOffsetsDays : [],
  };
}
