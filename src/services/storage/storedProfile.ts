import type { Profile } from '../../domain/profile';
import type { StoredValue } from './storedValue';

/** Null until onboarding is complete. */
export const storedProfile: StoredValue<Profile | null> = { key: 'profile', defaultValue: null };
