import fc from 'fast-check';

import { buildDeadline, buildReminderPreferences } from '../../../test/factories/deadlines';
import { sampleTimeZones, setTimeZone } from '../../../test/timeZone';
import { addCalendarDays, toCalendarDate } from '../calendarDate';
import type { ReminderPreferences } from './reminderPreferences';
import { buildReminderSchedule, getNextTriggerTime, listElapsedReminders } from './reminders';

const now = new Date('2027-01-09T17:00:00Z');

function buildSchedule(overrides: Partial<Parameters<typeof buildReminderSchedule>[0]> = {}) {
  return buildReminderSchedule({
    deadlines: [buildDeadline()],
    preferences: buildReminderPreferences(),
    monitorPro: true,
    hasPermission: true,
    now,
    getText: ({ deadlineTitle, dueDate }) => ({ title: deadlineTitle, body: dueDate }),
    ...overrides,
  });
}

function listTriggerTimes(
  dueDate: string,
  reminderOffsetsDays: number[],
  preferences?: Partial<ReminderPreferences>,
) {
  return buildSchedule({
    deadlines: [buildDeadline({ dueDate, reminderOffsetsDays })],
    preferences: buildReminderPreferences(preferences),
  }).map(({ triggerAt }) => triggerAt);
}

function toUtc(timestamp: string) {
  return new Date(timestamp).toISOString();
}

beforeEach(() => setTimeZone('America/New_York'));

describe('buildReminderSchedule', () => {
  test('each offset gives one reminder, earliest first', () => {
    expect(listTriggerTimes('2027-02-10', [1, 7])).toEqual([
      toUtc('2027-02-03T09:00-05:00'),
      toUtc('2027-02-09T09:00-05:00'),
    ]);
  });

  test.each([
    ['Pacific/Pago_Pago', '2027-02-09T20:00:00.000Z'],
    ['America/New_York', '2027-02-09T14:00:00.000Z'],
    ['Asia/Dhaka', '2027-02-09T03:00:00.000Z'],
    ['Pacific/Kiritimati', '2027-02-08T19:00:00.000Z'],
  ])('a reminder triggers at 09:00 local time in %s', (timeZone, expectedTime) => {
    setTimeZone(timeZone);
    expect(listTriggerTimes('2027-02-10', [1])).toEqual([expectedTime]);
  });

  test.each([
    ['America/New_York', '2027-03-14', '2027-03-13T09:00-05:00', '2027-03-14T09:00-04:00'],
    ['America/New_York', '2027-11-07', '2027-11-06T09:00-04:00', '2027-11-07T09:00-05:00'],
    ['America/Santiago', '2027-09-05', '2027-09-04T09:00-04:00', '2027-09-05T09:00-03:00'],
    ['Australia/Sydney', '2027-04-04', '2027-04-03T09:00+11:00', '2027-04-04T09:00+10:00'],
  ])(
    'reminders stay at 09:00 across the clock change in %s on %s',
    (timeZone, dueDate, ...expectedTimes) => {
      setTimeZone(timeZone);
      expect(listTriggerTimes(dueDate, [1, 0])).toEqual(expectedTimes.map(toUtc));
    },
  );

  test('offsets that have passed are skipped, including one from this morning', () => {
    expect(listTriggerTimes('2027-01-16', [30, 7, 1])).toEqual([toUtc('2027-01-15T09:00-05:00')]);
  });

  test.each([
    ['Pro is missing', { monitorPro: false }],
    ['the permission is missing', { hasPermission: false }],
    ['notifications are off', { preferences: buildReminderPreferences({ enabled: false }) }],
    [
      'the deadline is completed',
      { deadlines: [buildDeadline({ completedAt: now.toISOString() })] },
    ],
  ])('the schedule is empty when %s', (_description, overrides) => {
    expect(buildSchedule(overrides)).toEqual([]);
  });

  test('only the earliest 60 reminders are scheduled', () => {
    const dueDates = Array.from({ length: 100 }, (_, index) =>
      addCalendarDays('2027-02-01', index),
    );
    const deadlines = dueDates
      .map((dueDate) => buildDeadline({ dueDate, reminderOffsetsDays: [1] }))
      .reverse();
    expect(buildSchedule({ deadlines }).map(({ dueDate }) => dueDate)).toEqual(
      dueDates.slice(0, 60),
    );
  });
});

describe('quiet hours', () => {
  test.each([
    [22, 7, '2027-02-09T09:00'],
    [6, 14, '2027-02-09T14:00'],
    [23, 11, '2027-02-09T11:00'],
    [9, 10, '2027-02-09T10:00'],
    [1, 9, '2027-02-09T09:00'],
    [10, 18, '2027-02-09T09:00'],
    [8, 2, '2027-02-10T02:00'],
    [8, 0, '2027-02-10T00:00'],
  ])(
    'from hour %i to hour %i, the reminder of February 9 triggers at %s',
    (quietHourStart, quietHourEnd, expectedTime) => {
      expect(
        listTriggerTimes('2027-02-10', [1], {
          quietHoursEnabled: true,
          quietHourStart,
          quietHourEnd,
        }),
      ).toEqual([toUtc(`${expectedTime}-05:00`)]);
    },
  );

  test('a same-day reminder precedes quiet hours that end after the due date', () => {
    expect(
      listTriggerTimes('2027-02-10', [0], {
        quietHoursEnabled: true,
        quietHourStart: 8,
        quietHourEnd: 2,
      }),
    ).toEqual([toUtc('2027-02-10T07:00-05:00')]);
  });

  test.each(sampleTimeZones)(
    'no reminder triggers in quiet hours or after its due date in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      fc.assert(
        fc.property(
          fc.nat(23),
          fc.integer({ min: 1, max: 23 }),
          fc.nat(365),
          fc.nat(3),
          (quietHourStart, durationHours, dayIndex, offsetDays) => {
            const dueDate = addCalendarDays('2027-02-01', dayIndex);
            const quietHourEnd = (quietHourStart + durationHours) % 24;
            const [triggerAt] = listTriggerTimes(dueDate, [offsetDays], {
              quietHoursEnabled: true,
              quietHourStart,
              quietHourEnd,
            });
            const triggerTime = new Date(triggerAt!);
            const hoursSinceQuietStart = (triggerTime.getHours() - quietHourStart + 24) % 24;
            expect(hoursSinceQuietStart).toBeGreaterThanOrEqual(durationHours);
            expect(toCalendarDate(triggerTime) <= dueDate).toBe(true);
          },
        ),
        { seed: 1, numRuns: 300 },
      );
    },
  );
});

describe('getNextTriggerTime', () => {
  test.each([
    [[1, 30, 3], toUtc('2027-01-13T09:00-05:00')],
    [[30, 7], null],
  ])('for offsets %j it is %s', (offsetsDays, expectedTime) => {
    expect(getNextTriggerTime('2027-01-16', offsetsDays, buildReminderPreferences(), now)).toBe(
      expectedTime,
    );
  });
});

describe('listElapsedReminders', () => {
  const deadline = buildDeadline({ dueDate: '2027-01-16', reminderOffsetsDays: [30, 7, 1] });

  test('it lists the reminders whose trigger time has passed', () => {
    expect(listElapsedReminders([deadline], buildReminderPreferences(), now)).toMatchObject([
      { offsetDays: 30 },
      { offsetDays: 7 },
    ]);
  });

  test('it skips an offset that had passed when the deadline was saved', () => {
    const editedDeadline = { ...deadline, updatedAt: '2027-01-05T12:00:00.000Z' };
    expect(listElapsedReminders([editedDeadline], buildReminderPreferences(), now)).toMatchObject([
      { offsetDays: 7 },
    ]);
  });
});
