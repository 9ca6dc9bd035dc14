import { screen } from '@testing-library/react-native';

import { pressButton } from '../actions/controls';
import { driverProfile } from '../factories/profile';
import { setUpFakeTimers } from '../fakeTimers';
import { renderApp } from '../renderApp';

// The list renders further rows from a timer.
setUpFakeTimers();

async function checkTickets() {
  const services = await renderApp({ profile: driverProfile });
  await pressButton(/^Tickets/);
  await pressButton('Check now');
  await screen.findByText('Fire hydrant');
  return services;
}

test("a free user's ticket check shows the list and the total due", async () => {
  await checkTickets();
  expect(screen.getByText('School zone speed camera')).toBeOnTheScreen();
  expect(screen.getByText('$165.00')).toBeOnTheScreen();
});

test('an immediate second tap shows the cooldown and sends no request', async () => {
  const currentTimeSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const { memoryApi } = await checkTickets();
  await pressButton('Check now');
  currentTimeSpy.mockRestore();
  expect(await screen.findByText('Try again in 60 s')).toBeOnTheScreen();
  expect(memoryApi.getRequests('POST /checks')).toHaveLength(1);
});
