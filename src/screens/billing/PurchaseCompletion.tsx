import { useIsFocused, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import type { PaidFeature } from '../../domain/billing/entitlements';
import { useEntitlements } from '../../hooks/billing/useEntitlements';

/**
 * Closes the Paywall once `feature` is unlocked. It observes the entitlements, so a restore and a
 * pending payment that completes later end in the same way as a purchase.
 */
export function PurchaseCompletion({ feature }: { feature: PaidFeature }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const entitlements = useEntitlements();
  const [initialEntitlements] = useState(entitlements);

  const isComplete = entitlements[feature] && !initialEntitlements[feature];

  useEffect(() => {
    if (!isComplete || !isFocused) return;
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ message: t(`billing.${feature}.owned`) });
    navigation.goBack();
  }, [feature, isComplete, isFocused, navigation, showToast, t]);

  return null;
}
