import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import {
  buildDmvSignal,
  buildDriverResult,
  buildVehicleResult,
} from '../../../dev/memoryApi/cannedResults';
import { pressButton } from '../../../test/actions/controls';
import { createServicesWithResults } from '../../../test/actions/monitor';
import { launchApp } from '../../../test/renderApp';
import type { DriverResult, VehicleResult } from '../../domain/monitor/checks';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

async function openResult(result: DriverResult | VehicleResult) {
  await launchApp(await createServicesWithResults([result]));
  await pressButton(result.kind === 'driver' ? /^Driver/ : /^Vehicle/);
  await screen.findByText('Official channels');
}

test('a result has its dates, its limits and the disclaimer', async () => {
  await openResult(buildDriverResult({ sourceUpdatedAt: new Date(2027, 0, 8, 12).toISOString() }));
  expect(screen.getByText(/^As of /)).toBeOnTheScreen();
  expect(screen.getByText('Source updated Jan 8, 2027')).toBeOnTheScreen();
  expect(screen.getByText(/^TLC summonses and points/)).toBeOnTheScreen();
  expect(screen.getByText('Public data may be incomplete. Verify with TLC.')).toBeOnTheScreen();
});

test('a license that was never listed warns that suspended licenses are left off too', async () => {
  await openResult(buildDriverResult({ status: 'notFound', driver: null }));
  expect(
    screen.getByText(
      /^No public record found; this may be normal for new licenses\. Suspended and expired/,
    ),
  ).toBeOnTheScreen();
});

test('an earlier DMV signal stays while DMV is unavailable', async () => {
  const dmvSignal = buildDmvSignal({ status: 'error', flags: ['dmvSuspended'] });
  await openResult(buildVehicleResult({ status: 'issue', flags: ['dmvSuspended'], dmvSignal }));
  expect(screen.getByText('Your vehicle’s registration may be suspended.')).toBeOnTheScreen();
  expect(screen.getByText('DMV data was unavailable at the last check.')).toBeOnTheScreen();
});

test('copied details hold the full date, the fields and the disclaimer', async () => {
  await openResult(buildDriverResult());
  await pressButton('Copy details');
  await screen.findByText('Details copied');
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/As of \w+ \d+, \d{4}.*Name: Maria R\..*Verify with TLC\.$/s),
  );
});

test('an official channel dials its number', async () => {
  await openResult(buildDriverResult());
  await pressButton(/Call TLC/);
  expect(openURL).toHaveBeenCalledWith('tel:+1-718-391-5501');
});

test('Report a problem opens the support form', async () => {
  await openResult(buildDriverResult());
  await pressButton('Report a problem');
  expect(
    await screen.findByRole('heading', { name: 'Does a result look wrong?' }),
  ).toBeOnTheScreen();
});
