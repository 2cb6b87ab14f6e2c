import type { Schema } from './apiTypes';

export type ErrorBody = Schema<'ErrorResponse'>;

/** The server's error codes, and the failures that the client detects itself. */
export type ErrorCode = ErrorBody['code'] | 'network' | 'timeout' | 'unknown';

interface ResponseDetails {
  status?: number;
  body?: ErrorBody;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly response: ResponseDetails = {},
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** Returns true when the request got no response. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network' || code === 'timeout';
}

/** Returns true for a 4xx response, which a retry of the same request cannot fix. */
export function isClientError(error: unknown): boolean {
  const status = error instanceof ApiError ? error.response.status : undefined;
  return status !== undefined && status >= 400 && status < 500;
}
