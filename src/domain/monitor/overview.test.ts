import {
  buildDmvSignal,
  buildDriverResult,
  buildTicketsResult,
  buildVehicleResult,
} from '../../../dev/memoryApi/cannedResults';
import { buildEmptyTicketsResult } from '../../../test/factories/checks';
import { buildProfile, driverProfile } from '../../../test/factories/profile';
import { getPastTimestamp } from '../../../test/factories/timestamps';
import type { Profile } from '../profile';
import type { SavedResults } from './checks';
import { buildCheckStates } from './checkState';
import { buildOverview } from './overview';

const clearResults = {
  driver: buildDriverResult(),
  vehicle: buildVehicleResult(),
  tickets: buildEmptyTicketsResult(),
};

function listChecks(results: SavedResults, profile: Partial<Profile> = driverProfile) {
  const { driver, vehicle, tickets } = buildCheckStates(
    buildProfile(profile),
    results,
    [],
    new Date(),
  );
  return [driver, vehicle, tickets] as const;
}

test('current results without findings are clear', () => {
  expect(buildOverview(listChecks(clearResults))).toEqual({ state: 'clear' });
});

test('a profile without identifiers needs setup', () => {
  expect(buildOverview(listChecks({}, {}))).toEqual({ state: 'setup' });
});

test('identifiers without results are unchecked', () => {
  expect(buildOverview(listChecks({}))).toEqual({ state: 'unchecked' });
});

test('a card without its identifier keeps the overview from being clear', () => {
  const checks = listChecks({ driver: clearResults.driver }, { tlcLicenseNumber: '5800001' });
  expect(buildOverview(checks)).toEqual({ state: 'missingIdentifier', kind: 'vehicle' });
});

test('a card without a result keeps the overview from being clear', () => {
  expect(buildOverview(listChecks({ driver: clearResults.driver }))).toEqual({
    state: 'partlyChecked',
    uncheckedKinds: ['vehicle', 'tickets'],
  });
});

test('a first check in progress is not reported as unchecked', () => {
  const [driver, vehicle] = listChecks({ driver: clearResults.driver });
  expect(buildOverview([driver, { ...vehicle, isChecking: true }])).toEqual({ state: 'checking' });
});

test.each([
  ['stale', { driver: buildDriverResult({ checkedAt: getPastTimestamp(30) }) }],
  ['licenseNotFound', { driver: buildDriverResult({ status: 'notFound', driver: null }) }],
  [
    'dmvUnavailable',
    { vehicle: buildVehicleResult({ dmvSignal: buildDmvSignal({ status: 'error' }) }) },
  ],
])('%s is neither clear nor counted as an issue', (finding, results) => {
  expect(buildOverview(listChecks({ ...clearResults, ...results }))).toMatchObject({
    state: 'finding',
    finding,
    issueCount: 0,
  });
});

test('a failed check is neither clear nor an issue', () => {
  const [driver, ...otherChecks] = listChecks(clearResults);
  expect(buildOverview([{ ...driver, failure: 'unavailable' }, ...otherChecks])).toEqual({
    state: 'failed',
  });
});

test('the most serious finding leads, whatever the order of the cards', () => {
  const checks = listChecks({
    vehicle: buildVehicleResult({ status: 'issue', flags: ['identifierMismatch'] }),
    tickets: buildTicketsResult({ flags: ['bootRisk', 'balanceDue'] }),
  });
  expect(buildOverview(checks)).toMatchObject({ finding: 'bootRisk', issueCount: 2 });
});
