import { act, screen } from '@testing-library/react-native';

import { openTab, pressButton, setSwitch } from '../../../test/actions/controls';
import {
  chooseDueDate,
  expectScheduledReminders,
  openDeadlines,
  proWithNotifications,
} from '../../../test/actions/deadlines';
import { buildProfile } from '../../../test/factories/profile';
import { setUpFixedDate } from '../../../test/fakeTimers';
import { restartApp, returnToForeground } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import { storedProfile } from '../../services/storage/storedProfile';
import { writeStoredValue } from '../../services/storage/storedValue';

beforeEach(() => setTimeZone('America/New_York'));
setUpFixedDate();

async function openWithScheduledReminder() {
  const services = await openDeadlines(
    [{ title: 'Renewal course', dueDate: '2027-06-15', reminderOffsetsDays: [7] }],
    proWithNotifications,
  );
  await expectScheduledReminders(services, [
    {
      title: 'Renewal course',
      body: 'This deadline is due Tue, Jun 15.',
      triggerAt: '2027-06-08T13:00:00.000Z',
    },
  ]);
  return services;
}

test('editing the due date replaces the reminder', async () => {
  const services = await openWithScheduledReminder();
  await pressButton(/Renewal course/);
  await chooseDueDate('2027-06-30');
  await pressButton('Save');
  await expectScheduledReminders(services, [{ triggerAt: '2027-06-23T13:00:00.000Z' }]);
});

test('deleting the deadline cancels the reminder', async () => {
  const services = await openWithScheduledReminder();
  await pressButton(/Renewal course/);
  await pressButton('Delete deadline');
  await pressButton('Delete');
  await screen.findByText('No deadlines yet');
  await expectScheduledReminders(services, []);
});

test('turning notifications off cancels the reminder', async () => {
  const services = await openWithScheduledReminder();
  await openTab('Settings');
  await setSwitch('Notifications', false);
  await expectScheduledReminders(services, []);
});

test('a lapse cancels the reminder and keeps the deadline', async () => {
  const services = await openWithScheduledReminder();
  await act(() => services.billing.revokeFeature('monitorPro'));
  returnToForeground();
  await expectScheduledReminders(services, []);
  expect(screen.getByText('Renewal course')).toBeOnTheScreen();
});

test('a return to the foreground in another time zone moves the reminder to 09:00 there', async () => {
  const services = await openWithScheduledReminder();
  setTimeZone('Asia/Dhaka');
  returnToForeground();
  await expectScheduledReminders(services, [
    { dueDate: '2027-06-15', triggerAt: '2027-06-08T03:00:00.000Z' },
  ]);
});

test("the reminder and the channel names follow the profile's language", async () => {
  const services = await openWithScheduledReminder();
  await writeStoredValue(services.storage, storedProfile, buildProfile({ language: 'es' }));
  await restartApp(services);
  await expectScheduledReminders(services, [{ body: 'Este plazo vence el mar, 15 jun.' }]);
  expect(services.push.channelNames?.reminders).toBe('Recordatorios de plazos');
});

test('a failed database read leaves the reminder scheduled', async () => {
  const services = await openWithScheduledReminder();
  jest.spyOn(services.database, 'getAllAsync').mockRejectedValue(new Error('Read failed.'));
  await restartApp(services);
  await openTab('Deadlines');
  await screen.findByText('This could not be loaded');
  await expectScheduledReminders(services, [{ offsetDays: 7 }]);
});

test('a scheduling failure is shown', async () => {
  const { push } = await openWithScheduledReminder();
  jest.spyOn(push, 'scheduleReminder').mockRejectedValue(new Error('Scheduling failed.'));
  returnToForeground();
  expect(await screen.findByText(/Your reminders could not be updated/)).toBeOnTheScreen();
});
