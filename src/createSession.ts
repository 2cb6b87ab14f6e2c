import type { Adapters } from './services/device/adapters';
import type { QueryCache } from './services/queryCache';
import { PERSONAL_QUERY_KEY, type Session } from './services/session';
import { createTokenStore } from './services/tokenStore';
import type { AppStore } from './store';
import { endSession, expireSession, startSession } from './store/sessionSlice';

/** Keeps the parts of a session in step: token, user, personal queries and notifications. */
export function createSession(
  store: AppStore,
  queryCache: QueryCache,
  { notifier, secureStorage }: Pick<Adapters, 'notifier' | 'secureStorage'>,
): Session {
  const tokenStore = createTokenStore(secureStorage);

  // The iOS Keychain outlives an uninstall, so a token without a stored user is not a session.
  async function getToken(): Promise<string | null> {
    return store.getState().session.user ? tokenStore.getToken() : null;
  }

  async function removeStoredData(): Promise<void> {
    await Promise.allSettled([
      tokenStore.removeToken(),
      queryCache.removeQueries(PERSONAL_QUERY_KEY),
      notifier.dismissAll(),
    ]);
  }

  return {
    getToken,
    async start({ token, user }) {
      await tokenStore.setToken(token);
      store.dispatch(startSession(user));
    },
    async end() {
      const { user } = store.getState().session;
      if (user) store.dispatch(endSession({ userId: user.id }));
      await removeStoredData();
    },
    async expire(token) {
      // A late refusal of an earlier session's token must not end the current session.
      if (token !== (await getToken()) || !store.getState().session.user) return;
      store.dispatch(expireSession());
      await removeStoredData();
    },
  };
}
