import isEqual from 'lodash/isEqual';

import type { ApiSchemas } from '../apiSchemas';

export type PaidFeature = ApiSchemas['Entitlement'];
export type Store = ApiSchemas['Store'];
export type Evidence = ApiSchemas['Evidence'];

/** `refreshedAt` is null until the server has answered once. */
export type Entitlements = Omit<ApiSchemas['Entitlements'], 'refreshedAt'> & {
  refreshedAt: string | null;
};

/** What the store account on this phone holds. */
export interface StoreEntitlements {
  ownedFeatures: PaidFeature[];
  /** Features whose payment the store is still waiting for. */
  pendingFeatures: PaidFeature[];
  evidence: Evidence[];
}

/** The server's answer to `evidence` from `deviceId`. */
export interface Verification {
  deviceId: string;
  evidence: Evidence[];
  entitlements: Entitlements;
  /** By the phone's clock, which may differ from the server's. */
  receivedAt: Date;
}

interface StoreState {
  ownedFeatures: PaidFeature[];
  isOnline: boolean;
  now: Date;
}

// Each verification consumes store API quota, and a driver opens the app many times a day.
const VERIFICATION_LIFETIME_MS = 6 * 60 * 60 * 1000;
const RENEWAL_GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export function isVerificationCurrent(
  verification: Verification,
  request: Pick<Verification, 'deviceId' | 'evidence'>,
  now: Date,
): boolean {
  const { expiresAt } = verification.entitlements;
  return (
    verification.deviceId === request.deviceId &&
    isEqual(verification.evidence, request.evidence) &&
    now.getTime() - verification.receivedAt.getTime() < VERIFICATION_LIFETIME_MS &&
    (expiresAt === null || now < new Date(expiresAt)) &&
    request.evidence.every(({ entitlement }) => verification.entitlements[entitlement])
  );
}

export function grantFeatures(entitlements: Entitlements, features: PaidFeature[]): Entitlements {
  return {
    ...entitlements,
    monitorPro: entitlements.monitorPro || features.includes('monitorPro'),
    examUnlock: entitlements.examUnlock || features.includes('examUnlock'),
  };
}

/** Replaces the cache. `expiresAt` outlives a lapse, and then identifies a former subscriber. */
export function applyServerState(cached: Entitlements, verified: Entitlements): Entitlements {
  return { ...verified, expiresAt: verified.expiresAt ?? cached.expiresAt };
}

/**
 * Updates the cache from the phone's store while the server gives no answer. Pro ends only if the
 * store omits it well after its last verified period. Offline, the store may not know of a renewal.
 */
export function applyStoreState(
  cached: Entitlements,
  { ownedFeatures, isOnline, now }: StoreState,
): Entitlements {
  const hasLapsed =
    isOnline &&
    cached.expiresAt !== null &&
    now.getTime() - Date.parse(cached.expiresAt) > RENEWAL_GRACE_PERIOD_MS;
  return grantFeatures({ ...cached, monitorPro: cached.monitorPro && !hasLapsed }, ownedFeatures);
}
