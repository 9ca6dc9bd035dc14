import { buildDeadlineAlert, buildStatusIssueAlert } from '../../../test/factories/alerts';
import { createTestDatabase } from '../../../test/testDatabase';
import type { Alert } from '../../domain/alerts/alert';
import {
  countUnreadAlerts,
  insertAlerts,
  listAlerts,
  listPendingReadIds,
  markAlertsRead,
} from './alerts';

const alerts = [
  buildStatusIssueAlert({ id: 'first', createdAt: '2027-03-10T10:30:00.250123Z' }),
  buildStatusIssueAlert({ id: 'second', createdAt: '2027-03-10T10:30:00.250123Z' }),
  buildDeadlineAlert({ id: 'reminder', deadlineId: 'course', createdAt: '2027-03-09T14:00:00Z' }),
];

async function createDatabase(initialAlerts: Alert[]) {
  const database = createTestDatabase();
  await insertAlerts(database, initialAlerts);
  return database;
}

test('alerts are listed newest first, whatever the form of their timestamps', async () => {
  const timestamps = [
    '2027-03-10T10:30:00Z',
    '2027-03-10T10:30:00.100Z',
    '2027-03-10T10:30:00.250123Z',
    '2027-03-10T05:31:00-05:00',
  ];
  const database = await createDatabase(
    timestamps.map((createdAt) => buildStatusIssueAlert({ createdAt })),
  );
  const savedAlerts = await listAlerts(database, 10);
  expect(savedAlerts.map(({ createdAt }) => createdAt)).toEqual(timestamps.reverse());
});

test("alerts of the same time keep the server's order", async () => {
  const database = await createDatabase(alerts);
  expect(await listAlerts(database, 2)).toMatchObject([{ id: 'first' }, { id: 'second' }]);
});

test('an alert that the server lists as read is saved as read', async () => {
  const database = await createDatabase([
    buildStatusIssueAlert({ readAt: '2027-03-10T11:00:00Z' }),
  ]);
  expect(await countUnreadAlerts(database)).toBe(0);
});

test('an alert that is inserted again stays read', async () => {
  const database = await createDatabase(alerts);
  await markAlertsRead(database, {});
  await insertAlerts(database, alerts);
  expect(await countUnreadAlerts(database)).toBe(0);
});

test.each([
  [{ alertId: 'second' }, ['second']],
  [{ deadlineId: 'course' }, ['reminder']],
  [{}, ['first', 'second', 'reminder']],
])('the filter %j marks %j as read', async (filter, expectedIds) => {
  const database = await createDatabase(alerts);
  await markAlertsRead(database, filter);
  const readAlerts = (await listAlerts(database, 10)).filter(({ isRead }) => isRead);
  expect(readAlerts.map(({ id }) => id)).toEqual(expectedIds);
});

test('the read of a deadline alert is never pending for the server', async () => {
  const database = await createDatabase(alerts);
  await markAlertsRead(database, {});
  expect(await listPendingReadIds(database, 10)).toEqual(['first', 'second']);
});
