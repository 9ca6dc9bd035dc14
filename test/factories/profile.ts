import type { Profile } from '../../src/domain/profile';
import { storedProfile } from '../../src/services/storage/storedProfile';
import { seedStoredValue } from '../storageSeed';

/** Has the identifiers of the canned results. */
export const driverProfile = {
  mode: 'driver',
  tlcLicenseNumber: '5800001',
  plateNumber: 'T123456C',
  plateState: 'NY',
} satisfies Partial<Profile>;

export const candidateProfile = {
  mode: 'candidate',
  applicationNumber: '6100001',
} satisfies Partial<Profile>;

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    mode: 'both',
    language: 'en',
    tlcLicenseNumber: null,
    plateNumber: null,
    plateState: null,
    vehicleLicenseNumber: null,
    applicationNumber: null,
    examDate: null,
    disclaimerAcceptedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function seedProfile(overrides: Partial<Profile> | null) {
  return seedStoredValue('app', storedProfile, overrides && buildProfile(overrides));
}
