import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { ProfileContext } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { useRequiredContext } from '../context/useRequiredContext';
import type { Profile } from '../domain/profile';
import { storedProfile } from '../services/storage/storedProfile';
import { useStoredValue, useUpdateStoredValue } from './useStoredValue';

/** The data is null until onboarding is complete. */
export function useProfileQuery(): UseQueryResult<Profile | null> {
  return useStoredValue(storedProfile);
}

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

export function useCreateProfile(): UseMutationResult<Profile | null, Error, Omit<Profile, 'id'>> {
  const { generateId } = useServices();
  return useUpdateStoredValue(storedProfile, (_profile, values) => ({
    ...values,
    id: generateId(),
  }));
}

export function useUpdateProfile(): UseMutationResult<Profile | null, Error, Partial<Profile>> {
  return useUpdateStoredValue(
    storedProfile,
    (profile, changes) => profile && { ...profile, ...changes },
  );
}
