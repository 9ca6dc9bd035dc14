import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption, setSwitch } from '../../../test/actions/controls';
import {
  expectScheduledReminders,
  openDeadlines,
  proWithNotifications,
} from '../../../test/actions/deadlines';
import { setUpFixedDate } from '../../../test/fakeTimers';

setUpFixedDate();

async function openReminderSettings() {
  const services = await openDeadlines(
    [{ dueDate: '2027-06-15', reminderOffsetsDays: [7] }],
    proWithNotifications,
  );
  await openTab('Settings');
  await pressButton(/Reminder preferences/);
  await screen.findByText('Reminder time');
  return services;
}

test('daytime quiet hours move a scheduled reminder to their end', async () => {
  const services = await openReminderSettings();
  await setSwitch('Use quiet hours', true);
  await pressButton(/End time/);
  await selectOption('4 PM');
  await expectScheduledReminders(services, [{ triggerAt: new Date(2027, 5, 8, 16).toISOString() }]);
});

test('a new deadline starts with the default reminder days', async () => {
  await openReminderSettings();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Same day' }));
  await screen.findByRole('checkbox', { name: 'Same day', checked: true });
  await pressButton('Back');
  await openTab('Deadlines');
  await pressButton('Add deadline');
  expect(await screen.findByRole('checkbox', { name: 'Same day' })).toBeChecked();
});

test('a lapse replaces the preferences with the locked prompt', async () => {
  const { billing } = await openReminderSettings();
  await act(() => billing.revokeFeature('monitorPro'));
  expect(await screen.findByRole('button', { name: 'See Rooflight Pro' })).toBeOnTheScreen();
  expect(screen.queryByText('Reminder time')).not.toBeOnTheScreen();
});

test('a subscription after a lapse restores the reminders with their quiet hours', async () => {
  const services = await openReminderSettings();
  await setSwitch('Use quiet hours', true);
  await act(() => services.billing.revokeFeature('monitorPro'));
  await expectScheduledReminders(services, []);
  await act(() => services.billing.grantProduct('monthly'));
  await expectScheduledReminders(services, [{ triggerAt: new Date(2027, 5, 8, 14).toISOString() }]);
});
