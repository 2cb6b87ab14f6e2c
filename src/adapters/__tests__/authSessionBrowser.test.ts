import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createAuthSessionBrowser } from '../authSessionBrowser';

// expo-auth-session itself runs; only the native modules below it are replaced.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const browser = createAuthSessionBrowser('https://api.test');

function mockRedirect(parameters) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

function getOpenedUrl() {
  return new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0]);
}

it("opens the API's endpoint for the provider, with the app's redirect URI", async () => {
  mockRedirect({ code: 'one-time-code' });

  await browser.authorize('apple');

  expect(getOpenedUrl().pathname).toBe('/auth/oauth/apple/start');
  expect(getOpenedUrl().searchParams.get('redirect_uri')).toBe('peron://oauth');
});

it('returns the code with the verifier of the S256 challenge', async () => {
  mockRedirect({ code: 'one-time-code' });

  const { code, codeVerifier } = await browser.authorize('google');

  expect(code).toBe('one-time-code');
  expect(getOpenedUrl().searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

it.each(['cancel', 'dismiss'])('returns null for a browser result of type=%s', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

  expect(await browser.authorize('google')).toBeNull();
});

it('returns null when the user denies consent at the provider', async () => {
  mockRedirect({ error: 'oauth_cancelled' });

  expect(await browser.authorize('google')).toBeNull();
});

it.each([
  [{ error: 'provider_unavailable' }, 'provider_unavailable'],
  [{ error: 'unexpected_error' }, 'oauth_failed'],
  [{ code: 'one-time-code', state: 'other-state' }, 'oauth_failed'],
])('rejects the redirect %j with code=%s', async (parameters, expectedCode) => {
  mockRedirect(parameters);

  await expect(browser.authorize('google')).rejects.toMatchObject({ code: expectedCode });
});

it('rejects when the device has no browser', async () => {
  jest.mocked(openAuthSessionAsync).mockRejectedValue(new Error('No matching browser activity'));

  await expect(browser.authorize('google')).rejects.toThrow('No matching browser');
});
