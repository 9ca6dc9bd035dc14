import { fireEvent, screen } from '@testing-library/react-native';

import {
  expectScheduledReminders,
  openDeadlines,
  proWithNotifications,
} from '../actions/deadlines';
import { setUpFixedDate } from '../fakeTimers';

setUpFixedDate();

test('completing a deadline with offsets 7 and 1 removes both scheduled notifications', async () => {
  const services = await openDeadlines(
    [{ title: 'Renewal course', reminderOffsetsDays: [7, 1] }],
    proWithNotifications,
  );
  await expectScheduledReminders(services, [{ offsetDays: 7 }, { offsetDays: 1 }]);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Done: Renewal course' }));
  await expectScheduledReminders(services, []);
});
