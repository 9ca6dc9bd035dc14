import type { CheckResult } from '../../src/domain/monitor/checks';
import { writeCheckResult } from '../../src/services/database/checkResults';
import type { AppSeed } from '../appSeed';
import { createTestServices } from '../createTestServices';
import { driverProfile } from '../factories/profile';

export async function createServicesWithResults(results: CheckResult[], seed: AppSeed = {}) {
  const services = createTestServices({ profile: driverProfile, ...seed });
  for (const result of results) await writeCheckResult(services.database, result);
  return services;
}
