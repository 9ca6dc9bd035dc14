import { addCalendarMonths, type CalendarDate } from '../calendarDate';
import type { Deadline, DeadlineInput } from './deadline';

const recurrenceMonthCounts = { inspection: 4, greenCabInspection: 6, drugTest: 12, insurance: 12 };

export interface NextOccurrence {
  rule: keyof typeof recurrenceMonthCounts;
  input: DeadlineInput;
}

interface CompletionContext {
  completionDate: CalendarDate;
  isGreenCab: boolean;
  deadlines: Deadline[];
}

/** Returns null when the type does not recur, or when `deadlines` already holds the next one. */
export function getNextOccurrence(
  { id, type, title, dueDate, notes, reminderOffsetsDays, suggestionKey }: Deadline,
  { completionDate, isGreenCab, deadlines }: CompletionContext,
): NextOccurrence | null {
  if (type !== 'inspection' && type !== 'drugTest' && type !== 'insurance') return null;
  const rule = type === 'inspection' && isGreenCab ? 'greenCabInspection' : type;
  const startDate = type === 'inspection' ? completionDate : dueDate;
  const nextDueDate = addCalendarMonths(startDate, recurrenceMonthCounts[rule]);

  const isAlreadyAdded = deadlines.some(
    (other) =>
      other.id !== id &&
      other.type === type &&
      (other.title === title || other.suggestionKey !== null) &&
      other.dueDate === nextDueDate,
  );
  if (isAlreadyAdded) return null;
  // The notes of a suggested deadline name the dates of that occurrence only.
  return {
    rule,
    input: {
      type,
      title,
      dueDate: nextDueDate,
      notes: suggestionKey ? null : notes,
      reminderOffsetsDays,
    },
  };
}
