import { buildDeadline } from '../../../test/factories/deadlines';
import { sampleTimeZones, setTimeZone } from '../../../test/timeZone';
import { listSuggestions, type RecordDates } from './suggestions';

function getDueDatesByKind(
  recordDates: RecordDates,
  overrides: Partial<Parameters<typeof listSuggestions>[0]> = {},
) {
  const suggestions = listSuggestions({
    recordDates,
    deadlines: [],
    handledKeys: [],
    today: '2027-01-09',
    ...overrides,
  });
  return Object.fromEntries(suggestions.map(({ kind, dueDate }) => [kind, dueDate]));
}

test.each(sampleTimeZones)('a renewal is due 30 days before expiration in %s', (timeZone) => {
  setTimeZone(timeZone);
  expect(
    getDueDatesByKind({
      licenseExpiration: '2028-03-04',
      vehicleExpiration: '2027-03-20',
      permitExpiration: '2027-10-05',
    }),
  ).toMatchObject({
    licenseRenewal: '2028-02-03',
    vehicleRenewal: '2027-02-18',
    permitRenewal: '2027-09-05',
  });
});

test.each([
  ['2029-03-04', '2027-03-04'],
  ['2029-01-08', '2028-01-08'],
  ['2028-01-09', '2027-01-09'],
  ['2027-06-01', '2027-06-01'],
  ['2028-02-29', '2027-02-28'],
  ['2030-01-09', '2028-01-09'],
])(
  'a license that expires %s has its next drug test due %s',
  (licenseExpiration, expectedDueDate) => {
    expect(getDueDatesByKind({ licenseExpiration }).drugTest).toBe(expectedDueDate);
  },
);

test('an application is due on its day 90', () => {
  expect(getDueDatesByKind({ applicationDeadline: '2027-02-20' })).toEqual({
    application: '2027-02-20',
  });
});

test('a late renewal is still suggested until the license expires', () => {
  expect(getDueDatesByKind({ vehicleExpiration: '2027-01-09' })).toEqual({
    vehicleRenewal: '2026-12-10',
  });
});

test('past and absent dates give no suggestion', () => {
  expect(
    getDueDatesByKind({
      licenseExpiration: '2027-01-08',
      vehicleExpiration: null,
      applicationDeadline: '2027-01-08',
    }),
  ).toEqual({});
});

test('the earliest suggestion comes first', () => {
  const dueDates = getDueDatesByKind({
    licenseExpiration: '2028-03-04',
    vehicleExpiration: '2027-08-19',
  });
  expect(Object.keys(dueDates)).toEqual(['drugTest', 'vehicleRenewal', 'licenseRenewal']);
});

describe('repetition', () => {
  const recordDates = { vehicleExpiration: '2027-08-19' };

  test('a handled suggestion is not repeated', () => {
    expect(getDueDatesByKind(recordDates, { handledKeys: ['vehicleRenewal:2027-07-20'] })).toEqual(
      {},
    );
  });

  test('a new license term is suggested again', () => {
    expect(
      getDueDatesByKind(recordDates, { handledKeys: ['vehicleRenewal:2025-07-20'] }),
    ).toHaveProperty('vehicleRenewal');
  });

  test.each(['2027-07-20', '2027-08-19'])(
    'a renewal that the user entered for %s is not suggested',
    (dueDate) => {
      expect(
        getDueDatesByKind(recordDates, {
          deadlines: [buildDeadline({ type: 'renewal', dueDate })],
        }),
      ).toEqual({});
    },
  );

  test('adding the driver renewal leaves a vehicle renewal of the same date', () => {
    const deadline = buildDeadline({
      type: 'renewal',
      dueDate: '2027-07-20',
      suggestionKey: 'licenseRenewal:2027-07-20',
    });
    expect(getDueDatesByKind(recordDates, { deadlines: [deadline] })).toHaveProperty(
      'vehicleRenewal',
    );
  });
});
