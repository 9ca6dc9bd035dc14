import { createContext } from 'react';

import type { Profile } from '../domain/profile';

/** Provided to every screen after onboarding. */
export const ProfileContext = createContext<Profile | null>(null);
