import type { UseQueryResult } from '@tanstack/react-query';

import type { Entitlements } from '../../domain/billing/entitlements';
import { storedEntitlements } from '../../services/storage/storedEntitlements';
import { useStoredValue } from '../useStoredValue';

export function useEntitlementsQuery(): UseQueryResult<Entitlements> {
  return useStoredValue(storedEntitlements);
}

/** Returns the cached entitlements. They never expire offline: only the server ends one. */
export function useEntitlements(): Entitlements {
  return useEntitlementsQuery().data ?? storedEntitlements.defaultValue;
}
