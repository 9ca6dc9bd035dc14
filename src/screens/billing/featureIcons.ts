import type { IconName } from '../../components/Icon';
import type { PaidFeature } from '../../domain/billing/entitlements';

export const featureIcons: Record<PaidFeature, IconName> = {
  monitorPro: 'shield-checkmark-outline',
  examUnlock: 'school-outline',
};
