import { AuthRequest } from 'expo-auth-session';

import { ApiError, type ErrorCode } from '../lib/apiError';
import type { OAuthBrowser } from '../services/device/oauthBrowser';

const APP_REDIRECT_URI = 'peron://oauth';
// AuthRequest requires a client id. The API has one client, the app, and ignores the value.
const CLIENT_ID = 'peron';
const SPECIFIC_ERROR_CODES: ErrorCode[] = ['provider_unavailable', 'too_many_requests'];

/** Opens the API's authorization endpoint in the system browser. The API talks to the provider. */
export function createAuthSessionBrowser(
  apiUrl: string,
  redirectUri = APP_REDIRECT_URI,
): OAuthBrowser {
  return {
    async authorize(provider) {
      const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri });
      const result = await request.promptAsync({
        authorizationEndpoint: `${apiUrl}/auth/oauth/${provider}/start`,
      });
      if (result.type !== 'success' && result.type !== 'error') return null;

      const { code, error } = result.params;
      const { codeVerifier } = request;
      if (result.type === 'success' && code && codeVerifier) return { code, codeVerifier };
      if (error === 'oauth_cancelled') return null;
      throw new ApiError(
        SPECIFIC_ERROR_CODES.find((errorCode) => errorCode === error) ?? 'oauth_failed',
        `Sign-in with provider=${provider} ended with error=${result.error?.code}`,
      );
    },
  };
}
