import type { CalendarDate } from '../calendarDate';

export const deadlineTypes = [
  'renewal',
  'drugTest',
  'inspection',
  'insurance',
  'course',
  'other',
] as const;

export type DeadlineType = (typeof deadlineTypes)[number];

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;

/** The fields that the user edits. */
export interface DeadlineInput {
  type: DeadlineType;
  title: string;
  dueDate: CalendarDate;
  notes: string | null;
  /** Stored without Pro too, so that a later subscription covers existing deadlines. */
  reminderOffsetsDays: number[];
}

export interface Deadline extends DeadlineInput {
  id: string;
  /** The key of the suggestion that the deadline was added from. */
  suggestionKey: string | null;
  completedAt: string | null;
  createdAt: string;
  updatedAt: string;
}
