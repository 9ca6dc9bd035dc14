import {
  onlineManager,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { RETRY_INTERVAL_MS } from '../../constants/sync';
import { useServices } from '../../context/ServicesContext';
import {
  applyServerState,
  applyStoreState,
  grantFeatures,
  type PaidFeature,
  type StoreEntitlements,
  type Verification,
} from '../../domain/billing/entitlements';
import { verifyEvidence } from '../../services/api/entitlementsApi';
import { storedEntitlements } from '../../services/storage/storedEntitlements';
import { readStoredValue } from '../../services/storage/storedValue';
import { useUpdateStoredValue } from '../useStoredValue';

const syncQueryKey = ['entitlementSync'];

interface SyncResult {
  store: StoreEntitlements;
  /** Null when there is nothing to verify or the server gave no answer. */
  verification: Verification | null;
  needsRetry: boolean;
}

/** Reads the store, has the server verify its evidence, and saves the result in the cache. */
function useSyncQueryOptions(): UseQueryOptions<SyncResult> {
  const { api, billing, storage } = useServices();
  const { mutateAsync: saveStoreState } = useUpdateStoredValue(storedEntitlements, applyStoreState);
  const { mutateAsync: saveEntitlements } = useUpdateStoredValue(
    storedEntitlements,
    applyServerState,
  );

  return {
    queryKey: syncQueryKey,
    queryFn: async ({ client, signal }) => {
      const store = await billing.getEntitlements();
      const { monitorPro, examUnlock } = await readStoredValue(storage, storedEntitlements);
      const hasPurchases = store.evidence.length > 0 || monitorPro || examUnlock;
      if (!hasPurchases || signal.aborted) return { store, verification: null, needsRetry: false };

      const previous = client.getQueryData<SyncResult>(syncQueryKey)?.verification ?? null;
      const verification = await verifyEvidence(api, store.evidence, previous).catch(() => null);
      // A newer purchase or the deletion of all data aborts the sync, whose result is then stale.
      if (!signal.aborted) {
        await (verification
          ? saveEntitlements(verification.entitlements)
          : saveStoreState({ ...store, isOnline: onlineManager.isOnline(), now: new Date() }));
      }
      return { store, verification, needsRetry: verification === null };
    },
  };
}

/** Invalidation alone would join a first sync that is still waiting with older evidence. */
async function restartSync(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: syncQueryKey });
  void queryClient.invalidateQueries({ queryKey: syncQueryKey });
}

/** Syncs at launch, in the foreground, on reconnection, on a store change and on registration. */
export function useEntitlementSync(): void {
  const { api, billing } = useServices();
  const queryClient = useQueryClient();
  useQuery({
    ...useSyncQueryOptions(),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) =>
      state.error || state.data?.needsRetry ? RETRY_INTERVAL_MS : false,
  });

  useEffect(() => billing.onChange(() => void restartSync(queryClient)), [billing, queryClient]);
  useEffect(() => api.onRegister(() => void restartSync(queryClient)), [api, queryClient]);
}

/** Returns the device id for which the server has confirmed Pro, or null while there is none. */
export function useProDeviceId(): string | null {
  const verification = useQuery(useSyncQueryOptions()).data?.verification;
  return verification?.entitlements.monitorPro ? verification.deviceId : null;
}

/** Returns the reason why `feature` is locked although the store lists it. */
export function useStoreStatus(feature: PaidFeature): { isPending: boolean; isRejected: boolean } {
  const { store, verification } = useQuery(useSyncQueryOptions()).data ?? {};
  const isOwnedInStore = store?.ownedFeatures.includes(feature) ?? false;
  return {
    isPending: store?.pendingFeatures.includes(feature) ?? false,
    isRejected: isOwnedInStore && verification?.entitlements[feature] === false,
  };
}

/** Returns a function that unlocks paid features at once and then has the server verify them. */
export function useGrantFeatures(): (features: PaidFeature[]) => Promise<void> {
  const queryClient = useQueryClient();
  const { mutateAsync: saveGrant } = useUpdateStoredValue(storedEntitlements, grantFeatures);
  return async (features) => {
    // A failed save shows its own message, and must not present the payment as failed.
    await Promise.all([saveGrant(features).catch(() => null), restartSync(queryClient)]);
  };
}

/** Has the server verify the evidence again, however recent its last answer is. */
export function expireVerification(queryClient: QueryClient): Promise<void> {
  queryClient.setQueryData<SyncResult>(syncQueryKey, (result) =>
    result?.verification
      ? { ...result, verification: { ...result.verification, receivedAt: new Date(0) } }
      : undefined,
  );
  return queryClient.invalidateQueries({ queryKey: syncQueryKey }, { cancelRefetch: false });
}
