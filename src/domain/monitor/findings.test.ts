import {
  buildApplicationRecord,
  buildApplicationResult,
  buildDmvSignal,
  buildDriverRecord,
  buildDriverResult,
  buildTicket,
  buildVehicleRecord,
  buildVehicleResult,
} from '../../../dev/memoryApi/cannedResults';
import { buildEmptyTicketsResult } from '../../../test/factories/checks';
import type { CheckResult, SavedResults } from './checks';
import { listFindings } from './findings';

// 23:30 on March 9 in New York, when the UTC date is already March 10.
const now = new Date('2027-03-10T04:30:00Z');
const TODAY = '2027-03-09';
const YESTERDAY = '2027-03-08';

function listCurrentFindings(result: CheckResult, savedResults: SavedResults = {}) {
  return listFindings({ ...result, checkedAt: now.toISOString() }, savedResults, now);
}

test('a license that expires today in New York has no finding', () => {
  const result = buildDriverResult({ driver: buildDriverRecord({ expirationDate: TODAY }) });
  expect(listCurrentFindings(result)).toEqual([]);
});

test.each([
  ['expiryPassed', buildDriverResult({ driver: buildDriverRecord({ expirationDate: YESTERDAY }) })],
  [
    'expiryPassed',
    buildVehicleResult({
      vehicle: buildVehicleRecord({ expirationDate: YESTERDAY }),
      dmvSignal: null,
    }),
  ],
  [
    'permitExpiryPassed',
    buildVehicleResult({
      vehicle: buildVehicleRecord({
        expirationDate: null,
        permit: { permitNumber: 'AA105', isActive: true, expirationDate: YESTERDAY },
      }),
      dmvSignal: null,
    }),
  ],
  [
    'registrationExpiryPassed',
    buildVehicleResult({
      vehicle: buildVehicleRecord({ expirationDate: null }),
      dmvSignal: buildDmvSignal({ registrationExpirationDate: YESTERDAY }),
    }),
  ],
  ['applicationOverdue', buildApplicationResult({ deadlineDate: YESTERDAY })],
])('a saved date that has passed gives %s', (expected, result) => {
  expect(listCurrentFindings(result)).toEqual([expected]);
});

test('an expiry that the server flagged is reported once', () => {
  const driver = buildDriverRecord({ expirationDate: YESTERDAY });
  expect(
    listCurrentFindings(buildDriverResult({ status: 'issue', flags: ['expired'], driver })),
  ).toEqual(['expired']);
});

test('an application under review is not overdue past day 90', () => {
  const application = buildApplicationRecord({ status: 'underReview' });
  expect(
    listCurrentFindings(buildApplicationResult({ application, deadlineDate: YESTERDAY })),
  ).toEqual([]);
});

test.each([
  ['licenseNotFound', buildDriverResult({ status: 'notFound', driver: null })],
  ['licenseNotFound', buildVehicleResult({ status: 'notFound', vehicle: null, dmvSignal: null })],
  ['medallionNotFound', buildEmptyTicketsResult({ status: 'notFound', plate: null })],
  ['applicationNotFound', buildApplicationResult({ status: 'notFound', application: null })],
  [
    'applicationNotNumeric',
    buildApplicationResult({ status: 'notFound', application: null, isNumeric: false }),
  ],
  ['lastKnownPlate', buildEmptyTicketsResult({ isLastKnownPlate: true })],
])('an unconfirmed result gives %s', (expected, result) => {
  expect(listCurrentFindings(result)).toEqual([expected]);
});

test.each([
  ['2027-03-09T01:31:00Z', []],
  ['2027-03-09T01:30:00Z', ['stale']],
])('a result from %s has the findings %j', (checkedAt, expected) => {
  expect(listFindings(buildEmptyTicketsResult({ checkedAt }), {}, now)).toEqual(expected);
});

test('an issue ranks above the age of its result', () => {
  const result = buildDriverResult({
    status: 'issue',
    flags: ['noLongerListed'],
    driver: null,
    checkedAt: '2027-01-01T00:00:00Z',
  });
  expect(listFindings(result, {}, now)).toEqual(['noLongerListed', 'stale']);
});

describe('a plate without open tickets', () => {
  const unknownVehicle = buildVehicleResult({
    status: 'notFound',
    vehicle: null,
    lastSeen: { wasListed: false, lastVin: null, lastDmvFlags: [] },
  });

  test('is unconfirmed when it has no history and no vehicle was found', () => {
    expect(listCurrentFindings(buildEmptyTicketsResult(), { vehicle: unknownVehicle })).toEqual([
      'plateUnconfirmed',
    ]);
  });

  test('is unconfirmed when the vehicle license belongs to another plate', () => {
    const vehicle = buildVehicleResult({ vehicle: buildVehicleRecord({ plate: 'T654321C' }) });
    expect(listCurrentFindings(buildEmptyTicketsResult(), { vehicle })).toEqual([
      'plateUnconfirmed',
    ]);
  });

  test('is confirmed by a paid ticket', () => {
    const result = buildEmptyTicketsResult({ tickets: [buildTicket({ status: 'paid' })] });
    expect(listCurrentFindings(result, { vehicle: unknownVehicle })).toEqual([]);
  });

  test('is confirmed by the vehicle record', () => {
    expect(
      listCurrentFindings(buildEmptyTicketsResult(), { vehicle: buildVehicleResult() }),
    ).toEqual([]);
  });
});
