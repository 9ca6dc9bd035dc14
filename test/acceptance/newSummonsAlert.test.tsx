import { act, screen, waitFor } from '@testing-library/react-native';

import { launchSubscriberApp, openInbox } from '../actions/alerts';
import { pressButton } from '../actions/controls';
import { setUpFakeTimers } from '../fakeTimers';
import { launchApp } from '../renderApp';

setUpFakeTimers();

/** The source adds a summons and the daily job runs, while the app is closed. */
async function runDailyJobWithNewSummons() {
  const services = await launchSubscriberApp();
  const { checks, monitoring } = services.memoryApi;
  await waitFor(() => expect([...monitoring.targets.values()][0]?.push).toBeTruthy());
  screen.unmount();
  checks.addSummons();
  monitoring.runDailyJob();
  return services;
}

test('a new summons gives one push and one alert', async () => {
  const services = await launchApp(await runDailyJobWithNewSummons());
  await pressButton('Alerts, 1 unread');

  expect(await screen.findAllByText(/^New ticket/)).toHaveLength(1);
  expect(services.memoryApi.monitoring.pushes).toHaveLength(1);
});

test('tapping the alert opens Tickets with the new summons', async () => {
  await launchApp(await runDailyJobWithNewSummons());
  await openInbox();
  await pressButton(/New ticket: Fire hydrant, \$115/);

  expect(await screen.findByRole('heading', { name: 'Tickets' })).toBeOnTheScreen();
  expect(await screen.findByText(/Summons 1500000003/)).toBeOnTheScreen();
});

test('tapping the push from a cold start opens Tickets with the new total', async () => {
  const services = await runDailyJobWithNewSummons();
  services.push.tapNotification(services.memoryApi.monitoring.pushes[0]!.data);
  await launchApp(services);

  await screen.findByRole('heading', { name: 'Tickets' });
  expect(screen.getByText('$280.00')).toBeOnTheScreen();
});

test('tapping the push marks its alert as read', async () => {
  const services = await launchApp(await runDailyJobWithNewSummons());
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  act(() => services.push.tapNotification(services.memoryApi.monitoring.pushes[0]!.data));
  await screen.findByRole('heading', { name: 'Tickets' });
  await pressButton('Back');

  expect(await screen.findByText('No unread alerts')).toBeOnTheScreen();
});
