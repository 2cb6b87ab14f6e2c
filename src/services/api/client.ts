import createClient, { type Client, type Middleware } from 'openapi-fetch';

import type { paths } from '../../lib/api-schema.generated';
import { ApiError, type ErrorBody } from '../../lib/apiError';

export const REQUEST_TIMEOUT_MS = 10_000;
const BEARER_PREFIX = 'Bearer ';

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  /** Runs when a request gets no response. */
  onConnectionError: () => void;
  getToken: () => Promise<string | null>;
  /** Runs when the server refuses a request's session, with the token that the request carried. */
  onUnauthorized: (token: string | null) => Promise<void>;
}

/** Sends `request` and buffers its body, so that the timeout also covers a stalled download. */
async function fetchWithTimeout(request: Request, options: ApiClientOptions): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await options.fetch(request, { signal: controller.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch {
    options.onConnectionError();
    const code = controller.signal.aborted ? 'timeout' : 'network';
    throw new ApiError(code, `${request.method} ${request.url} got no response: ${code}`);
  } finally {
    clearTimeout(timer);
  }
}

function createAuthMiddleware({ getToken, onUnauthorized }: ApiClientOptions): Middleware {
  return {
    async onRequest({ request }) {
      const token = await getToken();
      if (token) request.headers.set('Authorization', BEARER_PREFIX + token);
    },
    async onResponse({ request, response, schemaPath }) {
      // A 401 from an /auth route refuses credentials, not the current session.
      if (response.status !== 401 || schemaPath.startsWith('/auth/')) return;
      await onUnauthorized(
        request.headers.get('Authorization')?.slice(BEARER_PREFIX.length) ?? null,
      );
    },
  };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: options.baseUrl,
    fetch: (request) => fetchWithTimeout(request, options),
  });
  client.use(createAuthMiddleware(options));
  return client;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** Returns the body of a 2xx response, and throws an `ApiError` for any other. */
export async function getResponseData<Data>(
  pendingResult: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await pendingResult;
  if (response.ok) return data as Data;

  const { status, headers } = response;
  // A proxy in front of the API answers with its own body.
  if (!isErrorBody(error)) throw new ApiError('unknown', `HTTP status=${status}`, { status });

  const retryAfterSeconds = Number(headers.get('Retry-After')) || undefined;
  throw new ApiError(error.code, error.detail, { status, body: error, retryAfterSeconds });
}
