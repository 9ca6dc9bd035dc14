import { buildDeadline } from '../../../test/factories/deadlines';
import { sampleTimeZones, setTimeZone } from '../../../test/timeZone';
import { getCountdown, getDeadlineStatus, groupDeadlines } from './deadlineSections';

// The next 14 days include the start of daylight saving in New York.
const today = '2027-03-05';

describe.each(sampleTimeZones)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-03-04', 'overdue'],
    ['2027-03-05', 'dueSoon'],
    ['2027-03-19', 'dueSoon'],
    ['2027-03-20', 'later'],
  ])('a deadline due %s is %s', (dueDate, expectedStatus) => {
    expect(getDeadlineStatus(buildDeadline({ dueDate }), today)).toBe(expectedStatus);
  });

  test.each([
    ['2027-03-03', 2, 'daysLate'],
    ['2027-03-05', 0, 'today'],
    ['2027-06-04', 91, 'days'],
    ['2027-09-04', 5, 'months'],
    ['2027-09-05', 6, 'months'],
  ])('the countdown to %s is %i %s', (dueDate, count, unit) => {
    expect(getCountdown(dueDate, today)).toEqual({ unit, count });
  });
});

test('an empty section is omitted', () => {
  expect(groupDeadlines([], today)).toEqual([]);
});

test('open deadlines are sorted by due date', () => {
  const deadlines = ['2027-09-01', '2027-03-01', '2027-05-01'].map((dueDate) =>
    buildDeadline({ dueDate }),
  );
  expect(groupDeadlines(deadlines, today)).toMatchObject([
    { key: 'overdue', data: [{ dueDate: '2027-03-01' }] },
    { key: 'later', data: [{ dueDate: '2027-05-01' }, { dueDate: '2027-09-01' }] },
  ]);
});

test('completed deadlines are sorted newest first, whatever their due date', () => {
  const older = buildDeadline({ dueDate: '2027-01-01', completedAt: '2027-01-01T12:00:00.000Z' });
  const newer = buildDeadline({ dueDate: '2027-09-01', completedAt: '2027-02-01T12:00:00.000Z' });
  expect(groupDeadlines([older, newer], today)).toEqual([
    { key: 'completed', data: [newer, older] },
  ]);
});
