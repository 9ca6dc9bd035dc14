import { screen } from '@testing-library/react-native';

import { lightColors } from '../../src/constants/theme';
import { pressButton, selectOption, setSwitch } from '../actions/controls';
import { chooseDueDate, openDeadlines } from '../actions/deadlines';
import { setUpFixedDate } from '../fakeTimers';

setUpFixedDate();

test("a free user's inspection that is due in 10 days shows an amber chip", async () => {
  await openDeadlines();
  await pressButton('Add deadline');
  await selectOption('Inspection');
  await chooseDueDate('2027-01-19');
  await pressButton('Save');
  expect(await screen.findByText('In 10 days')).toHaveStyle({ color: lightColors.warning });
  expect(screen.getByText('Vehicle inspection')).toBeOnTheScreen();
});

test("a free user's reminder switch opens the Paywall", async () => {
  await openDeadlines();
  await pressButton('Add deadline');
  await setSwitch('Remind me', true);
  expect(await screen.findByRole('heading', { name: 'Rooflight Pro' })).toBeOnTheScreen();
});
