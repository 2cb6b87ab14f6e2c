import type { Schema } from '../../src/lib/apiTypes';
import { type FakeApi, Refusal } from './FakeApi';

type User = Schema<'UserProfile'>;

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-ana',
    displayName: 'Ana',
    email: 'ana@example.com',
    authProvider: 'email',
    role: 'user',
    suspendedUntil: null,
    language: 'en',
    delayAlertsOn: true,
    cancellationAlertsOn: true,
    noticeAlertsOn: true,
    ...overrides,
  };
}

export class FakeAuth {
  readonly users = new Map<string, User>();
  /** Clear it to make every token answer 401. */
  readonly userIdsByToken = new Map<string, string>();
  providers: Schema<'ProviderList'>['providers'] = [];
  /** Run when an account is deleted, so that other routes can remove or anonymise its data. */
  readonly deletionListeners: ((user: User) => void)[] = [];
  private sessionCount = 0;

  addUser(overrides: Partial<User> = {}): User {
    const user = buildUser(overrides);
    this.users.set(user.id, user);
    return user;
  }

  findUser(token: string | null): User | undefined {
    return this.users.get(this.userIdsByToken.get(token ?? '') ?? '');
  }

  /** Returns the user of a request's token, or answers 401. */
  requireUser(token: string | null): User {
    const user = this.findUser(token);
    if (!user) throw new Refusal(401, 'unauthorized');
    return user;
  }

  startSession(user: User): Schema<'SessionResponse'> {
    this.sessionCount += 1;
    const token = `token-${this.sessionCount}`;
    this.userIdsByToken.set(token, user.id);
    return { token, user };
  }
}

/** Any password and any code are accepted; a test scripts the refusals. */
export function addAuthRoutes(api: FakeApi): FakeAuth {
  const auth = new FakeAuth();

  function signInByEmail(email: string): Schema<'SessionResponse'> {
    const user = [...auth.users.values()].find((candidate) => candidate.email === email);
    if (!user) throw new Refusal(401, 'invalid_credentials');
    return auth.startSession(user);
  }

  api.handle('get', '/auth/providers', () => ({ providers: auth.providers }));
  api.handle('post', '/auth/codes', () => undefined as never);
  api.handle('post', '/auth/login', ({ body }) => signInByEmail(body.email));
  api.handle('post', '/auth/password-reset', ({ body }) => signInByEmail(body.email));
  api.handle('post', '/auth/register', ({ body: { email, displayName, language } }) =>
    auth.startSession(auth.addUser({ id: `user-${email}`, email, displayName, language })),
  );
  api.handle('post', '/auth/oauth', () => {
    const id = 'user-google';
    const newUser = { id, email: null, displayName: null, authProvider: 'google' } as const;
    return auth.startSession(auth.users.get(id) ?? auth.addUser(newUser));
  });
  api.handle('post', '/auth/logout', ({ token }) => void auth.userIdsByToken.delete(token ?? ''));
  api.handle('get', '/me', ({ token }) => auth.requireUser(token));
  api.handle('patch', '/me', ({ token, body }) => Object.assign(auth.requireUser(token), body));
  api.handle('delete', '/me', ({ token }) => {
    const user = auth.requireUser(token);
    auth.users.delete(user.id);
    auth.deletionListeners.forEach((listener) => listener(user));
  });
  return auth;
}
