import { screen } from '@testing-library/react-native';

import { createSubscriberServices, launchSubscriberApp } from '../../../test/actions/alerts';
import { getPastTimestamp } from '../../../test/factories/timestamps';
import { setUpFakeTimers } from '../../../test/fakeTimers';
import { launchApp } from '../../../test/renderApp';
import { updateMonitoringState } from '../../services/database/monitoringState';

setUpFakeTimers();

/** The phone of a subscriber who last opened the app three days ago. */
async function createServicesWithOldRun() {
  const services = await launchSubscriberApp();
  screen.unmount();
  await services.api.suspendRequests();
  const timestamp = getPastTimestamp(72);
  await updateMonitoringState(services.database, {
    dailyRun: { lastRunAt: timestamp, monitoredSince: timestamp, receivedAt: timestamp },
  });
  return services;
}

test('Monitor shows the last successful run', async () => {
  const services = createSubscriberServices();
  services.memoryApi.monitoring.latestChecks.lastRunAt = getPastTimestamp(1);
  await launchApp(services);
  expect(await screen.findByText(/^Last run (today|yesterday), /)).toBeOnTheScreen();
  expect(screen.getByText('Auto-checked daily')).toBeOnTheScreen();
});

test('a warning replaces the caption after 48 hours without a run', async () => {
  const services = createSubscriberServices();
  services.memoryApi.monitoring.latestChecks.lastRunAt = getPastTimestamp(49);
  await launchApp(services);
  expect(await screen.findByText(/^No complete daily check since /)).toBeOnTheScreen();
  expect(screen.queryByText('Auto-checked daily')).toBeNull();
});

test('a subscriber whose target never reached the server is not told of daily checks', async () => {
  const services = createSubscriberServices();
  services.memoryApi.fault = 'unreachable';
  await launchApp(services);
  expect(await screen.findByText('Daily checks not started')).toBeOnTheScreen();
});

test('an unreachable server is not shown as a connection in progress', async () => {
  const services = createSubscriberServices();
  services.memoryApi.fault = 'unreachable';
  await launchApp(services);
  expect(await screen.findByText('Could not connect. Retrying…')).toBeOnTheScreen();
});

test('an old run is reported as unconfirmed while offline', async () => {
  const services = await createServicesWithOldRun();
  services.networkStatus.setOnline(false);
  await launchApp(services);
  expect(await screen.findByText(/^Daily checks not confirmed since /)).toBeOnTheScreen();
});

test('an old run raises no warning while the download is in progress', async () => {
  const services = await createServicesWithOldRun();
  jest.spyOn(services.api, 'sendRequestAs').mockReturnValue(new Promise(() => undefined));
  await launchApp(services);
  await screen.findAllByText('No issue found');
  expect(screen.getByText('Updating…')).toBeOnTheScreen();
});
