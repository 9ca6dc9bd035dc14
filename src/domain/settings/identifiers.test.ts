import { buildProfile } from '../../../test/factories/profile';
import {
  getInputStatus,
  hasIdentifiersOutsideMode,
  isInputAccepted,
  keepsPreviousVehicleLicense,
  parseIdentifiers,
  toIdentifierInputs,
} from './identifiers';

const emptyInputs = toIdentifierInputs();

test.each([
  ['tlcLicenseNumber', ' #512-34 56\n', '5123456'],
  ['tlcLicenseNumber', '\u202a512\u20113456\u202c', '5123456'],
  ['tlcLicenseNumber', '00123', '00123'],
  ['plateNumber', 't 123 45c', 'T12345C'],
  ['plateNumber', '\ufeffabc\u00a0\u2013 1234\u200b', 'ABC1234'],
  ['plateNumber', '5c48', '5C48'],
  ['plateNumber', 'my taxi', 'MYTAXI'],
  ['plateState', 'nj ', 'NJ'],
  ['plateState', 'N.Y.', 'NY'],
  ['plateState', 'New York', 'NY'],
  ['plateState', 'nueva jersey', 'NJ'],
  ['vehicleLicenseNumber', 'c0-1234', 'C01234'],
  ['applicationNumber', '# 610 0001', '6100001'],
  ['applicationNumber', ' App\t12-b ', 'App 12-b'],
] as const)('%s typed as %j is stored as %j', (field, text, expectedValue) => {
  const inputs = { ...emptyInputs, plateNumber: 'AB1', [field]: text };
  expect(isInputAccepted(field, inputs)).toBe(true);
  expect(parseIdentifiers(inputs)[field]).toBe(expectedValue);
});

test.each([
  ['tlcLicenseNumber', ' - ', 'empty'],
  ['tlcLicenseNumber', '1234', 'incomplete'],
  ['tlcLicenseNumber', '12345678', 'valid'],
  ['tlcLicenseNumber', '123456789', 'invalid'],
  ['tlcLicenseNumber', '1a', 'invalid'],
  ['tlcLicenseNumber', '١٢٣٤٥٦', 'invalid'],
  ['tlcLicenseNumber', '123#456', 'invalid'],
  ['plateNumber', 'T', 'incomplete'],
  ['plateNumber', 'T1234567C', 'invalid'],
  ['plateNumber', "T12'3", 'invalid'],
  ['plateNumber', 'boß', 'invalid'],
  ['plateState', 'N', 'incomplete'],
  ['plateState', 'New Yo', 'incomplete'],
  ['plateState', 'ZZ', 'invalid'],
  ['plateState', 'Nevada', 'invalid'],
  ['vehicleLicenseNumber', 'A12', 'incomplete'],
  ['vehicleLicenseNumber', '123456789', 'invalid'],
  ['applicationNumber', '1-2', 'incomplete'],
  ['applicationNumber', '🚕🚕', 'incomplete'],
  ['applicationNumber', 'x'.repeat(20), 'valid'],
  ['applicationNumber', 'x'.repeat(21), 'invalid'],
  ['applicationNumber', 'abc\u0000', 'invalid'],
] as const)('%s typed as %j is %s', (field, text, expectedStatus) => {
  expect(getInputStatus(field, text)).toBe(expectedStatus);
});

test.each([
  ['T123456C', false],
  ['', true],
])('with the plate %j, the acceptance of an empty state is %s', (plateNumber, expected) => {
  const inputs = { ...emptyInputs, plateNumber, plateState: '' };
  expect(isInputAccepted('plateState', inputs)).toBe(expected);
});

test('the default state is not stored without a plate', () => {
  expect(parseIdentifiers(emptyInputs).plateState).toBeNull();
});

test.each([
  ['a new plate', 'T1C', { plateNumber: 'T2C' }, true],
  ['a removed plate', 'T1C', { plateNumber: null }, true],
  ['a first plate', null, { plateNumber: 'T2C' }, false],
  ['an unchanged plate', 'T1C', { tlcLicenseNumber: '12345' }, false],
  ['a new plate and license', 'T1C', { plateNumber: 'T2C', vehicleLicenseNumber: '2222' }, false],
])(
  'detection of the previous vehicle license after %s',
  (_description, plateNumber, changes, expected) => {
    const saved = buildProfile({ plateNumber, vehicleLicenseNumber: '1111' });
    expect(keepsPreviousVehicleLicense(saved, { ...saved, ...changes })).toBe(expected);
  },
);

test.each([
  ['candidate', true],
  ['driver', false],
  ['both', false],
] as const)('a saved plate is outside %s mode: %s', (mode, expected) => {
  expect(hasIdentifiersOutsideMode(buildProfile({ mode, plateNumber: 'T1C' }))).toBe(expected);
});
