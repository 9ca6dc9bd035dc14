import { ApiError } from '../../domain/apiError';
import type { ApiSchemas } from '../../domain/apiSchemas';

export interface ApiResponse<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

function isErrorBody(body: unknown): body is ApiSchemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Returns the data of a successful response, and turns every failure into an `ApiError`. */
export async function unwrapResponse<Data>(
  pendingResponse: Promise<ApiResponse<Data>>,
): Promise<Data> {
  const { data, error, response } = await pendingResponse.catch((cause: unknown) => {
    throw new ApiError('unreachable', `Request failed: ${String(cause)}`);
  });
  if (response.ok) return data as Data;
  // A proxy or captive portal can answer with any status, so only the API's error body counts.
  if (!isErrorBody(error)) {
    throw new ApiError('unreachable', `Response with status ${response.status} has no error code.`);
  }
  throw new ApiError(
    error.code,
    error.message,
    Number(response.headers.get('Retry-After')) || null,
  );
}
