import { createErrorResponse } from '../../dev/memoryApi/defineRoute';
import type { MemoryApi } from '../../dev/memoryApi/MemoryApi';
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

/** Answers each later request for `path` with an error. Other routes are unchanged. */
export function mockErrorResponse(
  memoryApi: MemoryApi,
  path: string,
  ...errorArguments: Parameters<typeof createErrorResponse>
) {
  const sendRequest = memoryApi.fetch.bind(memoryApi);
  jest
    .spyOn(memoryApi, 'fetch')
    .mockImplementation((request, signal) =>
      request.url.endsWith(path)
        ? Promise.resolve(createErrorResponse(...errorArguments))
        : sendRequest(request, signal),
    );
}
