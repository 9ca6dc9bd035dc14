import type { StoredValue } from './storedValue';

/** The `expiresAt` of the subscription whose lapse notice the user last dismissed. */
export const storedDismissedLapse: StoredValue<string | null> = {
  key: 'dismissedLapse',
  defaultValue: null,
};
