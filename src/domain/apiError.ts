import type { ApiSchemas } from './apiSchemas';

/** `unreachable` covers a network failure, a timeout and a response that is not the API's. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
