import {
  isVerificationCurrent,
  type Evidence,
  type Verification,
} from '../../domain/billing/entitlements';
import type { ApiClient } from './apiClient';

/** Sends `evidence` to the server, unless `lastVerification` is still current for it. */
export async function verifyEvidence(
  api: ApiClient,
  evidence: Evidence[],
  lastVerification: Verification | null,
): Promise<Verification> {
  if (lastVerification) {
    const { deviceId } = await api.getCredential();
    if (isVerificationCurrent(lastVerification, { deviceId, evidence }, new Date())) {
      return lastVerification;
    }
  }
  const entitlements = await api.sendRequest((client) =>
    client.PUT('/entitlements/refresh', { body: { evidence } }),
  );
  // The request replaces a rejected credential, so the id is read after it.
  const { deviceId } = await api.getCredential();
  return { deviceId, evidence, entitlements, receivedAt: new Date() };
}
