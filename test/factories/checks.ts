import { buildTicketsResult } from '../../dev/memoryApi/cannedResults';
import type { CheckResult, TicketsResult } from '../../src/domain/monitor/checks';
import type { Profile } from '../../src/domain/profile';
import { writeCheckResult } from '../../src/services/database/checkResults';
import type { AppSeed } from '../appSeed';
import { createTestServices } from '../createTestServices';

/** Has the identifiers of the canned results. */
export const driverProfile = {
  mode: 'driver',
  tlcLicenseNumber: '5800001',
  plateNumber: 'T123456C',
  plateState: 'NY',
} satisfies Partial<Profile>;

export const candidateProfile = {
  mode: 'candidate',
  applicationNumber: '6100001',
} satisfies Partial<Profile>;

export function getPastTimestamp(hourCount: number) {
  return new Date(Date.now() - hourCount * 3_600_000).toISOString();
}

export function buildEmptyTicketsResult(overrides: Partial<TicketsResult> = {}) {
  return buildTicketsResult({
    status: 'ok',
    flags: [],
    tickets: [],
    openTicketCount: 0,
    totalDueCents: 0,
    ...overrides,
  });
}

export async function createServicesWithResults(results: CheckResult[], seed: AppSeed = {}) {
  const services = createTestServices({ profile: driverProfile, ...seed });
  for (const result of results) await writeCheckResult(services.database, result);
  return services;
}
