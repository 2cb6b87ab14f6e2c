import type { Schema } from '../../lib/apiTypes';

export type OAuthProvider = Schema<'ProviderList'>['providers'][number];

/** The API's one-time code, and the PKCE verifier that redeems it. */
export interface OAuthGrant {
  code: string;
  codeVerifier: string;
}

export interface OAuthBrowser {
  /** Runs the provider's sign-in. Returns null if the user cancels; a refusal is an `ApiError`. */
  authorize(provider: OAuthProvider): Promise<OAuthGrant | null>;
}
