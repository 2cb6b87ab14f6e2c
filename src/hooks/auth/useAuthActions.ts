import type { Schema } from '../../lib/apiTypes';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import type { OAuthProvider } from '../../services/device/oauthBrowser';
import { useLanguage } from '../app/useLanguage';

interface AuthActions {
  sendCode: (email: string) => Promise<void>;
  signIn: (body: Schema<'LoginRequest'>) => Promise<void>;
  signUp: (body: Omit<Schema<'RegistrationRequest'>, 'language'>) => Promise<void>;
  resetPassword: (body: Schema<'PasswordResetRequest'>) => Promise<void>;
  /** Returns null if the user cancels. */
  signInWithProvider: (provider: OAuthProvider) => Promise<Schema<'UserProfile'> | null>;
}

/** Plain functions rather than mutations, whose cache would keep passwords and codes in memory. */
export function useAuthActions(): AuthActions {
  const { adapters, api, session } = useServices();
  const language = useLanguage();
  return {
    async sendCode(email) {
      await getResponseData(api.POST('/auth/codes', { body: { email, language } }));
    },
    async signIn(body) {
      await session.start(await getResponseData(api.POST('/auth/login', { body })));
    },
    async signUp(account) {
      const body = { ...account, language };
      await session.start(await getResponseData(api.POST('/auth/register', { body })));
    },
    async resetPassword(body) {
      await session.start(await getResponseData(api.POST('/auth/password-reset', { body })));
    },
    async signInWithProvider(provider) {
      const grant = await adapters.oauthBrowser.authorize(provider);
      if (!grant) return null;
      const body = { ...grant, language };
      const response = await getResponseData(api.POST('/auth/oauth', { body }));
      await session.start(response);
      return response.user;
    },
  };
}
