import { useIsFocused } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialog';
import { useToast } from '../../context/ToastContext';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import {
  useEnableNotifications,
  useNotificationStatus,
} from '../../hooks/deadlines/useNotifications';
import type { ScreenProps } from '../../navigation/routes';

/**
 * Offers notifications to a new subscriber, and closes the Paywall once `feature` is unlocked. It
 * observes the entitlements, so a restore and a completed pending payment end as a purchase does.
 */
export function PurchaseCompletion({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement | null {
  const { t } = useTranslation();
  const { feature, nextRouteName } = route.params;
  const isFocused = useIsFocused();
  const showToast = useToast();
  const entitlements = useEntitlements();
  const [initialEntitlements] = useState(entitlements);
  const notificationStatus = useNotificationStatus();
  const enableNotifications = useEnableNotifications();
  const [isOfferDeclined, setIsOfferDeclined] = useState(false);

  const isNewSubscriber = entitlements.monitorPro && !initialEntitlements.monitorPro;
  const isOfferOpen = isNewSubscriber && notificationStatus === 'off' && !isOfferDeclined;
  const isComplete = entitlements[feature] && !initialEntitlements[feature] && !isOfferOpen;

  useEffect(() => {
    if (!isComplete || !isFocused) return;
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ message: t(`billing.${feature}.owned`) });
    if (nextRouteName) navigation.replace(nextRouteName);
    else navigation.goBack();
  }, [feature, isComplete, isFocused, navigation, nextRouteName, showToast, t]);

  if (!isOfferOpen) return null;
  return (
    <ConfirmDialog
      title={t('billing.monitorPro.owned')}
      message={t('billing.notificationOffer.message')}
      confirmLabel={t('billing.notificationOffer.accept')}
      cancelLabel={t('billing.notificationOffer.decline')}
      loading={enableNotifications.isPending}
      onConfirm={() => enableNotifications.mutate()}
      onDismiss={() => setIsOfferDeclined(true)}
    />
  );
}
