import { addCalendarDays, toCalendarDate } from '../src/domain/calendarDate';
import type { Database } from '../src/services/database/database';
import { saveDeadline } from '../src/services/database/deadlines';

const sampleDeadlines = [
  { type: 'insurance', title: 'Insurance renewal', remainingDayCount: -2, isCompleted: false },
  { type: 'inspection', title: 'Vehicle inspection', remainingDayCount: 10, isCompleted: false },
  { type: 'drugTest', title: 'Drug test', remainingDayCount: 54, isCompleted: false },
  {
    type: 'course',
    title: 'Defensive driving course at the Queens Boulevard school',
    remainingDayCount: 400,
    isCompleted: false,
  },
  { type: 'other', title: 'DMV registration', remainingDayCount: 3, isCompleted: true },
] as const;

/** Saves deadlines for every section of the list, with dates relative to today. */
export async function seedSampleDeadlines(database: Database): Promise<void> {
  const now = new Date();
  const timestamp = now.toISOString();
  for (const { type, title, remainingDayCount, isCompleted } of sampleDeadlines) {
    await saveDeadline(database, {
      id: `sample-${type}`,
      type,
      title,
      dueDate: addCalendarDays(toCalendarDate(now), remainingDayCount),
      notes: null,
      reminderOffsetsDays: [30, 7, 1],
      suggestionKey: null,
      completedAt: isCompleted ? timestamp : null,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  }
}
