import type { Identifiers, Profile, UserMode } from '../profile';

export type IdentifierField = keyof Identifiers;

/** The text of each form field. An empty string is a skipped field. */
export type IdentifierInputs = Record<IdentifierField, string>;

/** More characters can make `incomplete` text valid, but not `invalid` text. */
type InputStatus = 'empty' | 'incomplete' | 'invalid' | 'valid';

const DEFAULT_PLATE_STATE = 'NY';

const driverFields = [
  'tlcLicenseNumber',
  'plateNumber',
  'plateState',
  'vehicleLicenseNumber',
] as const;

export const fieldsByMode: Record<UserMode, readonly IdentifierField[]> = {
  driver: driverFields,
  candidate: ['applicationNumber'],
  both: [...driverFields, 'applicationNumber'],
};

// The separators, formats and codes match server/src/rooflight/checks/identifiers.py.
const SEPARATORS = /[\s\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]/g;

const formats = {
  tlcLicenseNumber: { characters: /^\d+$/, minLength: 5, maxLength: 8 },
  plateNumber: { characters: /^[A-Z\d]+$/, minLength: 2, maxLength: 8 },
  vehicleLicenseNumber: { characters: /^[A-Z\d]+$/, minLength: 4, maxLength: 8 },
  applicationNumber: { characters: /^[ -~\u00a0-\uffff]+$/, minLength: 3, maxLength: 20 },
};

const uspsCodes = (
  'AK AL AR AS AZ CA CO CT DC DE FL GA GU HI IA ID IL IN KS KY LA MA MD ME MI MN MO MP ' +
  'MS MT NC ND NE NH NJ NM NV NY OH OK OR PA PR RI SC SD TN TX UT VA VI VT WA WI WV WY'
).split(' ');

/** The English and Spanish names of the states that New York City's drivers commute from. */
const uspsCodeByStateName: Partial<Record<string, string>> = {
  NEWYORK: 'NY',
  NUEVAYORK: 'NY',
  NEWJERSEY: 'NJ',
  NUEVAJERSEY: 'NJ',
  CONNECTICUT: 'CT',
  PENNSYLVANIA: 'PA',
  PENSILVANIA: 'PA',
};

function normalizeInput(field: IdentifierField, text: string): string {
  const compactText = text
    .replace(SEPARATORS, '')
    .replace(/^#/, '')
    // Only ASCII letters: the upper case of "ß" is "SS", which would pass as part of a plate.
    .replace(/[a-z]/g, (letter) => letter.toUpperCase());
  if (field === 'plateState') {
    const state = compactText.replace(/\./g, '');
    return uspsCodeByStateName[state] ?? state;
  }
  const isFreeText = field === 'applicationNumber' && /\D/.test(compactText);
  return isFreeText ? text.trim().replace(/\s+/g, ' ') : compactText;
}

export function getInputStatus(field: IdentifierField, text: string): InputStatus {
  const value = normalizeInput(field, text);
  if (value === '') return 'empty';
  if (field === 'plateState') {
    if (uspsCodes.includes(value)) return 'valid';
    const states = [...uspsCodes, ...Object.keys(uspsCodeByStateName)];
    return states.some((state) => state.startsWith(value)) ? 'incomplete' : 'invalid';
  }
  const { characters, minLength, maxLength } = formats[field];
  const codePointCount = Array.from(value).length;
  if (!characters.test(value) || codePointCount > maxLength) return 'invalid';
  return codePointCount < minLength ? 'incomplete' : 'valid';
}

/** Every field can be empty, except the state of a plate. */
export function isInputAccepted(field: IdentifierField, inputs: IdentifierInputs): boolean {
  const status = getInputStatus(field, inputs[field]);
  if (status !== 'empty') return status === 'valid';
  return field !== 'plateState' || getInputStatus('plateNumber', inputs.plateNumber) === 'empty';
}

/** Returns the values to store for `inputs`, which `isInputAccepted` has accepted. */
export function parseIdentifiers(inputs: IdentifierInputs): Identifiers {
  const parseField = (field: IdentifierField): string | null =>
    normalizeInput(field, inputs[field]) || null;
  const plateNumber = parseField('plateNumber');
  return {
    tlcLicenseNumber: parseField('tlcLicenseNumber'),
    plateNumber,
    plateState: plateNumber && parseField('plateState'),
    vehicleLicenseNumber: parseField('vehicleLicenseNumber'),
    applicationNumber: parseField('applicationNumber'),
  };
}

export function toIdentifierInputs(identifiers?: Identifiers): IdentifierInputs {
  return {
    tlcLicenseNumber: identifiers?.tlcLicenseNumber ?? '',
    plateNumber: identifiers?.plateNumber ?? '',
    plateState: identifiers?.plateState ?? DEFAULT_PLATE_STATE,
    vehicleLicenseNumber: identifiers?.vehicleLicenseNumber ?? '',
    applicationNumber: identifiers?.applicationNumber ?? '',
  };
}

/** True when `edited` replaces or removes the saved plate but keeps that car's vehicle license. */
export function keepsPreviousVehicleLicense(saved: Identifiers, edited: Identifiers): boolean {
  return (
    saved.plateNumber !== null &&
    saved.vehicleLicenseNumber !== null &&
    edited.plateNumber !== saved.plateNumber &&
    edited.vehicleLicenseNumber === saved.vehicleLicenseNumber
  );
}

/** True when `profile` holds a number that its mode neither shows nor checks. */
export function hasIdentifiersOutsideMode(profile: Profile): boolean {
  return fieldsByMode.both.some(
    (field) => profile[field] !== null && !fieldsByMode[profile.mode].includes(field),
  );
}
