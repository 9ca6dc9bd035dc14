import { fireEvent, screen } from '@testing-library/react-native';

import { lightColors } from '../../src/constants/theme';
import { chooseDueDate, openDeadlines, setSwitch, setUpFixedDate } from '../deadlineScreens';
import { pressButton } from '../renderApp';

setUpFixedDate();

test("a free user's inspection that is due in 10 days shows an amber chip", async () => {
  await openDeadlines();
  await pressButton('Add deadline');
  fireEvent.press(await screen.findByRole('radio', { name: 'Inspection' }));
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
