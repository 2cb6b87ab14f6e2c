import { createApiClient, getResponseData, REQUEST_TIMEOUT_MS } from '../client';

function requestStations(fetch, overrides = {}) {
  const options = {
    baseUrl: 'http://api.test',
    fetch,
    getToken: () => null,
    onUnauthorized: jest.fn(),
    onConnectionError: jest.fn(),
  };
  return getResponseData(createApiClient({ ...options, ...overrides }).GET('/stations'));
}

afterEach(() => jest.useRealTimers());

it('returns the body of a successful response', async () => {
  await expect(requestStations(async () => Response.json({ stations: [] }))).resolves.toEqual({
    stations: [],
  });
});

it('fails with code=timeout after 10 s', async () => {
  jest.useFakeTimers();
  const hangingFetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const failure = requestStations(hangingFetch).catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

it('reports a request without a response to onConnectionError', async () => {
  const onConnectionError = jest.fn();

  await expect(
    requestStations(() => Promise.reject(new TypeError()), { onConnectionError }),
  ).rejects.toMatchObject({ code: 'network' });

  expect(onConnectionError).toHaveBeenCalledTimes(1);
});

it("carries the server's error code and Retry-After", async () => {
  const response = Response.json(
    { code: 'database_unavailable', detail: '' },
    { status: 503, headers: { 'Retry-After': '5' } },
  );

  await expect(requestStations(async () => response)).rejects.toMatchObject({
    code: 'database_unavailable',
    response: { retryAfterSeconds: 5 },
  });
});

it("fails with code=unknown on a proxy's HTML error page", async () => {
  await expect(
    requestStations(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 })),
  ).rejects.toMatchObject({ code: 'unknown' });
});
