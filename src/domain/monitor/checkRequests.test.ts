import {
  buildDriverResult,
  buildTicketsResult,
  buildVehicleResult,
} from '../../../dev/memoryApi/cannedResults';
import { buildProfile, driverProfile } from '../../../test/factories/profile';
import { getQueryKey, listCheckRequests, listQueryKeys } from './checkRequests';

test.each([
  ['driver', ['driver:5800001', 'vehicle:T123456C:NY:', 'tickets:T123456C:NY']],
  ['candidate', ['application:6100001']],
  [
    'both',
    ['driver:5800001', 'vehicle:T123456C:NY:', 'tickets:T123456C:NY', 'application:6100001'],
  ],
] as const)('%s mode selects its own checks', (mode, expected) => {
  const profile = buildProfile({ ...driverProfile, applicationNumber: '6100001', mode });
  expect(listCheckRequests(profile).map(getQueryKey)).toEqual(expected);
});

test('a profile without identifiers has no request', () => {
  expect(listCheckRequests(buildProfile())).toEqual([]);
});

test('a vehicle license without a plate leaves the state out of the query key', () => {
  const profile = buildProfile({ vehicleLicenseNumber: 'C90005', plateState: 'NY' });
  expect(listQueryKeys(profile)).toEqual(['vehicle:::C90005']);
});

test('each request carries the last listing of its saved result', () => {
  const requests = listCheckRequests(buildProfile(driverProfile), {
    driver: buildDriverResult(),
    vehicle: buildVehicleResult({
      lastSeen: { wasListed: true, lastVin: 'VIN1', lastDmvFlags: ['dmvSuspended'] },
    }),
    tickets: buildTicketsResult({ lastSeen: { lastPlate: 'Y100001C' } }),
  });
  expect(requests).toMatchObject([
    { wasListed: true },
    { wasListed: true, lastVin: 'VIN1', lastDmvFlags: ['dmvSuspended'] },
    { lastPlate: 'Y100001C' },
  ]);
});

test('a changed license number does not inherit the last listing', () => {
  const profile = buildProfile({ tlcLicenseNumber: '5800002' });
  expect(listCheckRequests(profile, { driver: buildDriverResult() })).toEqual([
    { kind: 'driver', licenseNumber: '5800002' },
  ]);
});
