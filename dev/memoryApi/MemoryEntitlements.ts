import type { FakePurchase } from '../FakeBilling';
import { defineRoute, type MemoryRoute } from './defineRoute';

/** Echoes the purchases that `FakeBilling` reports, without verification. */
export class MemoryEntitlements {
  acceptsEvidence = true;

  readonly routes: MemoryRoute[] = [
    defineRoute('put', '/entitlements/refresh', ({ body }) => {
      const purchases = body.evidence
        .map(({ token }) => JSON.parse(token) as FakePurchase)
        .filter(({ isRevoked }) => this.acceptsEvidence && !isRevoked);
      const subscription = purchases.find(({ feature }) => feature === 'monitorPro');
      return {
        monitorPro: subscription !== undefined,
        examUnlock: purchases.some(({ feature }) => feature === 'examUnlock'),
        trialActive: subscription?.isTrial ?? false,
        expiresAt: subscription?.expiresAt ?? null,
        refreshedAt: new Date().toISOString(),
      };
    }),
  ];
}
