import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';

import {
  buildDriverResult,
  buildTicketsResult,
  buildVehicleResult,
} from '../../../dev/memoryApi/cannedResults';
import { createSubscriberServices, launchSubscriberApp } from '../../../test/actions/alerts';
import { enterText, pressButton, submitForm } from '../../../test/actions/controls';
import { createServicesWithResults, mockErrorResponse } from '../../../test/actions/monitor';
import { buildEmptyTicketsResult } from '../../../test/factories/checks';
import { seedEnabledNotifications } from '../../../test/factories/deadlines';
import { driverProfile } from '../../../test/factories/profile';
import { getPastTimestamp } from '../../../test/factories/timestamps';
import { setUpFixedDate } from '../../../test/fakeTimers';
import {
  launchApp,
  renderApp,
  restartApp,
  returnToForeground,
  setAppState,
} from '../../../test/renderApp';

const UNAVAILABLE_MESSAGE = 'Public source unavailable, try later';
const BLOCKED_TITLE = 'Your phone is blocking notifications';
const delistedResult = buildDriverResult({
  status: 'issue',
  flags: ['noLongerListed'],
  driver: null,
});

setUpFixedDate({ advanceTimers: true });

async function launchWithClearResults() {
  const checkedAt = getPastTimestamp(1);
  const services = await launchApp(
    await createServicesWithResults([
      buildDriverResult({ checkedAt }),
      buildVehicleResult({ checkedAt }),
      buildEmptyTicketsResult({ checkedAt }),
    ]),
  );
  await screen.findByRole('heading', { name: 'No issue found' });
  return services;
}

test('Monitor opens on saved results without sending a check', async () => {
  const { memoryApi } = await launchWithClearResults();
  expect(screen.getByText('No open tickets found for T123456C (NY)')).toBeOnTheScreen();
  expect(memoryApi.getRequests('POST /checks')).toEqual([]);
});

test('after Check all, the hero names the most urgent ticket', async () => {
  await renderApp({ profile: driverProfile });
  await pressButton('Check all');
  expect(
    await screen.findByText('A $115.00 ticket may get a late fee in 4 days.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '1 possible issue' })).toBeOnTheScreen();
});

test('pulling to refresh checks every card', async () => {
  await renderApp({ profile: driverProfile });
  await screen.findByText('Ready to check');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitFor(() => expect(screen.getAllByText(/^Checked today/)).toHaveLength(3));
});

test('the outcome of a check is announced', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp({ profile: driverProfile });
  await pressButton('Check now: Tickets');
  await waitFor(() =>
    expect(announce).toHaveBeenCalledWith(expect.stringContaining('$165.00 due')),
  );
});

test('a check sends the last listing', async () => {
  const { memoryApi } = await launchWithClearResults();
  memoryApi.checks.results.driver = delistedResult;
  await pressButton('Check now: Driver');
  await screen.findByText('No longer listed');
  expect(memoryApi.getRequests('POST /checks')).toMatchObject([
    { body: { licenseNumber: '5800001', wasListed: true } },
  ]);
});

test('results that age while the app is in the background stop reading as clear', async () => {
  await launchWithClearResults();
  setAppState('background');
  jest.setSystemTime(Date.now() + 2 * 86_400_000);
  setAppState('active');
  expect(await screen.findByRole('heading', { name: 'Time to check again' })).toBeOnTheScreen();
  expect(screen.queryByText('No issue found')).toBeNull();
});

test("a changed plate never shows the old plate's result", async () => {
  const profile = { ...driverProfile, plateNumber: 'T654321C' };
  await launchApp(await createServicesWithResults([buildTicketsResult()], { profile }));
  expect(await screen.findAllByText('Not checked yet')).toHaveLength(3);
});

test('the plate on the hero card opens the form to change it', async () => {
  await launchWithClearResults();
  await pressButton('Change vehicle: T123456C');
  await enterText('Plate or medallion number', 'T654321C');
  await submitForm('Save');
  expect(await screen.findByText('Not checked yet: Vehicle, Tickets.')).toBeOnTheScreen();
});

test('a medallion number is not presented as a plate', async () => {
  await renderApp({ profile: { ...driverProfile, plateNumber: '7A21' } });
  expect(await screen.findAllByText('Medallion 7A21')).toHaveLength(2);
});

test('the hero asks for the number that Check all cannot supply', async () => {
  const profile = { ...driverProfile, tlcLicenseNumber: null };
  const results = [buildVehicleResult(), buildEmptyTicketsResult()];
  await launchApp(await createServicesWithResults(results, { profile }));
  expect(
    await screen.findByText(/Add your TLC license number to check the rest/),
  ).toBeOnTheScreen();
});

test('the cooldown survives a restart', async () => {
  const services = await renderApp({ profile: driverProfile });
  await pressButton('Check now: Driver');
  await screen.findByText('No issue found');
  await restartApp(services);
  await pressButton('Check now: Driver');
  expect(await screen.findByText(/^Try again in \d+ s$/)).toBeOnTheScreen();
});

test("the server's cooldown shows its remaining time and no failure", async () => {
  const { memoryApi } = await launchWithClearResults();
  mockErrorResponse(memoryApi, '/checks', 429, 'cooldown', { 'Retry-After': '17' });
  await pressButton('Check now: Driver');
  expect(await screen.findByText('Try again in 17 s')).toBeOnTheScreen();
  expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
});

test.each(['htmlPage', 'serverError', 'unreachable'] as const)(
  'the fault %s keeps every result and reports no issue',
  async (fault) => {
    const { memoryApi } = await launchWithClearResults();
    memoryApi.fault = fault;
    await pressButton('Check now: Tickets');
    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Check not finished' })).toBeOnTheScreen();
    expect(screen.getAllByText('No issue found')).toHaveLength(3);
  },
);

test.each(['', '{"message":"Sign in"}', '<html></html>'])(
  'a 200 response with the body %j is a failure',
  async (body) => {
    const { api, memoryApi } = await launchWithClearResults();
    await waitFor(() => api.getCredential());
    jest.spyOn(memoryApi, 'fetch').mockImplementation(() => Promise.resolve(new Response(body)));
    await pressButton('Check now: Driver');
    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  },
);

test('a result that cannot be written is still shown, with a notice', async () => {
  const { memoryApi, database } = await launchWithClearResults();
  memoryApi.checks.results.driver = delistedResult;
  await database.runAsync('PRAGMA query_only = ON', []);
  await pressButton('Check now: Driver');
  expect(await screen.findByText(/^This result could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

test('a failed read of the saved results can be retried', async () => {
  const services = await createServicesWithResults([buildTicketsResult()]);
  await services.database.runAsync('ALTER TABLE check_results RENAME TO unreadable', []);
  await launchApp(services);
  await screen.findByText('This could not be loaded');
  await services.database.runAsync('ALTER TABLE unreadable RENAME TO check_results', []);
  await pressButton('Try again');
  expect(await screen.findByText('Balance due')).toBeOnTheScreen();
});

test('an empty card opens the profile form', async () => {
  await renderApp({ profile: { mode: 'driver' } });
  await pressButton(/^Tickets/);
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test("a free user's locked card opens the Paywall", async () => {
  await renderApp({ profile: driverProfile });
  await pressButton(/Automatic daily checks/);
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('a subscriber sees no locked card', async () => {
  await renderApp({ profile: driverProfile, purchases: ['monitorPro'] });
  await screen.findByRole('button', { name: 'Check all' });
  expect(screen.queryByText('Automatic daily checks')).toBeNull();
});

test('a subscriber is warned until the phone allows notifications', async () => {
  const { push } = await launchSubscriberApp(
    createSubscriberServices({ storage: seedEnabledNotifications('denied') }),
  );
  expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
  await push.setPermission('granted');
  returnToForeground();
  await waitFor(() => expect(screen.queryByText(BLOCKED_TITLE)).toBeNull());
});

test('a former subscriber is told that Pro has ended', async () => {
  const { billing } = await launchSubscriberApp();
  await act(() => billing.revokeFeature('monitorPro'));
  expect(await screen.findByText('Rooflight Pro has ended')).toBeOnTheScreen();
});
