import { buildDeadline, buildReminderPreferences } from '../../../test/factories/deadlines';
import { listDeadlineAlerts } from './deadlineAlerts';

const deadline = buildDeadline({ dueDate: '2027-06-15', reminderOffsetsDays: [1, 30, 7] });
const preferences = buildReminderPreferences();

test('a deadline has no alert before its first reminder', () => {
  expect(listDeadlineAlerts([deadline], preferences, new Date(2027, 4, 16, 8, 59))).toEqual([]);
});

test('several elapsed reminders of one deadline give one alert, dated at the latest', () => {
  expect(listDeadlineAlerts([deadline], preferences, new Date(2027, 5, 10))).toMatchObject([
    { deadlineId: deadline.id, createdAt: new Date(2027, 5, 8, 9).toISOString() },
  ]);
});

test('each deadline has its own alert', () => {
  const deadlines = [deadline, buildDeadline({ dueDate: deadline.dueDate })];
  expect(listDeadlineAlerts(deadlines, preferences, new Date(2027, 5, 10))).toHaveLength(2);
});
