import type { UseQueryResult } from '@tanstack/react-query';

import type { Entitlements } from '../../domain/billing/entitlements';
import { storedEntitlements } from '../../services/storage/storedEntitlements';
import { useStoredValue } from '../useStoredValue';

export function useEntitlementsQuery(): UseQueryResult<Entitlements> {
  return useStoredValue(storedEntitlements);
}

/** Returns the cached entitlements. Only `useEntitlementSync` ends one, and never offline. */
export function useEntitlements(): Entitlements {
  return useEntitlementsQuery().data ?? storedEntitlements.defaultValue;
}
