import { ApiError } from '../../domain/apiError';
import { getQueryKey } from '../../domain/monitor/checkRequests';
import type { CheckRequest, CheckResult } from '../../domain/monitor/checks';
import type { ApiClient } from './apiClient';

export async function sendCheck(api: ApiClient, request: CheckRequest): Promise<CheckResult> {
  const queryKey = getQueryKey(request);
  // A proxy can answer 200 with an empty body or with JSON of its own.
  const result = await api.sendRequest<CheckResult | undefined>((client) =>
    client.POST('/checks', { body: request }),
  );
  if (result?.queryKey !== queryKey) {
    throw new ApiError('unreachable', `Response is not the result of the ${request.kind} request.`);
  }
  return result;
}
