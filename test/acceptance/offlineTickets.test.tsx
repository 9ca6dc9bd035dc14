import { screen } from '@testing-library/react-native';

import { pressButton } from '../actions/controls';
import { driverProfile } from '../factories/profile';
import { setUpFakeTimers } from '../fakeTimers';
import { launchApp, renderApp } from '../renderApp';

// The list renders further rows from a timer.
setUpFakeTimers();

test('offline, Tickets shows the saved list under a banner and disables Check now', async () => {
  const services = await renderApp({ profile: driverProfile });
  await pressButton('Check now: Tickets');
  await screen.findByText('Balance due');
  screen.unmount();

  services.networkStatus.setOnline(false);
  await launchApp(services);
  await pressButton(/^Tickets/);

  expect(await screen.findByText('Fire hydrant')).toBeOnTheScreen();
  expect(screen.getByText('You are offline; showing saved results')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check now' })).toBeDisabled();
});
