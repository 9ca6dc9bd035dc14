import { screen } from '@testing-library/react-native';

import { openTab, pressButton, setSwitch } from '../../../test/actions/controls';
import { expectScheduledReminders, openDeadlines } from '../../../test/actions/deadlines';
import { seedEnabledNotifications } from '../../../test/factories/deadlines';
import { setUpFixedDate } from '../../../test/fakeTimers';
import { setAppState } from '../../../test/renderApp';

setUpFixedDate();

describe('permission', () => {
  test("a free user's switch opens the Paywall without a prompt", async () => {
    const { push } = await openDeadlines();
    await openTab('Settings');
    await setSwitch('Notifications', true);
    await screen.findByRole('button', { name: 'Close' });
    expect(push.promptCount).toBe(0);
  });

  test('a Pro user is prompted only on turning notifications on', async () => {
    const services = await openDeadlines([{ reminderOffsetsDays: [7] }], {
      purchases: ['monitorPro'],
    });
    await screen.findByText('Notifications are off');
    expect(services.push.promptCount).toBe(0);
    await pressButton('Turn on notifications');
    await expectScheduledReminders(services, [{ offsetDays: 7 }]);
    expect(services.push.promptCount).toBe(1);
  });

  test('a refusal shows a banner that opens the system settings', async () => {
    const { push } = await openDeadlines([], { purchases: ['monitorPro'] });
    push.promptAnswer = 'denied';
    await openTab('Settings');
    await setSwitch('Notifications', true);
    await pressButton('Open system settings');
    expect(push.systemSettingsOpenCount).toBe(1);
  });

  test('a grant in the system settings takes effect on return to the app', async () => {
    const services = await openDeadlines([{ reminderOffsetsDays: [7] }], {
      purchases: ['monitorPro'],
      storage: seedEnabledNotifications('denied'),
    });
    await screen.findByText('Your phone is blocking notifications');
    setAppState('background');
    await services.push.setPermission('granted');
    setAppState('active');
    await expectScheduledReminders(services, [{ offsetDays: 7 }]);
    expect(screen.queryByText('Your phone is blocking notifications')).not.toBeOnTheScreen();
  });

  test('preferences restored to a new phone lead to the prompt, not the system settings', async () => {
    const services = await openDeadlines([{ reminderOffsetsDays: [7] }], {
      purchases: ['monitorPro'],
      storage: seedEnabledNotifications('undetermined'),
    });
    await pressButton('Allow notifications');
    await expectScheduledReminders(services, [{ offsetDays: 7 }]);
  });
});
