import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Product, ProductId } from '../../domain/billing/products';
import { useStoreName } from '../../hooks/billing/useBillingText';

interface PurchaseButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  productId: ProductId;
  product: Product;
}

function describePurchase(
  t: TFunction,
  productId: ProductId,
  { displayPrice, trial }: Product,
  store: string,
): { label: string; paymentTerms: string; footnote: string } {
  if (productId === 'examUnlock') {
    return {
      label: t('billing.unlock', { price: displayPrice }),
      paymentTerms: t('billing.oneTimeTerms'),
      footnote: t('exam.practiceOnly'),
    };
  }
  const price = t(`billing.plans.${productId}.price`, { price: displayPrice });
  const offerKind = trial ? 'trial' : 'regular';
  return {
    label: trial
      ? t(`billing.startTrial.${trial.unit}`, { count: trial.count })
      : t('billing.subscribe', { price }),
    paymentTerms: t(`billing.renewalTerms.${offerKind}`, { price }),
    footnote: t(`billing.cancellationTerms.${offerKind}`, { store }),
  };
}

/** The stores and New York law require renewal and cancellation terms beside the button. */
export function PurchaseButton({
  productId,
  product,
  ...buttonProps
}: PurchaseButtonProps): ReactElement {
  const { t } = useTranslation();
  const store = useStoreName();
  const { label, paymentTerms, footnote } = describePurchase(t, productId, product, store);
  return (
    <Column gap="sm">
      <Button {...buttonProps} label={label} />
      <Column gap="xs">
        <Text variant="captionStrong" align="center">
          {paymentTerms}
        </Text>
        <Footnote>{footnote}</Footnote>
      </Column>
    </Column>
  );
}
