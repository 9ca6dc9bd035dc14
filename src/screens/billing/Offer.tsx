import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { PaidFeature } from '../../domain/billing/entitlements';
import { getProductFeature, planIds, type PlanId } from '../../domain/billing/products';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useStoreStatus } from '../../hooks/billing/useEntitlementSync';
import { useCatalog, type PurchaseMutation } from '../../hooks/billing/useStore';
import { OwnedBanner, StatusBanner } from './OfferBanners';
import { PlanPicker } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';

interface OfferProps {
  feature: PaidFeature;
  variant: 'primary' | 'secondary';
  /** Shared by both offers, since a store runs one purchase at a time. */
  purchase: PurchaseMutation;
}

/** The price and purchase button of `feature`, or the state that replaces them. */
export function Offer({ feature, variant, purchase }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwned = useEntitlements()[feature];
  const { isPending, isRejected } = useStoreStatus(feature);
  const { data: catalog = {}, isFetching, isPaused, refetch } = useCatalog();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();

  const planId = selectedPlanId ?? planIds.find((id) => catalog[id]);
  const productId = feature === 'examUnlock' ? feature : planId;
  const product = productId && catalog[productId];
  const attempt =
    purchase.variables && getProductFeature(purchase.variables) === feature ? purchase : null;

  if (isOwned) return <OwnedBanner feature={feature} />;
  // The App Store does not list pending purchases, so the outcome of the attempt counts too.
  if (isPending || attempt?.data === 'pending') return <StatusBanner status="pending" />;
  if (isRejected) {
    const onPress = (): void => navigation.navigate('SupportReport', { topic: 'general' });
    return (
      <StatusBanner status="rejected" action={{ label: t('billing.rejected.action'), onPress }} />
    );
  }
  if (!product) {
    if (variant === 'secondary') {
      return (
        <Text variant="caption" color="onSurfaceVariant">
          {t(isFetching ? 'billing.priceLoading' : 'billing.priceUnavailable')}
        </Text>
      );
    }
    if (isFetching) return <Skeleton cardCount={2} />;
    if (isPaused) return <StatusBanner status="offline" />;
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return <StatusBanner status="unavailable" action={retryAction} />;
  }

  return (
    <>
      {productId !== 'examUnlock' && (
        <PlanPicker catalog={catalog} selectedPlanId={productId} onSelect={setSelectedPlanId} />
      )}
      {attempt?.isError && <StatusBanner status="failed" />}
      <PurchaseButton
        productId={productId}
        product={product}
        variant={variant}
        loading={attempt?.isPending}
        disabled={purchase.isPending && !attempt}
        onPress={() => purchase.mutate(productId)}
      />
    </>
  );
}
