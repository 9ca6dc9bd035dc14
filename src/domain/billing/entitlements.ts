export type PaidFeature = 'monitorPro' | 'examUnlock';

export interface Entitlements {
  monitorPro: boolean;
  examUnlock: boolean;
  trialActive: boolean;
  expiresAt: string | null;
  refreshedAt: string | null;
}
