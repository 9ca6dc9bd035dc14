import { getDailyRunStatus, type MonitoringState } from './monitoringState';

const now = new Date('2027-03-10T12:00:00Z');
const queryKeys = ['driver:5800001', 'tickets:T123456C:NY'];

function subtractHours(hourCount: number) {
  return new Date(now.getTime() - hourCount * 3_600_000).toISOString();
}

function buildState(dailyRun: Partial<MonitoringState['dailyRun']> = {}): MonitoringState {
  return {
    target: { deviceId: 'device', queryKeys, push: null },
    dailyRun: dailyRun && {
      lastRunAt: subtractHours(1),
      monitoredSince: subtractHours(500),
      receivedAt: now.toISOString(),
      ...dailyRun,
    },
  };
}

test.each([
  ['a run just under 48 hours ago', { lastRunAt: subtractHours(47.9) }, 'active'],
  ['a run 48 hours ago', { lastRunAt: subtractHours(48) }, 'overdue'],
  ['a new target with no run', { lastRunAt: null, monitoredSince: subtractHours(20) }, 'active'],
  ['48 hours with no run', { lastRunAt: null, monitoredSince: subtractHours(48) }, 'overdue'],
  [
    'an old run that was recent at the last download',
    { lastRunAt: subtractHours(72), receivedAt: subtractHours(70) },
    'unconfirmed',
  ],
  ['a target that the server no longer holds', null, 'notStarted'],
])('the status follows from %s', (_description, dailyRun, expectedState) => {
  expect(getDailyRunStatus(buildState(dailyRun), queryKeys, now).state).toBe(expectedState);
});

test('daily checks have not started before any answer from the server', () => {
  expect(getDailyRunStatus({}, queryKeys, now).state).toBe('notStarted');
});

test('daily checks have not started for a plate that the server has not confirmed', () => {
  expect(getDailyRunStatus(buildState(), ['tickets:T100001C:NY'], now).state).toBe('notStarted');
});

test('the remaining checks stay active after an identifier is cleared', () => {
  expect(getDailyRunStatus(buildState(), ['driver:5800001'], now).state).toBe('active');
});
