import type { Profile } from '../../src/domain/profile';
import { storedProfile } from '../../src/services/storage/storedProfile';
import { seedStoredValue } from '../storageSeed';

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
