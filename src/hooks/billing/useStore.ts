import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { Store } from '../../domain/billing/entitlements';
import {
  getProductFeature,
  subscriptionManagementUrls,
  type Catalog,
  type ProductId,
  type PurchaseOutcome,
} from '../../domain/billing/products';
import { verifyEvidence } from '../../services/api/entitlementsApi';
import { useOpenLink } from '../useOpenLink';
import { useGrantFeatures } from './useEntitlementSync';

export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, ProductId>;
export type RestoreOutcome = 'restored' | 'nothingFound' | 'rejected' | 'cancelled';

export function useStore(): Store {
  return useServices().billing.store;
}

export function useOpenSubscriptionSettings(): () => void {
  const store = useStore();
  const openLink = useOpenLink();
  return () => openLink(subscriptionManagementUrls[store]);
}

export function useCatalog(): UseQueryResult<Catalog> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['catalog'],
    queryFn: () => billing.getProducts(),
    networkMode: 'online',
    // Prices and trial eligibility change, so no visit shows those of an earlier one.
    gcTime: 0,
  });
}

export function usePurchase(): PurchaseMutation {
  const { billing } = useServices();
  const grantFeatures = useGrantFeatures();
  return useMutation({
    mutationFn: async (productId) => {
      const outcome = await billing.purchase(productId);
      if (outcome === 'purchased') await grantFeatures([getProductFeature(productId)]);
      return outcome;
    },
    meta: { handlesError: true },
  });
}

export function useRestore(): UseMutationResult<RestoreOutcome, Error, void> {
  const { api, billing } = useServices();
  const grantFeatures = useGrantFeatures();
  return useMutation({
    mutationFn: async () => {
      if ((await billing.restore()) === 'cancelled') return 'cancelled';
      const { ownedFeatures, evidence } = await billing.getEntitlements();
      if (ownedFeatures.length === 0) return 'nothingFound';
      const features = await verifyEvidence(api, evidence, null).then(
        ({ entitlements }) => ownedFeatures.filter((feature) => entitlements[feature]),
        () => ownedFeatures,
      );
      await grantFeatures(features);
      return features.length === ownedFeatures.length ? 'restored' : 'rejected';
    },
    meta: { handlesError: true },
  });
}
